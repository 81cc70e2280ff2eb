import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '@/contexts/ThemeContext';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, radius, spacing } from '@/theme';

import { Button, type Action } from './Button';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingActionButton';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

const icons = {
  success: 'checkmark-circle',
  primary: 'information-circle',
  danger: 'alert-circle',
} as const;

interface Toast {
  message: string;
  tone?: keyof typeof icons;
  action?: Action;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const durationMs =
      toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const toastView = toast && <ToastView {...toast} onClose={() => setToast(null)} />;
  return (
    <ToastContext value={setToast}>
      {children}
      {/* On iOS a modal route covers the root view, so the toast needs a window overlay. */}
      {toastView && Platform.OS === 'ios' ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          {toastView}
        </FullWindowOverlay>
      ) : (
        toastView
      )}
    </ToastContext>
  );
}

function ToastView({
  message,
  tone = 'success',
  action,
  onClose,
}: Toast & { onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE;
  useAnnouncement(message);
  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
      <Animated.View entering={FadeIn.duration(150)} style={styles.column}>
        <View
          style={[
            styles.toast,
            !action && styles.passive,
            {
              backgroundColor: colors.surfaceRaised,
              borderColor: colors.outlineStrong,
              boxShadow: `0 6px 20px ${colors.shadow}`,
            },
          ]}
        >
          <Icon name={icons[tone]} tone={tone} />
          <Text role="status" variant="label" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="text"
              size="small"
              style={styles.action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, pointerEvents: 'box-none' },
  toast: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%', marginRight: -spacing.md },
});
