import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { ListItem } from './ListItem';
import { Text } from './Text';

interface TruncatedListProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

const COLLAPSED_ROW_COUNT = 5;

/** The first rows of a `ListGroup`, and a row that reveals the others. */
export function TruncatedList<Item>({ items, renderItem }: TruncatedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The toggle takes a row itself, so hiding a single item would save nothing.
  if (items.length <= COLLAPSED_ROW_COUNT + 1) return <>{items.map(renderItem)}</>;

  return (
    <>
      {(isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map(renderItem)}
      <ListItem onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <Text variant="label" tone="primary">
          {isExpanded ? t('common.showFewer') : t('common.showAll', { total: items.length })}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="primary" />
      </ListItem>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center', gap: spacing.xs },
});
