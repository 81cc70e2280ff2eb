import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

export function ProBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('paywall.badge')} tone="primary" />;
}
