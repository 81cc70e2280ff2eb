import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useSetting } from '@/hooks/useSetting';

export function EmptyGarage(): ReactElement {
  const { t } = useTranslation();
  const [unit] = useSetting('distanceUnit');
  return (
    <EmptyState
      icon="car-sport-outline"
      title={t('garage.empty.title')}
      message={unit === 'mi' ? t('garage.empty.message') : t('garage.empty.messageInKilometers')}
      action={{
        label: t('garage.empty.action'),
        icon: 'add',
        onPress: () => router.push('/vehicles/new'),
      }}
      secondaryAction={{ label: t('garage.empty.import'), onPress: () => router.push('/import') }}
    />
  );
}
