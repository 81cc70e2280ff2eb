import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

import { openHealthSetup } from './healthNavigation';

interface SetupInvitationRowProps {
  vehicleId: string;
  itemCount: number;
}

export function SetupInvitationRow({
  vehicleId,
  itemCount,
}: SetupInvitationRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('health.attention.setUp', { count: itemCount })}
      subtitle={t('health.attention.setUpHint', { count: itemCount })}
      icon="sparkles-outline"
      hasChevron
      onPress={() => openHealthSetup(vehicleId)}
    />
  );
}
