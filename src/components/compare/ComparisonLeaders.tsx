import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, type IconName } from '@/components/ui';
import type { ComparedVehicle } from '@/db/analytics/comparison';
import { COMPARISON_FIGURES, type ComparisonFigure, type RankedEntry } from '@/domain/comparison';
import type { DistanceUnit } from '@/domain/model';
import { useFigureText } from '@/hooks/analytics/useFigureText';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';

interface ComparisonLeadersProps {
  rankedEntries: RankedEntry<ComparedVehicle>[];
  unit: DistanceUnit;
}

const FIGURE_ICONS: Record<ComparisonFigure, IconName> = {
  spend: 'wallet-outline',
  costPerDistance: 'speedometer-outline',
  score: 'pulse-outline',
};

/** Names the best vehicle for each figure, which in a fleet may be far down the list. */
export function ComparisonLeaders(props: ComparisonLeadersProps): ReactElement | null {
  const { rankedEntries, unit } = props;
  const { t } = useTranslation();
  const { describeKnownCount } = useHealthPhrases();
  const { formatValue } = useFigureText(unit);

  const rows = COMPARISON_FIGURES.flatMap((figure) => {
    const [leader, ...tied] = rankedEntries.filter(({ ranks }) => ranks[figure].isBest);
    if (leader === undefined) return [];
    const { vehicle, figures, health } = leader.entry;
    const { name } = vehicle;
    const label = t(`analytics.compare.leader.${figure === 'costPerDistance' ? unit : figure}`);
    const names =
      tied.length === 0 ? name : t('analytics.compare.tied', { name, total: tied.length });
    const knownCount = figure === 'score' && tied.length === 0 && describeKnownCount(health);
    return (
      <ListRow
        key={figure}
        icon={FIGURE_ICONS[figure]}
        title={label}
        subtitle={knownCount ? `${names} · ${knownCount}` : names}
        value={formatValue(figure, figures[figure])}
      />
    );
  });
  return rows.length === 0 ? null : <ListGroup>{rows}</ListGroup>;
}
