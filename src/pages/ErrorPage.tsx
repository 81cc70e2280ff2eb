import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Screen, Text } from '@/components/ui';

interface ErrorPageProps {
  kind?: 'unexpected' | 'startFailed' | 'newerDatabase';
  error: Error;
  retry: () => unknown;
}

/** Takes the props of an expo-router `ErrorBoundary`. It needs no navigator or services. */
export function ErrorPage({ kind = 'unexpected', error, retry }: ErrorPageProps): ReactElement {
  const { t } = useTranslation();
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const needsUpdate = kind === 'newerDatabase';
  return (
    <Screen title={t('common.appName')} leading="logo">
      <EmptyState
        icon={needsUpdate ? 'arrow-up-circle-outline' : 'construct-outline'}
        tone={needsUpdate ? 'primary' : 'danger'}
        title={t(`common.errorPage.${kind}.title`)}
        message={t(`common.errorPage.${kind}.message`)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => retry() }}
      >
        {areDetailsVisible ? (
          <Card>
            <Text selectable variant="caption" tone="subtle">
              {String(error)}
            </Text>
          </Card>
        ) : (
          <Button
            variant="text"
            label={t('common.errorPage.showDetails')}
            onPress={() => setAreDetailsVisible(true)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
