import { memoize, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { runReminderCheck } from '@/db/reminders/reminderCheck';
import { toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/model';
import { isOwned } from '@/domain/vehicle';
import { findWorstItem } from '@/domain/vehicleHealth';
import { createFormatter } from '@/i18n/formatter';
import { createI18n } from '@/i18n/i18n';
import type { Localization } from '@/i18n/reminderPhrases';
import { coalesceRuns } from '@/services/tasks/coalesceRuns';

import type { Account } from '../account/account';
import { runOnAbort } from '../account/accountScope';
import type { AppServices } from '../appServices';
import type { Session, SessionState } from '../auth/session';
import { type LanguagePreference, resolveLanguage, resolveLocale } from '../locale/locale';
import type { Settings, SettingsStore } from '../settings/settings';
import type { SyncStatus } from '../sync/syncStatus';
import { buildSignedOutSnapshot, buildWidgetSnapshot } from '../widget/widgetSnapshot';
import { createDeliveryPlan, EMPTY_DELIVERY_PLAN } from './deliveryPlan';
import { createDispatcher } from './dispatcher';
import type { NotificationPermission } from './notifier';

const OBSERVED_SETTINGS: (keyof Settings)[] = [
  'areRemindersEnabled',
  'language',
  'widgetVehicleId',
];

interface ReminderStatus {
  /** Null until the first check. */
  permission: NotificationPermission | null;
  /** True if an item of an unsold vehicle has a status other than `unknown`. */
  hasKnownItem: boolean;
  hasCheckFailed: boolean;
}

export interface ReminderService {
  status: StoreApi<ReminderStatus>;
  /**
   * Updates the in-app list, the system notifications and the widget, after the check in progress
   * if there is one. A failure rejects, and also shows in `status`.
   */
  runCheck(): Promise<void>;
  /** Starts a check without waiting for it. */
  requestCheck(): void;
}

/**
 * Checks on sign-in, on foreground, on a new date and after each ledger write. It outlives the
 * accounts, so that the cleanup after a sign-out is queued behind that account's last check.
 */
export function startReminderService(
  services: AppServices,
  settings: SettingsStore,
  session: Session,
): ReminderService {
  const { clock, lifecycle, notifier, region, widget } = services;
  const status = createStore<ReminderStatus>(() => ({
    permission: null,
    hasKnownItem: false,
    hasCheckFailed: false,
  }));
  const dispatchPlan = createDispatcher(notifier);
  const runCheck = coalesceRuns(checkSession);
  let checkedDate: CalendarDate | null = null;

  const getLocalization = memoize((language: LanguagePreference): Localization => ({
    t: createI18n(resolveLanguage(language, region)).t,
    formatter: createFormatter({
      locale: resolveLocale(language, region),
      currency: region.currency,
    }),
  }));

  async function checkAccount(
    { database, signal, sync }: Account,
    localization: Localization,
  ): Promise<void> {
    await notifier.setChannelName(localization.t('reminders.channelName'));
    const permission = await notifier.getPermission();
    status.setState({ permission });
    if (signal.aborted || isPullIncomplete(sync.status.getState())) return;

    const { areRemindersEnabled, widgetVehicleId } = settings.getState();
    const canNotify = areRemindersEnabled && permission === 'granted';
    const currentDate = toCalendarDate(clock.getNow());
    checkedDate = currentDate;
    const result = await database.write((transaction) =>
      runReminderCheck(transaction, { currentDate, canNotify }),
    );
    if (signal.aborted) return;

    const summaries = result.summaries.filter(({ vehicle }) => isOwned(vehicle));
    status.setState({ hasKnownItem: summaries.some(({ health }) => findWorstItem(health)) });
    await waitForAll(
      dispatchPlan(canNotify ? createDeliveryPlan(result, localization) : EMPTY_DELIVERY_PLAN),
      widget.update(buildWidgetSnapshot(summaries, widgetVehicleId, currentDate, localization)),
    );
  }

  function clearAccountContent({ t }: Localization): Promise<void> {
    status.setState({ hasKnownItem: false });
    return waitForAll(
      dispatchPlan(EMPTY_DELIVERY_PLAN),
      widget.update(buildSignedOutSnapshot(t, toCalendarDate(clock.getNow()))),
    );
  }

  async function checkSession(): Promise<void> {
    const state = session.store.getState();
    const localization = getLocalization(settings.getState().language);
    try {
      if (state.status === 'signedIn') await checkAccount(state.account, localization);
      else await clearAccountContent(localization);
      status.setState({ hasCheckFailed: false });
    } catch (error) {
      status.setState({ hasCheckFailed: true });
      throw error;
    }
  }

  function requestCheck(): void {
    // The failure is shown through `status`.
    runCheck().catch(noop);
  }

  function observeAccount({ database, signal, sync }: Account): void {
    runOnAbort(
      signal,
      lifecycle.subscribeToForeground(requestCheck),
      clock.subscribe(() => {
        if (toCalendarDate(clock.getNow()) !== checkedDate) requestCheck();
      }),
      database.subscribe((topics) => {
        if (topics.has('ledger')) requestCheck();
      }),
      sync.status.subscribe((syncStatus, previous) => {
        if (isPullIncomplete(previous) && !isPullIncomplete(syncStatus)) requestCheck();
      }),
    );
  }

  function handleSessionChange(state: SessionState, previous: SessionState): void {
    if (state.status === previous.status) return;
    if (state.status === 'signedIn') observeAccount(state.account);
    requestCheck();
  }

  session.store.subscribe(handleSessionChange);
  settings.subscribe((state, previous) => {
    if (OBSERVED_SETTINGS.some((key) => state[key] !== previous[key])) requestCheck();
  });
  const initialState = session.store.getState();
  if (initialState.status === 'signedIn') observeAccount(initialState.account);

  return { status, runCheck, requestCheck };
}

/** Between the pages of a pull, an item may lack its latest service and look overdue. */
function isPullIncomplete({ isRunning, pullProgress }: SyncStatus): boolean {
  return isRunning && pullProgress !== null && pullProgress < 1;
}

/** Unlike `Promise.all` alone, it rejects only after every task has settled. */
async function waitForAll(...tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
