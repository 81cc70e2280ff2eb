import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Chip,
  Field,
  ListGroup,
  ListRow,
  OptionRow,
  SegmentedControl,
} from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { ALL_TIME, getDefaultYear, LAST_12_MONTHS, type Period } from '@/domain/period';
import { useFormatter } from '@/hooks/useFormatter';
import { formatPeriod } from '@/i18n/periodPhrases';

import { CustomPeriodSheet } from './CustomPeriodSheet';
import { YearChips, YearSheet } from './YearSheet';

interface PeriodPickerProps {
  value: Period;
  onChange: (period: Period) => void;
}

/** The period picker as a row of segments, for a screen that is about one period. */
export function PeriodPicker({ value, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [openSheet, setOpenSheet] = useState<'year' | 'custom' | null>(null);
  const sheetProps = { value, onChange, onClose: () => setOpenSheet(null) };
  const currentDate = useCurrentDate();
  const isYearSelected = value.kind === 'year';
  const year = isYearSelected ? value.year : getDefaultYear(currentDate);

  function selectKind(kind: Period['kind']): void {
    if (kind === 'custom' || (kind === 'year' && isYearSelected)) setOpenSheet(kind);
    else onChange(kind === 'year' ? { kind, year } : { kind });
  }

  return (
    <Field hint={value.kind === 'custom' ? formatPeriod(t, formatter, value) : undefined}>
      <SegmentedControl<Period['kind']>
        label={t('period.label')}
        value={value.kind}
        onChange={selectKind}
        options={[
          { value: 'last12Months', label: t('period.last12Months') },
          { value: 'year', label: String(year), hasMenu: isYearSelected },
          { value: 'allTime', label: t('period.allTime') },
          { value: 'custom', label: t('period.custom') },
        ]}
      />
      <YearSheet isVisible={openSheet === 'year'} {...sheetProps} />
      <CustomPeriodSheet isVisible={openSheet === 'custom'} {...sheetProps} />
    </Field>
  );
}

/** The period picker as a chip, for a row of filters. */
export function PeriodChip({ value, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [openSheet, setOpenSheet] = useState<'options' | 'custom' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const sheetProps = { value, onChange, onClose: closeSheet };

  return (
    <>
      <Chip
        hasMenu
        label={formatPeriod(t, formatter, value)}
        isSelected={value.kind !== 'allTime'}
        onPress={() => setOpenSheet('options')}
      />
      <BottomSheet
        isVisible={openSheet === 'options'}
        title={t('period.label')}
        onClose={closeSheet}
      >
        <ListGroup>
          {[ALL_TIME, LAST_12_MONTHS].map((period) => (
            <OptionRow
              key={period.kind}
              title={formatPeriod(t, formatter, period)}
              isSelected={value.kind === period.kind}
              onPress={() => {
                closeSheet();
                onChange(period);
              }}
            />
          ))}
          <ListRow
            hasChevron
            title={t('period.chooseDates')}
            subtitle={value.kind === 'custom' ? formatPeriod(t, formatter, value) : undefined}
            onPress={() => setOpenSheet('custom')}
          />
        </ListGroup>
        <Field label={t('period.chooseYear')}>
          <YearChips {...sheetProps} />
        </Field>
      </BottomSheet>
      <CustomPeriodSheet isVisible={openSheet === 'custom'} {...sheetProps} />
    </>
  );
}
