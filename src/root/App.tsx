import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';

import { AppearanceProvider } from '@/contexts/AppearanceProvider';
import { NewerDatabaseError } from '@/db/migrate';
import { ErrorPage } from '@/pages/ErrorPage';
import { resolveLanguage } from '@/services/locale/locale';
import type { Region } from '@/services/locale/region';
import type { Runtime } from '@/services/runtime';
import { useAppFonts } from '@/theme/useAppFonts';

import { AppProviders } from './AppProviders';

interface AppProps {
  loadRuntime: () => Promise<Runtime>;
  /** Selects the language of the error screen, which cannot rely on the settings. */
  region: Region;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts have loaded and the runtime has started or failed. */
export function App({ loadRuntime, region, children }: AppProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const [result, setResult] = useState<{ runtime: Runtime } | { error: Error } | null>(null);
  const isReady = areFontsReady && result !== null;

  const start = useCallback(() => {
    loadRuntime().then(
      (runtime) => setResult({ runtime }),
      (error: Error) => setResult({ error }),
    );
  }, [loadRuntime]);

  useEffect(start, [start]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if ('runtime' in result) return <AppProviders runtime={result.runtime}>{children}</AppProviders>;
  return (
    <AppearanceProvider theme="system" language={resolveLanguage('system', region)}>
      <ErrorPage
        kind={result.error instanceof NewerDatabaseError ? 'newerDatabase' : 'startFailed'}
        error={result.error}
        retry={start}
      />
    </AppearanceProvider>
  );
}
