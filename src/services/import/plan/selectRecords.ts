import { memoize, orderBy, partition, uniq } from 'es-toolkit';

import type { CalendarDate } from '@/domain/model';
import { calculateRecordTotal, sumAmounts } from '@/domain/money';
import { validateRecord } from '@/domain/recordValidation';
import type { Scheduler } from '@/services/tasks/scheduler';

import { isLaborLabel } from '../text/classification';
import { normalizeLabel } from '../text/normalizeLabel';
import { buildPartLine } from './parseAmounts';
import {
  ALL_CURRENCIES,
  type Ambiguity,
  type CostTypeSummary,
  type ImportChoices,
  type ImportContext,
  type RecordDraft,
  type SkippedRow,
  type SkipReason,
} from './planTypes';

export interface RecordSelection {
  records: RecordDraft[];
  skippedRows: SkippedRow[];
}

export function buildSkippedRow(
  draft: { rowNumber: number; date: CalendarDate; notes?: string },
  reason: SkipReason,
): SkippedRow {
  return { rowNumber: draft.rowNumber, reason, text: draft.notes || draft.date };
}

function selectMatching(
  drafts: RecordDraft[],
  isSelected: (draft: RecordDraft) => boolean,
  reason: SkipReason,
): RecordSelection {
  const [records, others] = partition(drafts, isSelected);
  return { records, skippedRows: others.map((draft) => buildSkippedRow(draft, reason)) };
}

export function selectCostTypes(
  drafts: RecordDraft[],
  choices: ImportChoices,
): RecordSelection & { costTypes: CostTypeSummary[] } {
  const summaries = new Map<string, CostTypeSummary>();
  const normalizeCachedLabel = memoize(normalizeLabel);

  function addToSummary({ costType, totalMinor }: RecordDraft): CostTypeSummary {
    const label = costType.name === null ? '' : `:${normalizeCachedLabel(costType.name)}`;
    const key = `${costType.isService ? 'service' : 'other'}${label}`;
    const isSelected = choices.selectedCostTypes?.[key] ?? costType.isService;
    const summary = summaries.get(key) ?? {
      ...costType,
      key,
      isSelected,
      rowCount: 0,
      totalMinor: 0,
    };
    summary.rowCount += 1;
    summary.totalMinor += totalMinor;
    summaries.set(key, summary);
    return summary;
  }

  const selection = selectMatching(
    drafts,
    (draft) => addToSummary(draft).isSelected,
    'typeNotSelected',
  );
  const costTypes = orderBy([...summaries.values()], ['isService', 'rowCount'], ['desc', 'desc']);
  return { ...selection, costTypes };
}

/** Nothing is converted. By default a file with several currencies yields its main one. */
export function selectCurrency(
  drafts: RecordDraft[],
  choices: ImportChoices,
  context: ImportContext,
): RecordSelection & { ambiguities: Ambiguity[] } {
  const paidDrafts = drafts.filter((draft) => draft.totalMinor > 0);
  const statedCurrencies = uniq(paidDrafts.flatMap((draft) => draft.currency ?? []));
  const unmarkedCount = paidDrafts.filter((draft) => draft.currency === null).length;
  // A sign on a few rows marks the exceptions, while a sign on most rows applies to the rest.
  const hasOnlyExceptions = unmarkedCount > paidDrafts.length / 2;
  const unmarkedCurrency =
    statedCurrencies.length === 1 && !hasOnlyExceptions ? statedCurrencies[0] : context.currency;
  const getCurrency = (draft: RecordDraft): string =>
    draft.currency ?? unmarkedCurrency ?? context.currency;

  const rowCounts = new Map<string, number>();
  for (const currency of paidDrafts.map(getCurrency)) {
    rowCounts.set(currency, (rowCounts.get(currency) ?? 0) + 1);
  }
  if (rowCounts.size < 2) return { records: drafts, skippedRows: [], ambiguities: [] };

  const options = orderBy(
    [...rowCounts].map(([currency, rowCount]) => ({ currency, rowCount })),
    ['rowCount'],
    ['desc'],
  );
  const currency = choices.currency ?? options[0]?.currency;
  const isSelected = (draft: RecordDraft): boolean =>
    currency === ALL_CURRENCIES || draft.totalMinor === 0 || getCurrency(draft) === currency;
  return {
    ...selectMatching(drafts, isSelected, 'otherCurrency'),
    ambiguities: [{ kind: 'currency', options }],
  };
}

function mergeLineItems(firstItem: RecordDraft, items: RecordDraft[]): RecordDraft {
  const [laborItems, partItems] = partition(items, (item) => isLaborLabel(item.description));
  const parts = partItems.map((item) => buildPartLine(item.description, item.totalMinor));
  const laborMinor = sumAmounts(laborItems.map((item) => item.totalMinor));
  const description = uniq(partItems.map((item) => item.description)).join(', ');
  const remarks = items.map((item) => item.notes.slice(item.description.length).trim());
  const categories = uniq(partItems.map((item) => item.category));
  const mixedCategory = categories.includes('repair') ? 'repair' : 'maintenance';
  return {
    ...firstItem,
    parts,
    laborMinor,
    totalMinor: calculateRecordTotal(parts, laborMinor),
    isTotalOverridden: false,
    description,
    notes: uniq([description, ...remarks])
      .filter(Boolean)
      .join('\n'),
    vendor: items.find((item) => item.vendor !== null)?.vendor ?? null,
    itemKeys: uniq(items.flatMap((item) => item.itemKeys)),
    category: categories.length > 1 ? mixedCategory : (categories[0] ?? firstItem.category),
  };
}

/** Joins the line items of each visit to one record, and applies the record form's validation. */
export async function buildValidRecords(
  drafts: RecordDraft[],
  currentDate: CalendarDate,
  scheduler: Scheduler,
): Promise<RecordSelection> {
  const visits = new Map<string | number, [RecordDraft, ...RecordDraft[]]>();
  for (const draft of drafts) {
    const key = draft.visitKey ?? draft.rowNumber;
    const items = visits.get(key);
    if (items) items.push(draft);
    else visits.set(key, [draft]);
  }

  const selection: RecordSelection = { records: [], skippedRows: [] };
  await scheduler.forEach([...visits.values()], (items) => {
    const record = items.length > 1 ? mergeLineItems(items[0], items) : items[0];
    const [error] = validateRecord(record, currentDate);
    if (error === undefined) selection.records.push(record);
    else items.forEach((item) => selection.skippedRows.push(buildSkippedRow(item, error)));
  });
  return selection;
}
