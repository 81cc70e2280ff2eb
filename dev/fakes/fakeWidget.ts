import { noop } from 'es-toolkit';

import type { Widget, WidgetSnapshot } from '@/services/widget/widget';

export interface FakeWidget extends Widget {
  snapshot: WidgetSnapshot | null;
}

export function createFakeWidget(): FakeWidget {
  const widget: FakeWidget = {
    snapshot: null,
    register: noop,
    async update(snapshot) {
      widget.snapshot = snapshot;
    },
  };
  return widget;
}
