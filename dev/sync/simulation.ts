import assert from 'node:assert/strict';

import { type Database, openDatabase } from '@/db/database';
import { readReview } from '@/db/review/review';
import { rejections } from '@/db/schema';
import { hasOutboxEntries } from '@/db/sync/outboxQueue';
import { getParentId, type TypedRow } from '@/db/sync/rowTypes';
import { readSyncState } from '@/db/sync/syncState';
import type { SyncEngine } from '@/services/sync/syncEngine';
import type { SendSyncRequest, SyncRequest } from '@/services/sync/syncProtocol';

import { createSeededRandom, type SeededRandom } from '../datasets/seededRandom';
import { openNodeConnection } from '../fakes/nodeSqlite';
import { EditLog } from './editLog';
import { SimulatedUser } from './simulatedUser';
import { createTestEngine, listAllRows, listLiveRows } from './syncClient';

const PHONE_COUNT = 3;
const MAX_ROUND_COUNT = 50;
/** Neighboring seeds would otherwise start with nearly the same numbers. */
const SEED_STRIDE = 1_000_003;

class LostMessageError extends Error {}

interface Phone {
  database: Database;
  engine: SyncEngine;
  user: SimulatedUser;
}

/** Three phones of one account on a network that loses, delays and repeats messages. */
export class Simulation {
  private readonly random: SeededRandom;
  private readonly editLog = new EditLog();
  private readonly phones: Phone[] = [];
  private readonly delayedRequests: SyncRequest[] = [];
  private isNetworkReliable = false;

  constructor(
    readonly seed: number,
    private readonly sendRequest: SendSyncRequest,
  ) {
    this.random = createSeededRandom(seed * SEED_STRIDE);
  }

  async startPhones(): Promise<void> {
    for (let index = 0; index < PHONE_COUNT; index += 1) {
      // The clocks disagree by up to a year, and no two writes share a time.
      let time = Date.UTC(2027, 0, this.random.nextInteger(1, 365)) + index;
      const database = await openDatabase({
        connection: openNodeConnection(),
        getNow: () => new Date((time += 1000)),
        createUuid: this.random.nextUuid,
      });
      const user = new SimulatedUser(database, this.random, this.editLog);
      const engine = await createTestEngine(database, (request) => this.transmit(request, user), {
        maxEntryCount: this.random.nextInteger(4, 40),
        maxRowBytes: 1_000_000,
        pageSize: this.random.nextInteger(4, 40),
      });
      this.phones.push({ database, engine, user });
    }
  }

  async runSteps(stepCount: number): Promise<void> {
    for (let step = 0; step < stepCount; step += 1) {
      const { engine, user } = this.random.nextElement(this.phones);
      const roll = this.random.nextInteger(1, 100);
      if (roll <= 60) {
        await user.performAction();
      } else if (roll <= 95) {
        await engine.runSync().catch((error: unknown) => {
          if (!(error instanceof LostMessageError)) throw error;
        });
      } else {
        const request = this.delayedRequests.shift();
        if (request) await this.sendRequest(request);
      }
    }
  }

  /** Throws unless the promise holds, Review can be settled, and the phones then agree. */
  async verifyOutcome(): Promise<void> {
    this.isNetworkReliable = true;
    await this.syncUntilQuiet();
    await this.assertNoEditIsLost();
    await this.settleBlockingEntries();
    await this.assertNoEditIsLost();

    const [liveRows = [], ...otherPhones] = await Promise.all(
      this.phones.map(({ database }) => listLiveRows(database)),
    );
    otherPhones.forEach((otherRows) => assert.deepEqual(otherRows, liveRows));
    const liveIds = new Set(liveRows.map(({ row }) => row.id));
    const orphans = liveRows.filter(({ row }) => !liveIds.has(getParentId(row) ?? row.id));
    assert.deepEqual(orphans, [], 'Review did not list these orphans');
  }

  async close(): Promise<void> {
    await Promise.all(this.phones.map(({ database }) => database.close()));
  }

  private async transmit(request: SyncRequest, user: SimulatedUser): ReturnType<SendSyncRequest> {
    if (this.isNetworkReliable) return this.sendRequest(request);
    const roll = this.random.nextInteger(1, 100);
    if (roll <= 10) this.delayedRequests.push(request);
    if (roll <= 15) throw new LostMessageError();
    const response = await this.sendRequest(request);
    if (roll <= 25) throw new LostMessageError();
    if (roll <= 45) await user.performAction();
    return response;
  }

  private async syncUntilQuiet(): Promise<void> {
    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      const positions = new Set<string>();
      for (const { database, engine } of this.phones) {
        await engine.runSync();
        assert.equal(await database.read(hasOutboxEntries), false);
        const { epoch, cursor } = await database.read(readSyncState);
        positions.add(`${epoch} ${cursor}`);
      }
      if (positions.size === 1) return;
    }
    assert.fail(`The phones still send changes after ${MAX_ROUND_COUNT} rounds`);
  }

  /** Rejected changes and orphans wait for a user. Conflicts stay, since they block nothing. */
  private async settleBlockingEntries(): Promise<void> {
    for (const { database, user } of this.phones) {
      for (let round = 0; ; round += 1) {
        const review = await database.read(readReview);
        if (review.rejectedChanges.length + review.orphanGroups.length === 0) break;
        assert.ok(round < MAX_ROUND_COUNT, 'Settling entries does not empty Review');
        await user.settleReviewEntry(review);
        await this.syncUntilQuiet();
      }
    }
    for (const { database } of this.phones) {
      const unlisted = await database.read((executor) => executor.select().from(rejections));
      assert.deepEqual(unlisted, [], 'Review did not list these rejected changes');
    }
  }

  private async assertNoEditIsLost(): Promise<void> {
    const rowsByPhone = await Promise.all(this.phones.map(({ database }) => listAllRows(database)));
    const versions = rowsByPhone.flat().flatMap((version): TypedRow[] => {
      if (version.type !== 'conflict') return [version];
      const { replacedType, replacedRow, deletedAt } = version.row;
      return deletedAt ? [] : [{ type: replacedType, row: replacedRow } as TypedRow];
    });
    assert.deepEqual(this.editLog.listLostEdits(versions), []);
  }
}
