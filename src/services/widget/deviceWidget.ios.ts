import { startOfDay } from 'date-fns/startOfDay';
import { once } from 'es-toolkit';
import { createWidget } from 'expo-widgets';

import { toLocalDate } from '@/domain/calendarDate';

import { IosWidgetLayout } from './IosWidgetLayout';
import { type Widget, WIDGET_NAME } from './widget';
import { WIDGET_PALETTES } from './widgetPalette';

/** Creating the widget stores its layout in the app group, where the extension reads it. */
const getNativeWidget = once(() => createWidget(WIDGET_NAME, IosWidgetLayout));

export const deviceWidget: Widget = {
  register: getNativeWidget,

  async update(snapshot) {
    getNativeWidget().updateTimeline(
      snapshot.map(({ date, content }) => ({
        date: startOfDay(toLocalDate(date)),
        props: { content, palettes: WIDGET_PALETTES },
      })),
    );
  },
};
