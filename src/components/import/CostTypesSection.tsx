import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, ListGroup, OptionRow, PagedRows, Section } from '@/components/ui';
import { RECORD_CATEGORIES } from '@/domain/model';
import { useImportPhrases } from '@/hooks/import/useImportPhrases';
import { useFormatter } from '@/hooks/useFormatter';
import type { CostTypeSummary } from '@/services/import/plan/planTypes';

import type { ChoiceProps } from './choiceProps';

export function CostTypesSection({ plan, choices, onChange }: ChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatRowCount } = useImportPhrases();
  const hasChoice = plan.costTypes.some(({ name }) => name !== null);
  const asksCategory = plan.format === 'lubeLogger' && plan.recordCount > 0 && !hasChoice;
  if (!hasChoice && !asksCategory) return null;

  function renderCostType({
    key,
    name,
    isService,
    rowCount,
    totalMinor,
  }: CostTypeSummary): ReactElement {
    const isSelected = choices.selectedCostTypes?.[key] ?? isService;
    return (
      <OptionRow
        key={key}
        role="checkbox"
        title={name || t(isService ? 'import.preview.serviceType' : 'import.preview.unnamedType')}
        titleLineCount={2}
        subtitle={`${formatRowCount(rowCount)} · ${formatMoney(totalMinor)}`}
        isSelected={isSelected}
        onPress={() =>
          onChange({ selectedCostTypes: { ...choices.selectedCostTypes, [key]: !isSelected } })
        }
      />
    );
  }

  return (
    <Section title={t('import.preview.costTypes')}>
      {asksCategory ? (
        <ListGroup>
          <ChoiceRow
            icon="pricetag-outline"
            title={t('import.preview.category')}
            hint={t('import.preview.categoryHint')}
            options={RECORD_CATEGORIES.map((value) => ({
              value,
              label: t(`record.category.${value}`),
            }))}
            value={choices.category ?? 'maintenance'}
            onChange={(category) => onChange({ category })}
          />
        </ListGroup>
      ) : (
        <PagedRows items={plan.costTypes}>
          {(costTypes) => <ListGroup>{costTypes.map(renderCostType)}</ListGroup>}
        </PagedRows>
      )}
    </Section>
  );
}
