import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { MAX_CONTENT_WIDTH, radius, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { SheetWindow } from './SheetWindow';
import { Text } from './Text';

const TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic) };
const CLOSE_DRAG_DISTANCE = 80;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const { isVisible } = props;
  // The props of the last visible render, so that the content does not change as it slides out.
  const [visibleProps, setVisibleProps] = useState<BottomSheetProps | null>(null);
  if (isVisible && visibleProps !== props) setVisibleProps(props);
  const isClosing = !isVisible && visibleProps !== null;

  useEffect(() => {
    if (!isClosing) return;
    const timeoutId = setTimeout(() => setVisibleProps(null), TRANSITION.duration);
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  return (
    visibleProps && (
      <>
        <KeyboardDismissal />
        <SheetPanel {...visibleProps} isVisible={isVisible} />
      </>
    )
  );
}

/** Precedes the panel, so that it runs before a field in the sheet takes the focus. */
function KeyboardDismissal(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

function SheetPanel({ isVisible, title, onClose, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : windowHeight, TRANSITION));
  }, [isVisible, offset, windowHeight]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, TRANSITION));
      if (event.translationY > CLOSE_DRAG_DISTANCE) onClose();
    });

  return (
    <SheetWindow label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <View
            onStartShouldSetResponder={() => isVisible}
            onResponderRelease={onClose}
            style={[styles.backdrop, { backgroundColor: colors.scrim }]}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          aria-hidden={!isVisible}
          style={[
            isVisible ? styles.openContainer : styles.closingContainer,
            { paddingTop: insets.top + spacing.xl },
          ]}
        >
          <Animated.View
            testID="bottom-sheet"
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, borderColor: colors.outline },
              offsetStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: colors.outlineStrong }]} />
                <View style={styles.header}>
                  <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" size={22} label={t('common.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  openContainer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  closingContainer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
