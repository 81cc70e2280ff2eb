import { and, eq, gte, inArray, isNotNull, isNull, lte, or, type SQL, sql } from 'drizzle-orm';

import {
  RECORD_CATEGORIES,
  STANDARD_ITEM_KEYS,
  type ItemKey,
  type RecordCategory,
  type StandardItemKey,
} from '@/domain/model';
import type { DateRange } from '@/domain/period';
import { normalizeSearchText } from '@/domain/searchText';

import type { Executor } from '../database';
import { healthItems, serviceRecords } from '../schema';

export interface HistorySearch {
  text: string;
  /** Names in the user's language. The database stores only the keys. */
  categoryNames: Record<RecordCategory, string>;
  itemNames: Record<StandardItemKey, string>;
}

export interface HistoryFilter extends Partial<DateRange> {
  /** All vehicles when omitted. */
  vehicleId?: string;
  category?: RecordCategory | null;
  search?: HistorySearch;
}

/** Each term is a branch of the SQL expression tree, whose depth SQLite limits. */
const MAX_SEARCH_TERM_COUNT = 20;

export function matchDateRange({ startDate, endDate }: Partial<DateRange>): SQL | undefined {
  return and(
    startDate ? gte(serviceRecords.date, startDate) : undefined,
    endDate ? lte(serviceRecords.date, endDate) : undefined,
  );
}

/** Builds the condition on `serviceRecords` that selects the records of `filter`. */
export async function buildHistoryCondition(
  executor: Executor,
  filter: HistoryFilter,
): Promise<SQL | undefined> {
  const { vehicleId, category, search } = filter;
  return and(
    vehicleId === undefined ? undefined : eq(serviceRecords.vehicleId, vehicleId),
    category ? eq(serviceRecords.category, category) : undefined,
    matchDateRange(filter),
    search && (await buildSearchCondition(executor, search, vehicleId)),
  );
}

/** Every word must occur in the record's notes, vendor, parts, category or items. */
async function buildSearchCondition(
  executor: Executor,
  search: HistorySearch,
  vehicleId: string | undefined,
): Promise<SQL | undefined> {
  const searchText = normalizeSearchText(search.text);
  if (searchText === '') return undefined;

  const customItems = await executor
    .select({ key: healthItems.key, name: healthItems.name })
    .from(healthItems)
    .where(
      and(
        isNull(healthItems.deletedAt),
        isNotNull(healthItems.name),
        vehicleId === undefined ? undefined : eq(healthItems.vehicleId, vehicleId),
      ),
    );
  const standardItems = STANDARD_ITEM_KEYS.map((key) => ({ key, name: search.itemNames[key] }));
  const items = [...standardItems, ...customItems];

  const termConditions = searchText.split(' ', MAX_SEARCH_TERM_COUNT).map((term) => {
    const containsTerm = (name: string | null): boolean =>
      normalizeSearchText(name ?? '').includes(term);
    const categories = RECORD_CATEGORIES.filter((key) => containsTerm(search.categoryNames[key]));
    const itemKeys = items.filter((item) => containsTerm(item.name)).map((item) => item.key);
    return or(
      inArray(serviceRecords.category, categories),
      // Unlike LIKE, instr gives no meaning to % and _.
      sql`instr(${serviceRecords.searchText}, ${term}) > 0`,
      itemKeys.length > 0 ? matchAnyItem(itemKeys) : undefined,
    );
  });
  return and(...termConditions);
}

function matchAnyItem(itemKeys: ItemKey[]): SQL {
  return sql`exists (
    select 1 from json_each(${serviceRecords.itemKeys}) as item_key
    where item_key.value in (select value from json_each(${JSON.stringify(itemKeys)}))
  )`;
}
