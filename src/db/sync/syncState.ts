import type { Executor, Transaction } from '../database';
import { syncState } from '../schema';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

const STATE_ID = 1;

const INITIAL_STATE: SyncState = {
  epoch: null,
  cursor: 0,
  hasMorePages: false,
  isRestored: false,
  isPaused: false,
  lastSyncedAt: null,
};

export async function readSyncState(executor: Executor): Promise<SyncState> {
  const [row] = await executor.select().from(syncState);
  if (row === undefined) return INITIAL_STATE;
  const { id, ...state } = row;
  return state;
}

export async function updateSyncState(
  transaction: Transaction,
  changes: Partial<SyncState>,
): Promise<void> {
  await transaction
    .insert(syncState)
    .values({ id: STATE_ID, ...INITIAL_STATE, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes });
}

export async function storePullPosition(
  transaction: Transaction,
  position: Pick<SyncState, 'epoch' | 'cursor' | 'hasMorePages'>,
): Promise<void> {
  const { hasMorePages } = await readSyncState(transaction);
  if (hasMorePages !== position.hasMorePages) transaction.markChanged('sync');
  await updateSyncState(transaction, position);
}
