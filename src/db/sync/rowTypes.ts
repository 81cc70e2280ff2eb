import {
  healthItemAggregate,
  photoAggregate,
  preferencesAggregate,
  readingAggregate,
  recordAggregate,
  vehicleAggregate,
} from '../aggregates';
import { isAnyOf } from '../bulk';
import type { Executor } from '../database';
import { conflicts, type SyncedRowType } from '../schema';
import { type Aggregate, defineTableAggregate, type SyncedRow } from '../syncedRows';

/** Each parent precedes its children. */
const AGGREGATES = {
  vehicle: vehicleAggregate,
  healthItem: healthItemAggregate,
  odometerReading: readingAggregate,
  serviceRecord: recordAggregate,
  photo: photoAggregate,
  preferences: preferencesAggregate,
  conflict: defineTableAggregate('conflict', conflicts),
} satisfies Record<SyncedRowType, unknown>;

export const ROW_TYPES_PARENTS_FIRST = Object.keys(AGGREGATES) as SyncedRowType[];

export type RowByType = {
  [Type in SyncedRowType]: (typeof AGGREGATES)[Type] extends Aggregate<infer Row> ? Row : never;
};

/** A row together with the type that identifies its shape. */
export type TypedRow = {
  [Type in SyncedRowType]: { type: Type; row: RowByType[Type] };
}[SyncedRowType];

export function getAggregate<Type extends SyncedRowType>(type: Type): Aggregate<RowByType[Type]> {
  const aggregates: { [Key in SyncedRowType]: Aggregate<RowByType[Key]> } = AGGREGATES;
  return aggregates[type];
}

/** Includes tombstones. */
export async function findRowsById<Type extends SyncedRowType>(
  executor: Executor,
  type: Type,
  rowIds: string[],
): Promise<RowByType[Type][]> {
  const aggregate = getAggregate(type);
  return rowIds.length > 0 ? aggregate.findRows(executor, isAnyOf(aggregate.table.id, rowIds)) : [];
}

export function getParentId(
  row: SyncedRow & { vehicleId?: string; recordId?: string },
): string | null {
  return row.vehicleId ?? row.recordId ?? null;
}

/** Returns the rows of `keys` by id, tombstones included. */
export async function findTypedRows(
  executor: Executor,
  keys: { type: SyncedRowType; id: string }[],
): Promise<Map<string, TypedRow>> {
  const typedRows = new Map<string, TypedRow>();
  for (const type of ROW_TYPES_PARENTS_FIRST) {
    const rowIds = keys.filter((key) => key.type === type).map((key) => key.id);
    for (const row of await findRowsById(executor, type, rowIds)) {
      typedRows.set(row.id, { type, row } as TypedRow);
    }
  }
  return typedRows;
}
