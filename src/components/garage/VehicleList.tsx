import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  getRowPosition,
  ListGroup,
  Section,
  useContentPadding,
} from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { useGarageList } from '@/hooks/vehicles/useGarageList';
import { spacing } from '@/theme';

import { FleetControls } from './FleetControls';
import { GarageShortcuts } from './GarageShortcuts';
import { VehicleCard } from './VehicleCard';
import { VehicleRow } from './VehicleRow';

interface VehicleListProps {
  summaries: VehicleHealthSummary[];
  /** Rendered above the vehicles. Each sets no margin, and may render nothing. */
  notices: ReactNode;
}

export function VehicleList({ summaries, notices }: VehicleListProps): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding({ hasFloatingAction: true });
  const list = useGarageList(summaries);
  const { isFleet, owned, sold } = list;

  const header = (
    <View style={styles.header}>
      {notices}
      {summaries.length > 1 && <GarageShortcuts summaries={summaries} />}
      {isFleet && <FleetControls list={list} />}
      {/* Adds the gap after the last child, and none to an otherwise empty header. */}
      <View />
    </View>
  );

  const footer = (
    <View style={[styles.footer, isFleet && styles.footerBelowRows]}>
      {owned.length + sold.length === 0 && (
        <EmptyState
          isCompact
          icon="search-outline"
          title={t('garage.noResults.title')}
          message={t('garage.noResults.message')}
        />
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('garage.addVehicle')}
        onPress={() => router.push('/vehicles/new')}
      />
      {sold.length > 0 && (
        <Section title={t('garage.soldSection')}>
          <ListGroup>
            {sold.map((summary) => (
              <VehicleRow key={summary.vehicle.id} summary={summary} />
            ))}
          </ListGroup>
        </Section>
      )}
    </View>
  );

  return (
    <FlashList
      data={owned}
      keyExtractor={(summary) => summary.vehicle.id}
      renderItem={({ item, index }) =>
        isFleet ? (
          <ListGroup position={getRowPosition(index, owned.length)}>
            <VehicleRow summary={item} />
          </ListGroup>
        ) : (
          <VehicleCard summary={item} />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Sorting moves the rows, and the list must not scroll after them.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  footer: { gap: spacing.md },
  footerBelowRows: { paddingTop: spacing.md },
});
