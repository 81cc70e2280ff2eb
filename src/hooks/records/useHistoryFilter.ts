import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import type { HistoryFilter } from '@/db/records/historyFilter';
import { isCalendarDate } from '@/domain/calendarDate';
import { RECORD_CATEGORIES, type CalendarDate, type RecordCategory } from '@/domain/model';
import { ALL_TIME, identifyPeriod, resolvePeriod, type Period } from '@/domain/period';

/** What the user has chosen in History. */
export interface HistorySelection {
  searchText: string;
  category: RecordCategory | null;
  period: Period;
}

export const EMPTY_SELECTION: HistorySelection = {
  searchText: '',
  category: null,
  period: ALL_TIME,
};

interface HistoryFilterState {
  selection: HistorySelection;
  updateSelection: (changes: Partial<HistorySelection>) => void;
  /** The selection as a query. */
  filter: HistoryFilter;
  isFiltered: boolean;
}

/** A route parameter is an array when the URL repeats it. */
type RouteParameter = string | string[] | undefined;

function parseDateParameter(value: RouteParameter): CalendarDate | null {
  return typeof value === 'string' && isCalendarDate(value) ? value : null;
}

/** Starts from the route's `search`, `category`, `startDate` and `endDate`; invalid ones are ignored. */
export function useHistoryFilter(vehicleId: string | undefined): HistoryFilterState {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const parameters = useLocalSearchParams();
  const [selection, setSelection] = useState<HistorySelection>(() => ({
    searchText: typeof parameters.search === 'string' ? parameters.search : '',
    category: RECORD_CATEGORIES.find((category) => category === parameters.category) ?? null,
    period: identifyPeriod(
      {
        startDate: parseDateParameter(parameters.startDate),
        endDate: parseDateParameter(parameters.endDate),
      },
      currentDate,
    ),
  }));
  const { category, period } = selection;
  const text = selection.searchText.trim();

  const filter = useMemo<HistoryFilter>(
    () => ({
      vehicleId,
      category,
      ...resolvePeriod(period, currentDate),
      search: {
        text,
        categoryNames: t('record.category', { returnObjects: true }),
        itemNames: t('health.items', { returnObjects: true }),
      },
    }),
    [vehicleId, category, period, currentDate, text, t],
  );

  return {
    selection,
    updateSelection: (changes) => setSelection((current) => ({ ...current, ...changes })),
    filter,
    isFiltered: text !== '' || category !== null || period.kind !== 'allTime',
  };
}
