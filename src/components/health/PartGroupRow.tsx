import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow, type RowPosition } from '@/components/ui';
import type { PartGroup } from '@/db/health/replacementQueries';
import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import { useFormatter } from '@/hooks/useFormatter';

import { ReplacementTimeline } from './ReplacementTimeline';

interface PartGroupRowProps {
  summary: VehicleSummary;
  group: PartGroup;
  position: RowPosition;
  isExpanded: boolean;
  onToggle: () => void;
}

export function PartGroupRow(props: PartGroupRowProps): ReactElement {
  const { summary, group, position, isExpanded, onToggle } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, normalizedName, recordCount, lastDate } = group;
  return (
    <ListGroup position={position}>
      <ListRow
        title={name}
        subtitle={t('health.parts.summary', {
          ...formatter.getCountValues(recordCount),
          date: formatter.formatDate(lastDate),
        })}
        icon="cog-outline"
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />}
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <ReplacementTimeline key={normalizedName} summary={summary} subject={{ normalizedName }} />
      )}
    </ListGroup>
  );
}
