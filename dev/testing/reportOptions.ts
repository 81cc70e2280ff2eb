import { ALL_TIME } from '@/domain/period';
import { createFormatter } from '@/i18n/formatter';
import { createI18n } from '@/i18n/i18n';
import type { ReportOptions } from '@/services/export/report/buildReport';
import { getPageLayout } from '@/services/export/report/pageLayout';
import type { ReportChoices } from '@/services/export/report/reportModel';

import { TEST_DATE } from './builders';

const US_CONTEXT: ReportOptions['context'] = {
  t: createI18n('en').t,
  formatter: createFormatter({ locale: 'en-US', currency: 'USD' }),
  language: 'en',
  layout: getPageLayout('US'),
  currentDate: TEST_DATE,
};

/** A complete report for a US owner, unless `choices` leaves something out. */
export function buildReportOptions(
  vehicleId: string,
  choices: Partial<ReportChoices> = {},
): ReportOptions {
  return {
    vehicleId,
    context: US_CONTEXT,
    choices: {
      period: ALL_TIME,
      includesCosts: true,
      includesNotes: true,
      includesReceipts: true,
      ...choices,
    },
    loadImage: async () => 'data:image/jpeg;base64,',
  };
}
