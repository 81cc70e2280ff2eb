import { rangeRight } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Chip, ChipGroup } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { getYear } from '@/domain/calendarDate';
import { useFirstRecordDate } from '@/hooks/records/useRecords';

import type { PeriodSheetProps } from './CustomPeriodSheet';

export function YearSheet({ isVisible, ...props }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={t('period.chooseYear')} onClose={props.onClose}>
      <YearChips {...props} />
    </BottomSheet>
  );
}

/** Offers every year since the account's first record, and always the previous one. */
export function YearChips({
  value,
  onChange,
  onClose,
}: Omit<PeriodSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const currentYear = getYear(currentDate);
  const firstYear = getYear(useFirstRecordDate().data ?? currentDate);
  return (
    <ChipGroup role="radiogroup" label={t('period.chooseYear')}>
      {rangeRight(Math.min(firstYear, currentYear - 1), currentYear + 1).map((year) => (
        <Chip
          key={year}
          role="radio"
          label={String(year)}
          isSelected={value.kind === 'year' && value.year === year}
          onPress={() => {
            onClose();
            onChange({ kind: 'year', year });
          }}
        />
      ))}
    </ChipGroup>
  );
}
