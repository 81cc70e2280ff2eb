import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, type IconName } from '@/components/ui';

const BENEFITS = [
  { key: 'repairWorth', icon: 'scale-outline' },
  { key: 'trends', icon: 'trending-up-outline' },
  { key: 'recurring', icon: 'repeat-outline' },
  { key: 'expected', icon: 'calendar-outline' },
  { key: 'compare', icon: 'git-compare-outline' },
] as const satisfies { key: string; icon: IconName }[];

export function ProBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {BENEFITS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`paywall.benefits.${key}.title`)}
          subtitle={t(`paywall.benefits.${key}.description`)}
        />
      ))}
    </ListGroup>
  );
}
