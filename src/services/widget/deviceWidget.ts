import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/model';
import { createI18n } from '@/i18n/i18n';

import { getDeviceRegion } from '../locale/deviceRegion';
import { resolveLanguage } from '../locale/locale';
import { renderAndroidWidget } from './AndroidWidgetLayout';
import { selectWidgetContent, type Widget, WIDGET_NAME, type WidgetSnapshot } from './widget';
import { buildSignedOutSnapshot } from './widgetSnapshot';

const SNAPSHOT_KEY = 'widgetSnapshot';

async function loadSnapshot(currentDate: CalendarDate): Promise<WidgetSnapshot> {
  const json = await AsyncStorage.getItem(SNAPSHOT_KEY);
  if (json !== null) return JSON.parse(json) as WidgetSnapshot;
  // The widget was added before the app's first launch.
  const { t } = createI18n(resolveLanguage('system', getDeviceRegion()));
  return buildSignedOutSnapshot(t, currentDate);
}

async function renderStoredSnapshot({ width }: { width: number }): Promise<WidgetRepresentation> {
  const currentDate = toCalendarDate(new Date());
  const snapshot = await loadSnapshot(currentDate);
  return renderAndroidWidget(selectWidgetContent(snapshot, currentDate), width);
}

/**
 * The Android widget; iOS resolves deviceWidget.ios.ts. Android has no timeline, so its periodic
 * update selects the current entry of the stored snapshot.
 */
export const deviceWidget: Widget = {
  register() {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
      renderWidget(await renderStoredSnapshot(widgetInfo));
    });
  },

  async update(snapshot) {
    await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredSnapshot });
  },
};
