import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme';

import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';

interface FormScreenProps extends ScreenFrameProps {
  /** Stays above the keyboard; holds the Save button. */
  footer?: ReactNode;
}

export function FormScreen({
  leading = 'close',
  footer,
  children,
  ...frameProps
}: FormScreenProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useSafeAreaInsets().bottom;
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame leading={leading} {...frameProps}>
      <KeyboardAwareScrollView
        // The extra space keeps the focused field's error message above the keyboard too.
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ paddingBottom: bottomInset, backgroundColor: colors.surface }}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { borderColor: colors.outline }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
