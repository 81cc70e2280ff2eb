import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { ALL_CURRENCIES, type Ambiguity } from '@/services/import/plan/planTypes';
import { parseAmountCell } from '@/services/import/values/numbers';

import { useImportPhrases } from './useImportPhrases';

interface QuestionText {
  title: string;
  options: { value: string; label: string; description?: string }[];
}

const SEPARATOR_NAMES = { ',': 'comma', ';': 'semicolon', '\t': 'tab', '|': 'bar' } as const;
const MARK_NAMES = { '.': 'point', ',': 'comma' } as const;

/** Words an ambiguity as a question whose options show what each answer would mean. */
export function useQuestionText(ambiguity: Ambiguity): QuestionText {
  const { t } = useTranslation();
  const { formatDate, formatInteger, formatMoney, getCountValues } = useFormatter();
  const { formatRowCount } = useImportPhrases();

  switch (ambiguity.kind) {
    case 'separator':
      return {
        title: t('import.questions.separator.title'),
        options: ambiguity.options.map((value) => ({
          value,
          label: t(`import.questions.separator.${SEPARATOR_NAMES[value]}`),
        })),
      };
    case 'dateOrder':
      return {
        title: t('import.questions.dateOrder.title', { example: ambiguity.example }),
        options: ambiguity.options.map((value) => {
          const date = ambiguity.datesByOrder[value];
          return {
            value,
            label: date ? formatDate(date) : t('import.questions.dateOrder.noDate'),
            description: t(`import.questions.dateOrder.${value}`),
          };
        }),
      };
    case 'decimalMark':
      return {
        title: t('import.questions.decimalMark.title', { example: ambiguity.example }),
        options: ambiguity.options.map((value) => ({
          value,
          label: formatMoney(parseAmountCell(ambiguity.example, value)?.amountMinor ?? 0),
          description: t(`import.questions.decimalMark.${MARK_NAMES[value]}`),
        })),
      };
    case 'currency':
      return {
        title: t('import.questions.currency.title'),
        options: [
          ...ambiguity.options.map(({ currency, rowCount }) => ({
            value: currency,
            label: t('import.questions.currency.only', { currency }),
            description: formatRowCount(rowCount),
          })),
          {
            value: ALL_CURRENCIES,
            label: t('import.questions.currency.all'),
            description: t('import.questions.currency.allHint'),
          },
        ],
      };
    case 'earlierPayer':
      return {
        title: t('import.questions.earlierPayer.title', getCountValues(ambiguity.recordCount)),
        options: (['owner', 'previousOwner'] as const).map((value) => ({
          value,
          label: t(`import.questions.earlierPayer.${value}`),
          description: t(`import.questions.earlierPayer.${value}Hint`),
        })),
      };
    case 'implausibleOdometers':
      return {
        title: t('import.questions.implausibleOdometers.title', {
          ...getCountValues(ambiguity.count),
          rowNumber: ambiguity.example.rowNumber,
          example: formatInteger(ambiguity.example.value),
        }),
        options: (['omit', 'keep'] as const).map((value) => ({
          value,
          label: t(`import.questions.implausibleOdometers.${value}`),
          description: t(`import.questions.implausibleOdometers.${value}Hint`),
        })),
      };
  }
}
