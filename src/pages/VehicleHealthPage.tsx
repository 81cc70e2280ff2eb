import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthChecklist } from '@/components/health/HealthChecklist';
import { HealthScoreCard } from '@/components/health/HealthScoreCard';
import { ScheduleCopyRow } from '@/components/health/ScheduleCopyRow';
import { SetupInvitationRow } from '@/components/health/SetupInvitationRow';
import { StaleOdometerPrompt } from '@/components/health/StaleOdometerPrompt';
import { ListGroup, ListRow, Text } from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { listSetupItems } from '@/domain/vehicleHealth';
import { useVehicleHealthSummary } from '@/hooks/health/useVehicleHealth';

import { VehicleScreen } from './VehicleScreen';

export function VehicleHealthPage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleHealthSummary(useLocalSearchParams<{ vehicleId: string }>().vehicleId);

  return (
    <VehicleScreen title={t('health.page.title')} query={query}>
      {(summary) => <VehicleHealthContent summary={summary} />}
    </VehicleScreen>
  );
}

function VehicleHealthContent({ summary }: { summary: VehicleHealthSummary }): ReactElement {
  const { t } = useTranslation();
  const { vehicle, health } = summary;
  const setupItemCount = listSetupItems(health).length;
  return (
    <>
      <HealthScoreCard health={health} />
      <StaleOdometerPrompt summaries={[summary]} />
      {setupItemCount > 1 && (
        <ListGroup>
          <SetupInvitationRow vehicleId={vehicle.id} itemCount={setupItemCount} />
        </ListGroup>
      )}
      <HealthChecklist summary={summary} />
      <ListGroup>
        <ListRow
          title={t('health.parts.title')}
          subtitle={t('health.parts.hint')}
          icon="git-commit-outline"
          hasChevron
          onPress={() => router.push(`/vehicles/${vehicle.id}/parts`)}
        />
        <ScheduleCopyRow summary={summary} />
      </ListGroup>
      <Text variant="caption" tone="subtle">
        {t('health.page.scoreExplanation')}
      </Text>
    </>
  );
}
