import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ToastProvider } from '@/components/ui';
import { AppearanceProvider } from '@/contexts/AppearanceProvider';
import { CurrentDateProvider } from '@/contexts/CurrentDateContext';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { resolveLanguage } from '@/services/locale/locale';
import type { Runtime } from '@/services/runtime';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const { clock, region } = runtime.services;
  const theme = useStore(runtime.settings, (settings) => settings.theme);
  const language = useStore(runtime.settings, (settings) => settings.language);
  return (
    <RuntimeContext value={runtime}>
      <CurrentDateProvider clock={clock}>
        <AppearanceProvider theme={theme} language={resolveLanguage(language, region)}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ToastProvider>{children}</ToastProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </AppearanceProvider>
      </CurrentDateProvider>
    </RuntimeContext>
  );
}
