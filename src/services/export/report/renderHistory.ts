import { groupBy } from 'es-toolkit';

import type { RecordView } from '@/db/records/recordQueries';
import { getYear } from '@/domain/calendarDate';
import type { ServiceRecord } from '@/domain/model';
import { calculatePartTotal, calculateTotalAdjustment, sumAmounts } from '@/domain/money';
import { formatPeriod } from '@/i18n/periodPhrases';
import { formatRecordTitle } from '@/i18n/recordPhrases';

import { type Markup, markup } from './markup';
import type { Receipt, Report } from './reportModel';

/** The lines below a title list every part. */
const MAX_TITLE_PART_COUNT = 3;

/** Without costs, only the parts. */
function listLines(
  { t, formatter, includesCosts }: Report,
  record: ServiceRecord,
): { label: string; amountMinor: number }[] {
  const partLines = record.parts.map((part) => ({
    label:
      part.quantity > 1 ? `${formatter.formatInteger(part.quantity)} × ${part.name}` : part.name,
    amountMinor: calculatePartTotal(part),
  }));
  if (!includesCosts || (partLines.length === 0 && record.laborMinor === 0)) return partLines;

  const otherLines = [
    { label: t('record.field.labor'), amountMinor: record.laborMinor },
    { label: t('record.field.adjustment'), amountMinor: calculateTotalAdjustment(record) },
  ];
  return [...partLines, ...otherLines.filter(({ amountMinor }) => amountMinor !== 0)];
}

function renderLines(report: Report, record: ServiceRecord, title: string): Markup[] {
  const lines = listLines(report, record);
  if (lines.length === 1 && lines[0]?.label === title) return [];

  return lines.map(({ label, amountMinor }) => {
    const amount = report.includesCosts && report.formatter.formatMoney(amountMinor);
    return markup`<div class="line"><span>${label}</span><span class="nowrap">${amount}</span></div>`;
  });
}

function renderRecord(report: Report, view: RecordView, receipts: Receipt[]): Markup {
  const { t, formatter, includesCosts } = report;
  const { record, unit } = view;
  const titleParts = record.parts.slice(0, MAX_TITLE_PART_COUNT);
  const title = formatRecordTitle(t, { ...view, record: { ...record, parts: titleParts } });
  const categoryName = t(`record.category.${record.category}`);
  const facts = [
    categoryName !== title && categoryName,
    record.vendor,
    record.isPaidByPreviousOwner && t('record.previousOwner'),
    receipts.length > 0 &&
      t('export.document.receipt', {
        count: receipts.length,
        numbers: receipts.map(({ number }) => number).join(', '),
      }),
  ];
  const total = formatter.formatMoney(record.totalMinor);
  return markup`<tr>
    <td class="nowrap">${formatter.formatDate(record.date)}</td>
    <td class="nowrap">${record.odometer === null ? '—' : formatter.formatDistance(record.odometer, unit)}</td>
    <td>
      <strong>${title}</strong>
      <div class="subtle">${facts.filter(Boolean).join(' · ')}</div>
      ${renderLines(report, record, title)}
      ${record.notes !== '' && record.notes !== title && markup`<p class="notes">${record.notes}</p>`}
    </td>
    ${includesCosts && markup`<td class="amount"><strong>${record.isPaidByPreviousOwner ? `(${total})` : total}</strong></td>`}
  </tr>`;
}

/** One table a year. Chromium repeats its head on each page, so a page always shows its year. */
function renderYear(report: Report, year: string, views: RecordView[]): Markup {
  const { t, formatter, includesCosts } = report;
  const receiptsByRecordId = groupBy(report.receipts, ({ recordId }) => recordId);
  const ownRecords = views.filter(({ record }) => !record.isPaidByPreviousOwner);
  const spendMinor = sumAmounts(ownRecords.map(({ record }) => record.totalMinor));
  const rows = views.map((view) =>
    renderRecord(report, view, receiptsByRecordId[view.record.id] ?? []),
  );
  const totalRow = markup`<tr class="total">
    <td colspan="3">${t('export.document.yearTotal', { year })}</td>
    <td class="amount">${formatter.formatMoney(spendMinor)}</td>
  </tr>`;
  return markup`<table class="history">
    <thead>
      <tr>
        <th class="narrow year">${year}</th>
        <th class="narrow">${t('odometer.label')}</th>
        <th>${t('export.document.work')}</th>
        ${includesCosts && markup`<th class="narrow amount">${t('record.field.total')}</th>`}
      </tr>
    </thead>
    <tbody>${rows}${includesCosts && totalRow}</tbody>
  </table>`;
}

export function renderHistory(report: Report): Markup {
  const { t, formatter, period, records, includesCosts } = report;
  // Integer keys iterate in ascending order.
  const years = Object.entries(groupBy(records, ({ record }) => getYear(record.date))).reverse();
  const hasPreviousOwnerCosts =
    includesCosts && records.some(({ record }) => record.isPaidByPreviousOwner);
  return markup`<section>
    <h2>${t('export.document.history')} <span class="subtle">${formatPeriod(t, formatter, period)}</span></h2>
    ${years.length === 0 && markup`<p class="subtle">${t('export.noRecords')}</p>`}
    ${years.map(([year, views]) => renderYear(report, year, views))}
    ${hasPreviousOwnerCosts && markup`<p class="footnote">${t('export.document.previousOwnerNote')}</p>`}
  </section>`;
}
