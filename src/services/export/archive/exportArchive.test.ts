import { randomUUID } from 'node:crypto';

import { unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { vehicleAggregate } from '@/db/aggregates';
import { attachPhotos } from '@/db/photos/photoWrites';
import { vehicles } from '@/db/schema';
import { deleteRows } from '@/db/syncedRows';
import { isAnyOf } from '@/db/bulk';

import { buildPickedFile } from '../../../../dev/fakes/fakeFilePicker';
import { openTestAccount } from '../../../../dev/testing/archiveAccounts';
import {
  exportArchiveBytes,
  importArchiveBytes,
  planArchiveBytes,
} from '../../../../dev/testing/archiveFiles';
import {
  ARCHIVE_PHOTO,
  ARCHIVE_RECORD,
  buildArchive,
} from '../../../../dev/testing/archiveFixtures';
import { seedVehicle } from '../../../../dev/testing/builders';
import { openArchive } from './openArchive';

describe('exporting', () => {
  it('covers only the chosen vehicle', async () => {
    const account = await openTestAccount();
    await importArchiveBytes(account, buildArchive());
    const { id } = await seedVehicle(account.database);

    const bytes = await exportArchiveBytes(account, { vehicleId: id });

    expect((await openArchive(buildPickedFile(bytes))).manifest.rowCounts).toEqual({
      vehicle: 1,
      healthItem: 8,
      odometerReading: 0,
      serviceRecord: 0,
      photo: 0,
    });
  });

  it('leaves out the live rows under a deleted vehicle', async () => {
    const account = await openTestAccount();
    await importArchiveBytes(account, buildArchive());
    await account.database.write((transaction) =>
      deleteRows(transaction, vehicleAggregate, isAnyOf(vehicles.id, [ARCHIVE_RECORD.vehicleId])),
    );

    expect(Object.keys(unzipSync(await exportArchiveBytes(account)))).toEqual([
      'odoledger.json',
      'missingPhotos.json',
    ]);
  });

  it('names a photo that cannot be loaded, and the import leaves it out', async () => {
    const source = await openTestAccount();
    await importArchiveBytes(source, buildArchive());
    const id = randomUUID();
    await source.database.write((transaction) =>
      attachPhotos(transaction, [{ id, recordId: ARCHIVE_RECORD.id, position: 1 }]),
    );

    const bytes = await exportArchiveBytes(source);

    const plan = await planArchiveBytes((await openTestAccount()).database, bytes);
    expect([...plan.archive.missingPhotoIds]).toEqual([id]);
    expect(plan.addedPhotos).toEqual([ARCHIVE_PHOTO]);
  });

  it('fails when the file cannot be written', async () => {
    const appendBytes = vi.fn(() => {
      throw new Error('No space left on device');
    });

    await expect(exportArchiveBytes(await openTestAccount(), { appendBytes })).rejects.toThrow(
      'No space',
    );
  });
});
