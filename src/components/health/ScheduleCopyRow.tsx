import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useToast } from '@/components/ui';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { planScheduleCopy } from '@/domain/scheduleCopy';
import { useOtherVehicleSummaries } from '@/hooks/health/useVehicleHealth';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

import { CopySourceRow } from './CopySourceRow';

/** Copies all intervals from another vehicle. Renders nothing when there is no other vehicle. */
export function ScheduleCopyRow({
  summary,
}: {
  summary: VehicleHealthSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const otherSummaries = useOtherVehicleSummaries(summary.vehicle.id);
  const [source, setSource] = useState<VehicleHealthSummary | null>(null);
  const copy = useDatabaseMutation((transaction, { vehicle, health }: VehicleHealthSummary) => {
    const target = { vehicle: summary.vehicle, items: summary.health.items };
    const items = planScheduleCopy(
      { vehicle, items: health.items },
      target,
      transaction.createUuid,
    );
    return saveHealthItems(transaction, items);
  });
  if (otherSummaries.length === 0) return null;

  function closeConfirmation(): void {
    setSource(null);
    copy.reset();
  }

  function confirmCopy(): void {
    if (source === null) return;
    copy.mutate(source, {
      onSuccess() {
        closeConfirmation();
        showToast({ message: t('health.copy.done'), tone: 'success' });
      },
    });
  }

  return (
    <>
      <CopySourceRow
        title={t('health.copy.all')}
        subtitle={t('health.copy.allHint')}
        sources={otherSummaries.map((other) => ({
          label: other.vehicle.name,
          description: t(`health.source.${other.health.scheduleSource}`),
          onPress: () => setSource(other),
        }))}
      />
      <ConfirmSheet
        isVisible={source !== null}
        title={t('health.copy.confirmTitle', { name: source?.vehicle.name ?? '' })}
        message={t('health.copy.confirmMessage', { name: summary.vehicle.name })}
        confirmLabel={t('health.copy.confirm')}
        isLoading={copy.isPending}
        error={copy.isError ? t('common.saveFailed') : undefined}
        onConfirm={confirmCopy}
        onClose={closeConfirmation}
      />
    </>
  );
}
