import { isNull } from 'drizzle-orm';
import { omit, sortBy } from 'es-toolkit';
import { afterEach } from 'vitest';

import { ARCHIVE_ROW_TYPES } from '@/db/export/archiveRows';
import { listPhotos } from '@/db/photos/photoQueries';
import { getAggregate } from '@/db/sync/rowTypes';
import type { Account } from '@/services/account/account';
import { startRuntime } from '@/services/runtime';

import { signInTestUser } from './testRuntime';
import { createTestServices, type TestServices } from './testServices';

const openAccounts: Account[] = [];

afterEach(() => Promise.all(openAccounts.splice(0).map((account) => account.close())));

/** Signs in on a fresh install. The account closes after the test. */
export async function openTestAccount(): Promise<Account & { services: TestServices }> {
  const services = createTestServices();
  const account = await signInTestUser(await startRuntime(services));
  openAccounts.push(account);
  return { ...account, services };
}

/** Every live row with all its columns but the sync state, and the content of every photo. */
export async function readLog({ database, photos }: Account): Promise<Record<string, unknown>> {
  const log: Record<string, unknown> = {};
  for (const type of ARCHIVE_ROW_TYPES) {
    const aggregate = getAggregate(type);
    const rows = await database.read((executor) =>
      aggregate.findRows(executor, isNull(aggregate.table.deletedAt)),
    );
    log[type] = sortBy(rows, ['id']).map((row) =>
      omit({ remoteKey: null, ...row }, ['revision', 'updatedAt', 'remoteKey']),
    );
  }
  for (const { id } of await database.read((executor) => listPhotos(executor))) {
    log[id] = await photos.readBytes(id);
  }
  return log;
}
