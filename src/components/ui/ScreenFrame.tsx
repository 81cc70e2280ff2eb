import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingActionButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
}

/** The background, top and side insets, and a header if `title` is defined. */
export function ScreenFrame(props: ScreenFrameProps): ReactElement {
  const frame = <InsetFrame {...props} />;
  // An iOS modal starts below the status bar, so it needs insets measured on its own view.
  return props.leading === 'close' ? <SafeAreaProvider>{frame}</SafeAreaProvider> : frame;
}

function InsetFrame({ title, children, ...headerProps }: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[styles.frame, insetStyle, { backgroundColor: colors.background }]}>
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The `contentContainerStyle` of a screen's list: margins, bottom inset and button clearance. */
export function useContentPadding({ hasFloatingAction = false } = {}): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: bottom + (hasFloatingAction ? FLOATING_BUTTON_CLEARANCE : spacing.xl),
  };
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
