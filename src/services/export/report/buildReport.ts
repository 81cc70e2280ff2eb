import type { Database } from '@/db/database';
import { readReportRows, readReportTotals } from '@/db/export/reportQueries';
import type { RecordView } from '@/db/records/recordQueries';
import { resolvePeriod } from '@/domain/period';
import type { TaskOptions } from '@/services/tasks/progress';
import { createScheduler } from '@/services/tasks/scheduler';

import { ExportLimitError } from '../exportTask';
import { renderReport } from './renderReport';
import {
  findExceededLimit,
  type Receipt,
  type ReportChoices,
  type ReportContext,
} from './reportModel';

export interface ReportOptions extends TaskOptions {
  vehicleId: string;
  choices: ReportChoices;
  context: ReportContext;
  /** Returns a data URL. Resolves to null or rejects when the photo is unavailable. */
  loadImage(photoId: string): Promise<string | null>;
}

/** Removing the notes here also keeps them out of the titles that derive from them. */
function removeNotes(view: RecordView): RecordView {
  return { ...view, record: { ...view.record, notes: '' } };
}

/** Returns the report as a self-contained HTML document, ready to print. */
export async function buildReport(
  database: Database,
  { vehicleId, choices, context, loadImage, onProgress, signal }: ReportOptions,
): Promise<{ html: string; missingPhotoCount: number }> {
  const scheduler = createScheduler(signal);
  const filter = { vehicleId, ...resolvePeriod(choices.period, context.currentDate) };
  const { summary, records, photos, spendMinor } = await database.read(async (executor) => {
    const totals = await readReportTotals(executor, filter);
    if (findExceededLimit(totals, choices) !== null) {
      throw new ExportLimitError(
        `The report has ${totals.recordCount} records and ${totals.receiptCount} receipts.`,
      );
    }
    const rows = await readReportRows(executor, filter, context.currentDate);
    if (rows === null) throw new Error(`Vehicle ${vehicleId} does not exist.`);
    return { ...rows, ...totals };
  });

  const receipts: Receipt[] = [];
  for (const photo of choices.includesReceipts ? photos : []) {
    const imageUrl = await loadImage(photo.id).catch(() => null);
    receipts.push({ number: receipts.length + 1, recordId: photo.recordId, imageUrl });
    // The last step is the printing, which reports no progress.
    onProgress?.(receipts.length / (photos.length + 1));
    await scheduler.yieldIfDue();
  }

  return {
    html: renderReport({
      ...choices,
      ...context,
      summary,
      spendMinor,
      receipts,
      records: choices.includesNotes ? records : records.map(removeNotes),
    }),
    missingPhotoCount: receipts.filter(({ imageUrl }) => imageUrl === null).length,
  };
}
