import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Notice, ProgressBar } from '@/components/ui';
import { useRestoreSummary } from '@/hooks/sync/useRestoreSummary';
import { spacing } from '@/theme';

/** Replaces the empty Garage until the account's backup has arrived. */
export function RestoreState(): ReactElement {
  const { t } = useTranslation();
  const { progress, retryAction, ...summary } = useRestoreSummary();
  const addVehicleAction = {
    label: t('sync.restore.addVehicle'),
    onPress: () => router.push('/vehicles/new'),
  };
  return (
    <EmptyState {...summary} action={retryAction} secondaryAction={retryAction && addVehicleAction}>
      {progress !== null && <ProgressBar value={progress} label={summary.title} />}
    </EmptyState>
  );
}

/** The same, above the vehicles that have already arrived. */
export function RestoreNotice(): ReactElement {
  const { progress, retryAction, ...summary } = useRestoreSummary();
  return (
    <Notice {...summary} action={retryAction}>
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar value={progress} label={summary.title} />
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm },
});
