import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import type { ItemStatus } from '@/domain/itemHealth';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';

import { STATUS_ICONS, STATUS_TONES } from './healthAppearance';

interface StatusBadgeProps {
  status: ItemStatus;
  /** Defaults to the name of the status. */
  label?: string;
  variant?: 'tinted' | 'plain';
}

export function StatusBadge({ status, label, variant }: StatusBadgeProps): ReactElement {
  const phrases = useHealthPhrases();
  return (
    <Badge
      label={label ?? phrases.getStatusLabel(status)}
      icon={STATUS_ICONS[status]}
      tone={STATUS_TONES[status]}
      variant={variant}
    />
  );
}
