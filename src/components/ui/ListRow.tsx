import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListItem, type ListItemProps } from './ListItem';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

export interface ListRowProps extends ListItemProps {
  title: string;
  titleTone?: Tone;
  titleLineCount?: number;
  subtitle?: string;
  subtitleTone?: Tone;
  /** A small icon after the subtitle, with the label that screen readers say for it. */
  marker?: { icon: IconName; label: string };
  icon?: IconName;
  iconTone?: Tone;
  /** A figure at the right edge. */
  value?: string;
  /** The current choice of a setting, in subtle text at the right edge. */
  detail?: string;
  /** Content at the right edge that is not a control; a control goes in `action`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** `children` render below the subtitle. */
export function ListRow({
  title,
  titleTone,
  titleLineCount,
  subtitle,
  subtitleTone = 'subtle',
  marker,
  icon,
  iconTone,
  value,
  detail,
  trailing,
  hasChevron = false,
  children,
  ...props
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <ListItem {...props}>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.columns}>
        <View style={[styles.labels, isTextLarge && styles.fullWidthLabels]}>
          <Text weight="medium" tone={titleTone} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <View style={styles.subtitleRow}>
              <Text variant="secondary" tone={subtitleTone} style={styles.subtitle}>
                {subtitle}
              </Text>
              {marker && (
                <View role="img" aria-label={marker.label}>
                  <Icon name={marker.icon} size={14} />
                </View>
              )}
            </View>
          ) : null}
          {children}
        </View>
        {value ? (
          <Text variant="bodyStrong" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="secondary" tone="subtle" style={styles.value}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  // The value wraps below the labels when it would leave them less than their flex basis.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  fullWidthLabels: { flexBasis: '100%' },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitle: { flexShrink: 1, minWidth: 0 },
  value: { maxWidth: '100%' },
});
