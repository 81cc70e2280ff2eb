import { Gauge, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { HealthContent, MessageContent, WidgetContent, WidgetItem } from './widget';
import type { WIDGET_PALETTES } from './widgetPalette';

/** WidgetKit renders its placeholder with empty props. */
export interface IosWidgetProps {
  content?: WidgetContent;
  palettes?: typeof WIDGET_PALETTES;
}

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates.
 * There it can use only its parameters and `@expo/ui`: no other import, module constant or Babel
 * helper (so no spread and no array destructuring).
 */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const logoSymbol = 'gauge.high';
  if (props.content === undefined || props.palettes === undefined) {
    return <Image systemName={logoSymbol} modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const content = props.content;
  const palette = props.palettes[environment.colorScheme ?? 'light'];
  const statusSymbols = {
    ok: 'checkmark.circle.fill',
    due_soon: 'clock.fill',
    overdue: 'exclamationmark.circle.fill',
    unknown: 'questionmark.circle.fill',
  } as const;

  const renderText = (
    text: string,
    size: number,
    color: string,
    weight: 'regular' | 'semibold',
    lineCount: number,
  ) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(lineCount),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );

  // The extension does not render the labels of a Gauge, so the score is stacked above it.
  const renderRing = (health: HealthContent) => (
    <ZStack>
      <Gauge
        value={health.score / 100}
        modifiers={[gaugeStyle('circularCapacity'), tint(palette[health.scoreTone])]}
      />
      {renderText(String(health.score), 20, palette.text, 'semibold', 1)}
    </ZStack>
  );

  const renderStatus = (item: WidgetItem) => (
    <HStack spacing={4}>
      <Image systemName={statusSymbols[item.status]} size={12} color={palette[item.status]} />
      {renderText(item.statusLabel, 12, palette[item.status], 'semibold', 1)}
    </HStack>
  );

  const renderMessage = (message: MessageContent) => (
    <VStack alignment="leading" spacing={2}>
      <Image systemName={logoSymbol} size={28} color={palette.accent} />
      <Spacer minLength={0} />
      {renderText(message.title, 16, palette.text, 'semibold', 2)}
      {renderText(message.message, 12, palette.textSubtle, 'regular', 3)}
    </VStack>
  );

  const renderCompactHealth = (health: HealthContent) => (
    <VStack alignment="leading" spacing={0}>
      <HStack spacing={8}>
        {renderRing(health)}
        <VStack alignment="leading" spacing={0}>
          {renderText(health.vehicleName, 13, palette.text, 'semibold', 2)}
          {renderText(health.caption, 11, palette.textSubtle, 'regular', 2)}
        </VStack>
      </HStack>
      <Spacer minLength={4} />
      {health.items.slice(0, 1).map((item, index) => (
        <VStack key={index} alignment="leading" spacing={1}>
          {renderText(item.name, 16, palette.text, 'semibold', 1)}
          {renderStatus(item)}
          {renderText(item.detail, 12, palette.textSubtle, 'regular', 1)}
        </VStack>
      ))}
    </VStack>
  );

  const renderWideHealth = (health: HealthContent) => (
    <HStack spacing={16}>
      <VStack spacing={6} modifiers={[frame({ width: 96 })]}>
        {renderText(health.vehicleName, 14, palette.text, 'semibold', 2)}
        {renderRing(health)}
        {renderText(health.caption, 12, palette.textSubtle, 'regular', 1)}
      </VStack>
      <VStack alignment="leading" spacing={8}>
        {health.items.map((item, index) => (
          <HStack key={index} spacing={0}>
            <VStack alignment="leading" spacing={1}>
              {renderText(item.name, 14, palette.text, 'semibold', 1)}
              {renderText(item.detail, 12, palette.textSubtle, 'regular', 1)}
            </VStack>
            <Spacer minLength={8} />
            {renderStatus(item)}
          </HStack>
        ))}
      </VStack>
    </HStack>
  );

  const renderHealth =
    environment.widgetFamily === 'systemSmall' ? renderCompactHealth : renderWideHealth;
  return (
    <ZStack
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        containerBackground(palette.surface, 'widget'),
        widgetURL(content.url),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
      ]}
    >
      {content.kind === 'message' ? renderMessage(content) : renderHealth(content)}
    </ZStack>
  );
}
