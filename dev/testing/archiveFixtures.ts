import { strToU8, zipSync } from 'fflate';

import { buildJpegBytes } from '../fakes/fakePhotoPicker';

// A version 1 archive, written out independently of the exporter. It must always stay importable.

const createdAt = '2026-03-01T09:00:00.000Z';

export const ARCHIVE_VEHICLE = {
  id: '7a1f0c52-3b64-4d0e-9f11-000000000001',
  createdAt,
  name: 'Family Estate',
  make: 'Skoda',
  model: 'Octavia',
  year: 2017,
  plate: 'XX-123',
  powertrain: 'diesel',
  hybridFuel: null,
  purchaseDate: '2025-02-03',
  purchaseOdometerMeters: 81_000_000,
  unit: 'km',
  soldDate: null,
  replacementMonthlyCostMinor: null,
};

export const ARCHIVE_RECORD = {
  id: '7a1f0c52-3b64-4d0e-9f11-000000000002',
  createdAt,
  vehicleId: ARCHIVE_VEHICLE.id,
  date: '2026-08-12',
  odometerMeters: 94_000_000,
  category: 'maintenance',
  itemKeys: ['oil'],
  parts: [{ name: 'Engine oil', costMinor: 1250, quantity: 5 }],
  laborMinor: 4000,
  totalMinor: 10_250,
  isTotalOverridden: false,
  isPaidByPreviousOwner: false,
  vendor: 'Corner Garage',
  notes: '',
};

export const ARCHIVE_PHOTO = {
  id: '7a1f0c52-3b64-4d0e-9f11-000000000003',
  createdAt,
  recordId: ARCHIVE_RECORD.id,
  position: 0,
};

export const ARCHIVE_PHOTO_NAME = `photos/${ARCHIVE_PHOTO.id}.jpg`;

export const ARCHIVE_MANIFEST = {
  format: 'odoledger-archive',
  version: 1,
  exportedAt: '2026-12-24T16:30:00.000Z',
  currency: 'EUR',
  rowCounts: { vehicle: 1, healthItem: 1, odometerReading: 1, serviceRecord: 1, photo: 1 },
};

const ENTRIES = {
  'odoledger.json': ARCHIVE_MANIFEST,
  'data/vehicle-1.json': [ARCHIVE_VEHICLE],
  'data/healthItem-1.json': [
    {
      id: '7a1f0c52-3b64-4d0e-9f11-000000000004',
      createdAt,
      vehicleId: ARCHIVE_VEHICLE.id,
      key: 'oil',
      name: null,
      intervalDistanceMeters: 15_000_000,
      intervalDays: 365,
      source: 'manufacturer',
      initialDueDate: null,
    },
  ],
  'data/odometerReading-1.json': [
    {
      id: '7a1f0c52-3b64-4d0e-9f11-000000000005',
      createdAt,
      vehicleId: ARCHIVE_VEHICLE.id,
      date: '2026-12-20',
      valueMeters: 98_400_000,
    },
  ],
  'data/serviceRecord-1.json': [ARCHIVE_RECORD],
  'data/photo-1.json': [ARCHIVE_PHOTO],
  [ARCHIVE_PHOTO_NAME]: buildJpegBytes(),
  'missingPhotos.json': [],
};

/** `overrides` replaces entries by name, with bytes or a JSON value. Undefined removes one. */
export function buildArchive(overrides: Record<string, unknown> = {}, directory = ''): Uint8Array {
  const entries = Object.entries({ ...ENTRIES, ...overrides })
    .filter(([, content]) => content !== undefined)
    .map(([name, content]) => [
      directory + name,
      ArrayBuffer.isView(content) ? content : strToU8(JSON.stringify(content)),
    ]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}
