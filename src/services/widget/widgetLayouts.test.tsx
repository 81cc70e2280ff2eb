import { runInNewContext } from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as swiftUiModifiers from '@expo/ui/swift-ui/modifiers';
import { describe, expect, it } from '@jest/globals';
import type { ReactElement } from 'react';
import { jsx } from 'react/jsx-runtime';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { renderAndroidWidget } from './AndroidWidgetLayout';
import { IosWidgetLayout, type IosWidgetProps } from './IosWidgetLayout';
import type { WidgetContent } from './widget';
import { WIDGET_PALETTES } from './widgetPalette';

type LayoutElement = ReactElement<Record<string, unknown>>;

const HEALTH_CONTENT: WidgetContent = {
  kind: 'health',
  vehicleName: 'Daily Civic',
  score: 50,
  scoreTone: 'due_soon',
  caption: '2 of 8 known',
  items: [
    { name: 'Oil', status: 'overdue', statusLabel: 'Overdue', detail: '336 mi over' },
    { name: 'Tires', status: 'ok', statusLabel: 'OK', detail: '9,000 mi left' },
  ],
  url: 'odoledger:///vehicles/1/health',
  accessibilityLabel: 'Daily Civic. Health score 50 of 100',
};

const MESSAGE_CONTENT: WidgetContent = {
  kind: 'message',
  title: 'Not enough data',
  message: 'Daily Civic',
  url: 'odoledger:///vehicles/1/health',
  accessibilityLabel: 'Not enough data. Daily Civic',
};

const COMPACT_TEXTS = ['50', 'Daily Civic', '2 of 8 known', 'Oil', 'Overdue', '336 mi over'];
const WIDE_TEXTS = [
  'Daily Civic',
  '50',
  '2 of 8 known',
  'Oil',
  '336 mi over',
  'Overdue',
  'Tires',
  '9,000 mi left',
  'OK',
];

/** Lists `root` and its descendants depth first, and calls each component not in `primitives`. */
function listElements(root: ReactElement, primitives: unknown[]): LayoutElement[] {
  const element = root as LayoutElement;
  if (!primitives.includes(element.type)) {
    const renderComponent = element.type as (props: object) => ReactElement;
    return listElements(renderComponent(element.props), primitives);
  }
  const children = [element.props.children].flat(2).filter((child) => typeof child === 'object');
  return [element, ...children.flatMap((child) => listElements(child as ReactElement, primitives))];
}

function listProps(elements: LayoutElement[], type: unknown): Record<string, unknown>[] {
  return elements.filter((element) => element.type === type).map(({ props }) => props);
}

describe('iOS', () => {
  const { Gauge, HStack, Image, Spacer, Text, VStack, ZStack } = swiftUi;
  const { accessibilityLabel, containerBackground, tint, widgetURL } = swiftUiModifiers;

  /** Evaluates the compiled source with only the globals of the widget extension. */
  function renderLayout(
    props: IosWidgetProps,
    widgetFamily = 'systemSmall',
    colorScheme = 'light',
  ) {
    const globals = { ...swiftUi, ...swiftUiModifiers, _jsx: jsx, _jsxs: jsx };
    const layout = runInNewContext(`(${String(IosWidgetLayout)})`, globals);
    // The views that the extension's renderer supports and this layout may use.
    return listElements(layout(props, { widgetFamily, colorScheme }), [
      Gauge,
      HStack,
      Image,
      Spacer,
      Text,
      VStack,
      ZStack,
    ]);
  }

  it.each([
    ['systemSmall', HEALTH_CONTENT, COMPACT_TEXTS],
    ['systemMedium', HEALTH_CONTENT, WIDE_TEXTS],
    ['systemSmall', MESSAGE_CONTENT, ['Not enough data', 'Daily Civic']],
  ])('lays out the text in %s (%#)', (family, content, expectedTexts) => {
    const elements = renderLayout({ content, palettes: WIDGET_PALETTES }, family);

    expect(listProps(elements, Text).map(({ children }) => children)).toEqual(expectedTexts);
    expect(elements[0]?.props.modifiers).toContainEqual(widgetURL(content.url));
    expect(elements[0]?.props.modifiers).toContainEqual(
      accessibilityLabel(content.accessibilityLabel),
    );
  });

  it.each([
    ['light', '#ffffff', '#8f6200'],
    ['dark', '#111320', '#fbbf24'],
  ])('uses the %s tokens', (scheme, surfaceColor, ringColor) => {
    const elements = renderLayout(
      { content: HEALTH_CONTENT, palettes: WIDGET_PALETTES },
      'systemSmall',
      scheme,
    );

    const [gauge] = listProps(elements, Gauge);
    expect(elements[0]?.props.modifiers).toContainEqual(
      containerBackground(surfaceColor, 'widget'),
    );
    expect(gauge?.value).toBe(0.5);
    expect(gauge?.modifiers).toContainEqual(tint(ringColor));
  });

  it('renders the placeholder from empty props', () => {
    expect(listProps(renderLayout({}), Image)).toMatchObject([{ systemName: 'gauge.high' }]);
  });
});

describe('Android', () => {
  const PRIMITIVES = [FlexWidget, OverlapWidget, SvgWidget, TextWidget];

  it.each([
    [160, HEALTH_CONTENT, COMPACT_TEXTS],
    [320, HEALTH_CONTENT, WIDE_TEXTS],
    [160, MESSAGE_CONTENT, ['Not enough data', 'Daily Civic']],
  ])('lays out the text at %i dp (%#)', (width, content, expectedTexts) => {
    const elements = listElements(renderAndroidWidget(content, width).light, PRIMITIVES);

    expect(listProps(elements, TextWidget).map(({ text }) => text)).toEqual(expectedTexts);
    expect(elements[0]?.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: content.url },
      accessibilityLabel: content.accessibilityLabel,
    });
  });

  it.each([
    ['light', '#ffffff', '#8f6200'],
    ['dark', '#111320', '#fbbf24'],
  ] as ['light' | 'dark', string, string][])(
    'uses the %s tokens',
    (scheme, backgroundColor, ringColor) => {
      const elements = listElements(renderAndroidWidget(HEALTH_CONTENT, 160)[scheme], PRIMITIVES);

      expect(elements[0]?.props.style).toMatchObject({ backgroundColor });
      expect(listProps(elements, SvgWidget)[0]?.svg).toContain(
        `stroke="${ringColor}" stroke-width="9" stroke-dasharray="141.4 282.7"`,
      );
    },
  );
});
