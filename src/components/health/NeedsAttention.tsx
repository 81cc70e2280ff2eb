import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { isOwned } from '@/domain/vehicle';
import { findWorstItem, listAttentionItems, listSetupItems } from '@/domain/vehicleHealth';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';

import { AttentionRow } from './AttentionRow';
import { openItemGuide } from './healthNavigation';
import { SetupInvitationRow } from './SetupInvitationRow';

/** Renders nothing for a sold vehicle. */
export function NeedsAttention({
  summary,
}: {
  summary: VehicleHealthSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  const phrases = useHealthPhrases();
  const { vehicle, health } = summary;
  const attentionItems = listAttentionItems(health);
  const setupItemCount = listSetupItems(health).length;
  const worstItem = findWorstItem(health);
  if (!isOwned(vehicle) || (worstItem === undefined && setupItemCount === 0)) return null;

  return (
    <Section title={t('health.attention.title')}>
      <ListGroup>
        {attentionItems.map((item) => (
          <AttentionRow key={item.id} item={item} unit={vehicle.unit} />
        ))}
        {worstItem?.status === 'ok' && (
          <ListRow
            title={t('health.attention.nothingDue')}
            subtitle={phrases.describeNamedStatus(worstItem, vehicle.unit)}
            icon="checkmark-circle-outline"
            iconTone="success"
            hasChevron
            onPress={() => openItemGuide(worstItem)}
          />
        )}
        {setupItemCount > 0 && (
          <SetupInvitationRow vehicleId={vehicle.id} itemCount={setupItemCount} />
        )}
      </ListGroup>
    </Section>
  );
}
