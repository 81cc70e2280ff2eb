import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { closeScreen } from './closeScreen';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title: string;
  /** The vehicle that the screen is about. */
  subtitle?: string;
  /** `close` is for a screen that is presented as a modal. */
  leading?: 'back' | 'close' | 'logo';
  /** Replaces `closeScreen` as the handler of the back or close button. */
  onLeadingPress?: () => void;
  /** A `Badge` after the title. */
  badge?: ReactNode;
  /** Makes the title a button with a chevron; `titleHint` tells a screen reader what it opens. */
  onTitlePress?: () => void;
  titleHint?: string;
  /** `IconButton`s at the right edge. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress = closeScreen,
  badge,
  onTitlePress,
  titleHint,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const titleText = (
    <Text
      role="heading"
      variant="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  );
  return (
    <View style={[styles.header, { borderColor: colors.outline }]}>
      {leading === 'logo' ? (
        <View style={styles.logo}>
          <Logo />
        </View>
      ) : (
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${leading}`)}
          onPress={() => onLeadingPress()}
        />
      )}
      <View style={styles.titles}>
        {onTitlePress ? (
          <Touchable
            accessibilityHint={titleHint}
            onPress={onTitlePress}
            style={styles.titleButton}
          >
            {titleText}
            <Icon name="chevron-down" size={16} />
          </Touchable>
        ) : (
          titleText
        )}
        {badge}
        {subtitle ? (
          <Text
            variant="secondary"
            tone="subtle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.subtitle}
          >
            {`· ${subtitle}`}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
  },
  logo: { paddingHorizontal: spacing.md },
  titles: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: spacing.sm,
  },
  titleButton: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  subtitle: { flex: 1, minWidth: 48 },
});
