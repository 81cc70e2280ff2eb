import { photoAggregate } from '@/db/aggregates';
import type { Database, Transaction } from '@/db/database';
import { saveReadings } from '@/db/odometer/readingWrites';
import { saveRecords } from '@/db/records/recordWrites';
import { keepCurrentVersion, restoreReplacedVersion } from '@/db/review/conflicts';
import { restoreParent } from '@/db/review/orphans';
import { discardRejectedChange } from '@/db/review/rejections';
import { readReview, type Review } from '@/db/review/review';
import { deleteWithChildren, saveVersion } from '@/db/review/versionWrites';
import type { TypedRow } from '@/db/sync/rowTypes';
import { saveRows } from '@/db/syncedRows';
import { createVehicles } from '@/db/vehicles/vehicleWrites';
import { MAX_NOTES_LENGTH } from '@/domain/limits';

import type { SeededRandom } from '../datasets/seededRandom';
import { buildRecord, buildVehicle, TEST_DATE } from '../testing/builders';
import type { EditLog } from './editLog';
import { listAllRows, listLiveRows } from './syncClient';

/** Uses one phone at random through the app's own write paths, and logs what was saved and seen. */
export class SimulatedUser {
  /** The version that an open form shows. Sync can replace the row before the form is saved. */
  private formVersion: TypedRow | null = null;

  constructor(
    private readonly database: Database,
    private readonly random: SeededRandom,
    private readonly editLog: EditLog,
  ) {}

  async performAction(): Promise<void> {
    if (this.formVersion) return this.saveForm(this.formVersion);
    const liveRows = (await listLiveRows(this.database)).filter(({ type }) => type !== 'conflict');
    // The eight standard items of each vehicle would otherwise take most of the actions.
    const targets = liveRows.filter(({ type, row }) => type !== 'healthItem' || row.key === 'oil');
    if (!targets.some(({ type }) => type === 'vehicle')) return this.addVehicle();

    const target = this.random.nextElement(targets);
    const roll = this.random.nextInteger(1, 100);
    if (roll <= 2) return this.addVehicle();
    if (roll <= 30) return this.addChild(targets);
    if (roll <= 55) return this.saveForm(target);
    if (roll <= 72) return void (this.formVersion = target);
    if (roll <= 85) return this.deleteRow(target);
    return this.settleReviewEntry(await this.database.read(readReview));
  }

  /** Settles one entry, preferring those that keep the phones apart. */
  async settleReviewEntry({ rejectedChanges, orphanGroups, conflicts }: Review): Promise<void> {
    const isRestoring = this.random.nextInteger(0, 1) === 1;
    const [[change], [group], [conflict]] = [rejectedChanges, orphanGroups, conflicts];
    if (change) {
      this.editLog.recordReplacement(change.local);
      await this.database.write((transaction) => discardRejectedChange(transaction, change));
    } else if (group) {
      await this.save((transaction) =>
        isRestoring
          ? restoreParent(transaction, group)
          : deleteWithChildren(transaction, group.parent),
      );
    } else if (conflict && isRestoring) {
      await this.save(
        (transaction) => restoreReplacedVersion(transaction, conflict),
        conflict.current,
      );
    } else if (conflict) {
      this.editLog.recordReplacement(conflict.replaced);
      await this.database.write((transaction) => keepCurrentVersion(transaction, conflict));
    }
  }

  private addVehicle(): Promise<void> {
    const vehicle = buildVehicle({ id: this.random.nextUuid() });
    return this.save((transaction) => createVehicles(transaction, [vehicle]));
  }

  private addChild(liveRows: TypedRow[]): Promise<void> {
    const parents = liveRows.filter(({ type }) => type === 'vehicle' || type === 'serviceRecord');
    const { type, row: parent } = this.random.nextElement(parents);
    const id = this.random.nextUuid();
    const isReading = this.random.nextInteger(1, 4) === 1;
    return this.save((transaction) => {
      if (type === 'serviceRecord') {
        const photo = { id, recordId: parent.id, position: 0, remoteKey: null };
        return saveRows(transaction, photoAggregate, [photo]);
      }
      return isReading
        ? saveReadings(transaction, [{ id, vehicleId: parent.id, date: TEST_DATE, value: 1 }])
        : saveRecords(transaction, [buildRecord(parent.id, { id, itemKeys: ['oil'] })]);
    });
  }

  private saveForm(shownVersion: TypedRow): Promise<void> {
    this.formVersion = null;
    const { type, row } = shownVersion;
    const value = this.random.nextInteger(1, 36_500);
    const isInvalid = this.random.nextInteger(1, 10) === 1;
    const changes = {
      vehicle: { make: `Make ${value}`, year: isInvalid ? 1 : 2018 },
      serviceRecord: {
        totalMinor: value,
        notes: isInvalid ? 'n'.repeat(MAX_NOTES_LENGTH + 1) : '',
      },
      healthItem: { intervalDays: value },
      odometerReading: { valueMeters: value },
      photo: { remoteKey: row.id },
      preferences: { currency: this.createCurrencyCode() },
      conflict: {},
    }[type];
    const editedVersion = { type, row: { ...row, ...changes } } as TypedRow;
    return this.save(
      (transaction) => saveVersion(transaction, editedVersion, row.revision),
      shownVersion,
    );
  }

  private async deleteRow(target: TypedRow): Promise<void> {
    if (target.type === 'preferences') return;
    await this.save((transaction) => deleteWithChildren(transaction, target), target);
  }

  /** Runs `write` and logs each row that it changes. `shownVersion` is the one that was chosen. */
  private async save(
    write: (transaction: Transaction) => Promise<void>,
    shownVersion?: TypedRow,
  ): Promise<void> {
    const previousRows = await listAllRows(this.database);
    const previousById = new Map(previousRows.map((version) => [version.row.id, version]));
    await this.database.write(write);

    for (const version of await listAllRows(this.database)) {
      const { id, revision, deletedAt } = version.row;
      const previous = previousById.get(id);
      if (version.type === 'conflict' || previous?.row.revision === revision) continue;
      const isChosenRow = id === shownVersion?.row.id;
      const seenVersion = isChosenRow ? shownVersion : previous;
      // Recording an upload replaces nothing.
      const isUpload =
        version.type === 'photo' && !deletedAt && seenVersion?.row.deletedAt === null;
      if (seenVersion && !isUpload) this.editLog.recordReplacement(seenVersion);
      // A child that is deleted with its parent returns with it, which is no lost edit.
      if (deletedAt !== null && !isChosenRow) this.editLog.recordReplacement(version);
      this.editLog.recordSave(version);
    }
  }

  private createCurrencyCode(): string {
    return String.fromCharCode(...[0, 1, 2].map(() => this.random.nextInteger(65, 90)));
  }
}
