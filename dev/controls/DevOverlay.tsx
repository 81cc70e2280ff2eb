import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { StoreApi } from 'zustand/vanilla';

import { BottomSheet, IconButton } from '@/components/ui';
import { useRuntime } from '@/contexts/RuntimeContext';

import { createDevControls } from './devControls';
import { DevMenu } from './DevMenu';
import type { DevState } from './devState';

/** Publishes `devControls` and, unless Playwright drives the app, shows the dev menu's button. */
export function DevOverlay({ devState }: { devState: StoreApi<DevState> }): ReactElement | null {
  const runtime = useRuntime();
  const controls = useMemo(() => createDevControls(runtime, devState), [runtime, devState]);
  const [isMenuVisible, setMenuVisible] = useState(false);

  useEffect(() => {
    globalThis.devControls = controls;
  }, [controls]);

  if (globalThis.previewApiUrl) return null;
  return (
    <SafeAreaProvider style={styles.overlay}>
      <View style={styles.button}>
        <IconButton icon="flask-outline" label="Dev menu" onPress={() => setMenuVisible(true)} />
      </View>
      <BottomSheet isVisible={isMenuVisible} title="Dev menu" onClose={() => setMenuVisible(false)}>
        <DevMenu controls={controls} />
      </BottomSheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  button: { position: 'absolute', left: 0, bottom: 120, opacity: 0.5 },
});
