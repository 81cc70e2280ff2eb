import type { ReactElement } from 'react';

import type { DistanceUnit } from '@/domain/model';
import { findWorstItem, type VehicleHealth } from '@/domain/vehicleHealth';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';

import { StatusBadge } from './StatusBadge';

interface WorstItemBadgeProps {
  health: VehicleHealth;
  unit: DistanceUnit;
  variant?: 'tinted' | 'plain';
}

export function WorstItemBadge({ health, unit, variant }: WorstItemBadgeProps): ReactElement {
  const phrases = useHealthPhrases();
  return (
    <StatusBadge
      status={findWorstItem(health)?.status ?? 'unknown'}
      label={phrases.describeWorstItem(health, unit)}
      variant={variant}
    />
  );
}
