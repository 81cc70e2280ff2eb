import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { radius, spacing } from '@/theme/metrics';

import type { HealthContent, MessageContent, WidgetContent, WidgetItem } from './widget';
import { createGaugeSvg, createRingSvg, createStatusSvg } from './widgetGraphics';
import { WIDGET_PALETTES, type WidgetPalette } from './widgetPalette';

const MIN_WIDE_LAYOUT_WIDTH = 290;

interface LayoutProps<Content> {
  content: Content;
  palette: WidgetPalette;
}

interface LabelProps {
  text: string;
  color: WidgetPalette['text'];
  size?: number;
  isBold?: boolean;
  lineCount?: number;
}

/** A widget has a fixed size and cannot scroll, so its text does not scale. */
function Label({
  text,
  color,
  size = 12,
  isBold = false,
  lineCount = 1,
}: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={lineCount}
      truncate="END"
      allowFontScaling={false}
      style={{ color, fontSize: size, fontWeight: isBold ? '600' : '400' }}
    />
  );
}

function ScoreRing({
  content,
  palette,
  diameter,
}: LayoutProps<HealthContent> & { diameter: number }) {
  const size = { width: diameter, height: diameter };
  return (
    <OverlapWidget style={size}>
      <SvgWidget svg={createRingSvg(content.score, palette[content.scoreTone])} style={size} />
      <FlexWidget style={{ ...size, alignItems: 'center', justifyContent: 'center' }}>
        <Label text={String(content.score)} color={palette.text} size={diameter / 3} isBold />
      </FlexWidget>
    </OverlapWidget>
  );
}

function StatusLabel({
  content: { status, statusLabel },
  palette,
}: LayoutProps<WidgetItem>): ReactElement {
  return (
    <FlexWidget style={{ ...ROW_STYLE, flexGap: spacing.xs }}>
      <SvgWidget
        svg={createStatusSvg(status, palette[status], palette.surface)}
        style={{ width: 12, height: 12 }}
      />
      <Label text={statusLabel} color={palette[status]} isBold />
    </FlexWidget>
  );
}

function MessageLayout({ content, palette }: LayoutProps<MessageContent>): ReactElement {
  return (
    <FlexWidget style={COLUMN_STYLE}>
      <SvgWidget svg={createGaugeSvg(palette.accent)} style={{ width: 32, height: 32 }} />
      <FlexWidget>
        <Label text={content.title} color={palette.text} size={16} isBold lineCount={2} />
        <Label text={content.message} color={palette.textSubtle} lineCount={3} />
      </FlexWidget>
    </FlexWidget>
  );
}

function CompactLayout({ content, palette }: LayoutProps<HealthContent>): ReactElement {
  const [worstItem] = content.items;
  return (
    <FlexWidget style={COLUMN_STYLE}>
      <FlexWidget style={{ ...ROW_STYLE, width: 'match_parent', flexGap: spacing.sm }}>
        <ScoreRing content={content} palette={palette} diameter={54} />
        <FlexWidget style={REMAINING_WIDTH_STYLE}>
          <Label text={content.vehicleName} color={palette.text} size={13} isBold lineCount={2} />
          <Label text={content.caption} color={palette.textSubtle} size={11} lineCount={2} />
        </FlexWidget>
      </FlexWidget>
      {worstItem && (
        <FlexWidget>
          <Label text={worstItem.name} color={palette.text} size={16} isBold />
          <StatusLabel content={worstItem} palette={palette} />
          <Label text={worstItem.detail} color={palette.textSubtle} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function WideLayout({ content, palette }: LayoutProps<HealthContent>): ReactElement {
  return (
    <FlexWidget style={{ ...FILL_STYLE, ...ROW_STYLE, flexGap: spacing.lg }}>
      <FlexWidget style={{ width: 96, alignItems: 'center', flexGap: spacing.xs }}>
        <Label text={content.vehicleName} color={palette.text} size={14} isBold />
        <ScoreRing content={content} palette={palette} diameter={66} />
        <Label text={content.caption} color={palette.textSubtle} />
      </FlexWidget>
      <FlexWidget style={{ ...REMAINING_WIDTH_STYLE, flexGap: spacing.xs }}>
        {content.items.map((item, index) => (
          <FlexWidget
            key={index}
            style={{ ...ROW_STYLE, width: 'match_parent', flexGap: spacing.sm }}
          >
            <FlexWidget style={REMAINING_WIDTH_STYLE}>
              <Label text={item.name} color={palette.text} size={14} isBold />
              <Label text={item.detail} color={palette.textSubtle} />
            </FlexWidget>
            <StatusLabel content={item} palette={palette} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

/** The library calls these components as plain functions, so they can use no hook or fragment. */
export function renderAndroidWidget(
  content: WidgetContent,
  width: number,
): Record<'light' | 'dark', ReactElement> {
  const HealthLayout = width < MIN_WIDE_LAYOUT_WIDTH ? CompactLayout : WideLayout;
  const renderScheme = (palette: WidgetPalette) => (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        ...FILL_STYLE,
        padding: spacing.md,
        borderRadius: radius.sheet,
        backgroundColor: palette.surface,
      }}
    >
      {content.kind === 'message' ? (
        <MessageLayout content={content} palette={palette} />
      ) : (
        <HealthLayout content={content} palette={palette} />
      )}
    </FlexWidget>
  );
  return { light: renderScheme(WIDGET_PALETTES.light), dark: renderScheme(WIDGET_PALETTES.dark) };
}

const FILL_STYLE = { width: 'match_parent', height: 'match_parent' } as const;
const ROW_STYLE = { flexDirection: 'row', alignItems: 'center' } as const;
const REMAINING_WIDTH_STYLE = { width: 0, flex: 1 } as const;
const COLUMN_STYLE = { ...FILL_STYLE, justifyContent: 'space-between' } as const;
