import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n, type Language } from '@/i18n/i18n';
import type { Settings } from '@/services/settings/settings';

import { ThemeProvider } from './ThemeContext';

interface AppearanceProviderProps {
  theme: Settings['theme'];
  language: Language;
  children: ReactNode;
}

/** What any screen needs in order to render, including the one for a failed start. */
export function AppearanceProvider({
  theme,
  language,
  children,
}: AppearanceProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
