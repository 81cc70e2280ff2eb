import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import {
  ImportError,
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  MAX_VEHICLE_COUNT,
} from '@/services/import/importError';

interface EntryCounts {
  recordCount: number;
  readingCount: number;
}

interface ImportPhrases {
  /** `12 records and 30 odometer readings` */
  formatContent(counts: EntryCounts): string;
  /** Like `formatContent`, but names the readings only when there are no records. */
  formatMainContent(counts: EntryCounts): string;
  formatRowCount(rowCount: number): string;
  describeLimits(): string;
  describeReadError(error: unknown): string;
}

export function useImportPhrases(): ImportPhrases {
  const { t } = useTranslation();
  const { formatInteger, getCountValues } = useFormatter();
  const limits = {
    megabytes: formatInteger(MAX_FILE_MEGABYTES),
    rows: formatInteger(MAX_ROW_COUNT),
    columns: formatInteger(MAX_COLUMN_COUNT),
    vehicles: formatInteger(MAX_VEHICLE_COUNT),
  };

  function formatContent({ recordCount, readingCount }: EntryCounts): string {
    const records = t('import.counts.records', getCountValues(recordCount));
    const readings = t('import.counts.readings', getCountValues(readingCount));
    if (readingCount === 0) return records;
    return recordCount === 0 ? readings : t('import.recordsAndReadings', { records, readings });
  }

  function describeReadError(error: unknown): string {
    const refusal = error instanceof ImportError ? error.refusal : null;
    if (refusal === null || refusal.code === 'severalTables') return t('import.refusal.unreadable');
    return refusal.code === 'unclosedQuote'
      ? t('import.refusal.unclosedQuote', { rowNumber: refusal.rowNumber })
      : t(`import.refusal.${refusal.code}`, limits);
  }

  return {
    formatContent,
    formatMainContent: ({ recordCount, readingCount }) =>
      formatContent({ recordCount, readingCount: recordCount === 0 ? readingCount : 0 }),
    formatRowCount: (rowCount) => t('import.counts.rows', getCountValues(rowCount)),
    describeLimits: () => t('import.start.limits', limits),
    describeReadError,
  };
}
