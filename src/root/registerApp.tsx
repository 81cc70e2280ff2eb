import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppServices } from '@/services/appServices';
import { runDailyTask } from '@/services/background/dailyTask';
import { createRuntimeLoader } from '@/services/runtime';

import { App } from './App';

const routes = require.context('../../app', true, /\.tsx$/);

/** Starts the app on `services`. `overlay` renders above the screens, inside the providers. */
export function registerApp(services: AppServices, overlay?: ReactNode): void {
  const loadRuntime = createRuntimeLoader(services);
  services.backgroundScheduler.registerDailyTask(async () => runDailyTask(await loadRuntime()));
  services.widget.register();
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <App loadRuntime={loadRuntime} region={services.region}>
      <ExpoRoot context={routes} />
      {overlay}
    </App>
  ));
}
