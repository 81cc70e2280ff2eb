import { randomUUID } from 'node:crypto';

import type { TypedRow } from '@/db/sync/rowTypes';
import type { SyncRequest, SyncResponse } from '@/services/sync/syncProtocol';

export const TEST_EPOCH = 'e0000000-0000-4000-8000-000000000001';

type Change = SyncRequest['changes'][number];
type Rejection = SyncResponse['results'][number]['rejection'];

export interface ResponseOptions extends Partial<Omit<SyncResponse, 'rows' | 'results'>> {
  rows?: TypedRow[];
  /** By default, every change is accepted. */
  findRejection?: (change: Change) => Rejection;
}

/** Builds one scripted answer to `request`. It keeps no state and decides nothing. */
export function buildSyncResponse(
  request: SyncRequest,
  { rows = [], findRejection = () => null, ...overrides }: ResponseOptions = {},
): SyncResponse {
  const filterRows = <Type extends TypedRow['type']>(type: Type) =>
    rows.filter((row) => row.type === type).map(({ row }) => row) as SyncResponse['rows'][Type];
  return {
    epoch: request.epoch ?? TEST_EPOCH,
    results: request.changes.map((change) => ({
      revision: change.revision,
      rejection: findRejection(change),
    })),
    rows: {
      vehicle: filterRows('vehicle'),
      healthItem: filterRows('healthItem'),
      odometerReading: filterRows('odometerReading'),
      serviceRecord: filterRows('serviceRecord'),
      photo: filterRows('photo'),
      preferences: filterRows('preferences'),
      conflict: filterRows('conflict'),
    },
    erasedRows: [],
    cursor: request.cursor,
    lastSequenceNumber: request.cursor,
    hasMore: false,
    ...overrides,
  };
}

/** Returns `version` as another phone would have saved it. */
export function reviseRow<Version extends TypedRow>(
  version: Version,
  changes: Partial<Version['row']> = {},
): Version {
  return { ...version, row: { ...version.row, revision: randomUUID(), ...changes } };
}

/** Returns the Conflict row that the server writes when it replaces `replaced`. */
export function buildConflict({ type, row }: TypedRow): TypedRow {
  const { revision, updatedAt } = row;
  return {
    type: 'conflict',
    row: {
      id: revision,
      revision: randomUUID(),
      createdAt: updatedAt,
      updatedAt,
      deletedAt: null,
      replacedType: type,
      replacedId: row.id,
      replacedRow: row,
    },
  };
}
