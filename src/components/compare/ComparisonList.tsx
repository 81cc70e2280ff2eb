import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState, getRowPosition, ListGroup, Text, useContentPadding } from '@/components/ui';
import type { ComparedVehicle } from '@/db/analytics/comparison';
import {
  COMPARISON_FIGURES,
  MIN_COMPARED_VEHICLE_COUNT,
  rankEntries,
  type ComparisonOrder,
} from '@/domain/comparison';
import type { DistanceUnit } from '@/domain/model';
import { useFigureText } from '@/hooks/analytics/useFigureText';
import { spacing } from '@/theme';

import { fitsColumn } from './columns';
import { ComparisonLeaders } from './ComparisonLeaders';
import { ComparisonRow } from './ComparisonRow';
import { SortHeader } from './SortHeader';
import { VehicleFilter } from './VehicleFilter';

interface ComparisonListProps {
  entries: ComparedVehicle[];
  unit: DistanceUnit;
  periodPicker: ReactNode;
}

/** The list's first item, which sticks to the top while the rows scroll. */
const SORT_HEADER = 'sortHeader' as const;
const STICKY_INDEXES = [0];
const DEFAULT_ORDER: ComparisonOrder = { figure: 'costPerDistance', isBestFirst: true };

export function ComparisonList({ entries, unit, periodPicker }: ComparisonListProps): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const window = useWindowDimensions();
  const { formatValue } = useFigureText(unit);
  const [order, setOrder] = useState(DEFAULT_ORDER);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selectedEntries = entries.filter(({ vehicle }) => !excludedIds.includes(vehicle.id));
  const rankedEntries = rankEntries(selectedEntries, order);
  const isComparable = rankedEntries.length >= MIN_COMPARED_VEHICLE_COUNT;
  const isStacked = selectedEntries.some(({ figures }) =>
    COMPARISON_FIGURES.some(
      (figure) => !fitsColumn(formatValue(figure, figures[figure]), figure, window),
    ),
  );

  return (
    <FlashList
      // A sort remounts the list: recycled rows would move on screen but keep their reading order.
      key={`${order.figure} ${order.isBestFirst}`}
      data={isComparable ? [SORT_HEADER, ...rankedEntries] : []}
      keyExtractor={(item) => (item === SORT_HEADER ? item : item.entry.vehicle.id)}
      getItemType={(item) => (item === SORT_HEADER ? item : 'vehicle')}
      stickyHeaderIndices={isComparable ? STICKY_INDEXES : undefined}
      // Otherwise the list would follow the top row to its new position in another period.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      renderItem={({ item, index, target }) =>
        item === SORT_HEADER ? (
          <View
            style={target === 'StickyHeader' && { paddingHorizontal: padding.paddingHorizontal }}
          >
            <SortHeader order={order} unit={unit} onChange={setOrder} />
          </View>
        ) : (
          <ListGroup position={getRowPosition(index - 1, rankedEntries.length)}>
            <ComparisonRow ranked={item} unit={unit} isStacked={isStacked} />
          </ListGroup>
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {periodPicker}
          <VehicleFilter
            vehicles={entries.map(({ vehicle }) => vehicle)}
            excludedIds={excludedIds}
            onChange={setExcludedIds}
          />
          <ComparisonLeaders rankedEntries={rankedEntries} unit={unit} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          isCompact
          icon="git-compare-outline"
          title={t('analytics.compare.filter.tooFew')}
          action={{ label: t('analytics.compare.filter.reset'), onPress: () => setExcludedIds([]) }}
        />
      }
      ListFooterComponent={
        isComparable ? (
          <Text variant="caption" tone="subtle" style={styles.footnote}>
            {t('analytics.compare.footnote')}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footnote: { paddingTop: spacing.md },
});
