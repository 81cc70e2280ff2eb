import { useTranslation } from 'react-i18next';

import type { ComparisonFigure } from '@/domain/comparison';
import type { DistanceUnit } from '@/domain/model';

import { useFormatter } from '../useFormatter';

export interface FigureText {
  getLabel(figure: ComparisonFigure): string;
  formatValue(figure: ComparisonFigure, value: number | null): string;
}

export function useFigureText(unit: DistanceUnit): FigureText {
  const { t } = useTranslation();
  const { formatInteger, formatMoney, formatRate } = useFormatter();
  const formatters = { spend: formatMoney, costPerDistance: formatRate, score: formatInteger };
  return {
    getLabel: (figure) =>
      figure === 'costPerDistance'
        ? t(`analytics.compare.costPer.${unit}`)
        : t(`analytics.compare.${figure}`),
    formatValue: (figure, value) => (value === null ? '—' : formatters[figure](value)),
  };
}
