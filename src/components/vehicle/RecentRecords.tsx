import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow } from '@/components/record/RecordRow';
import { EmptyState, ListGroup, Section } from '@/components/ui';
import type { RecordView } from '@/db/records/recordQueries';

interface RecentRecordsProps {
  vehicleId: string;
  views: RecordView[];
}

export function RecentRecords({ vehicleId, views }: RecentRecordsProps): ReactElement {
  const { t } = useTranslation();
  if (views.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="receipt-outline"
        title={t('vehicle.overview.noRecords')}
        message={t('vehicle.overview.noRecordsMessage')}
      />
    );
  }
  return (
    <Section
      title={t('vehicle.overview.recentRecords')}
      action={{
        label: t('common.seeAll'),
        onPress: () => router.push(`/vehicles/${vehicleId}/history`),
      }}
    >
      <ListGroup>
        {views.map((view) => (
          <RecordRow key={view.record.id} view={view} />
        ))}
      </ListGroup>
    </Section>
  );
}
