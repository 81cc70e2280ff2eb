import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import type { Action } from './Button';
import { FloatingActionButton } from './FloatingActionButton';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps {
  /** False for a screen that renders its own list, padded with `useContentPadding`. */
  isScrollable?: boolean;
  floatingAction?: Action;
}

export function Screen({
  isScrollable = true,
  floatingAction,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const padding = useContentPadding({ hasFloatingAction: floatingAction !== undefined });
  return (
    <ScreenFrame {...frameProps}>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padding]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {floatingAction && <FloatingActionButton {...floatingAction} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
