import type { TFunction } from 'i18next';

import type { ReportRows } from '@/db/export/reportQueries';
import type { CalendarDate } from '@/domain/model';
import type { Period } from '@/domain/period';
import type { Formatter } from '@/i18n/formatter';

import type { PageLayout } from '../../sharing/fileSharing';

/** The document and its images are held in memory, by the app and by the printing web view. */
export const REPORT_LIMITS = { records: 2000, receipts: 100 };
export const RECEIPT_PIXELS_PER_SIDE = 1280;

export interface ReportChoices {
  period: Period;
  includesCosts: boolean;
  includesNotes: boolean;
  includesReceipts: boolean;
}

export interface ReportContext {
  t: TFunction;
  formatter: Formatter;
  language: string;
  layout: PageLayout;
  currentDate: CalendarDate;
}

export interface Receipt {
  /** From 1, in the order of the report. */
  number: number;
  recordId: string;
  /** A data URL, or null for a photo that could not be loaded. */
  imageUrl: string | null;
}

export interface Report extends Omit<ReportRows, 'photos'>, ReportChoices, ReportContext {
  receipts: Receipt[];
  /** The owner's spend in the period. */
  spendMinor: number;
}

export function findExceededLimit(
  { recordCount, receiptCount }: { recordCount: number; receiptCount: number },
  { includesReceipts }: Pick<ReportChoices, 'includesReceipts'>,
): keyof typeof REPORT_LIMITS | null {
  if (recordCount > REPORT_LIMITS.records) return 'records';
  return includesReceipts && receiptCount > REPORT_LIMITS.receipts ? 'receipts' : null;
}
