import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoSpendState({ vehicleId }: { vehicleId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bar-chart-outline"
      title={t('statistics.empty.title')}
      message={t('statistics.empty.message')}
      action={{
        label: t('record.add'),
        icon: 'add',
        onPress: () => router.push({ pathname: '/records/new', params: { vehicleId } }),
      }}
    />
  );
}
