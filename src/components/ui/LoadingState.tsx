import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme';

/** A local query usually ends sooner, and then no spinner flashes. */
const SPINNER_DELAY_MS = 200;

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primaryText} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
