import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { fontFamilies, spacing } from '@/theme';

import { findNearestIndex, getValueY, thinLabels } from './geometry';
import type { ChartLayout } from './useChartLayout';

export interface ChartSelection {
  index: number;
  /** The selected figure in words, for screen readers. */
  description: string;
  onChange: (index: number) => void;
  /** Called when the selected figure is tapped again. */
  onActivate?: () => void;
}

interface ChartCanvasProps {
  label: string;
  layout: ChartLayout;
  selection: ChartSelection;
  /** The x coordinate of each selectable figure. */
  xPositions: number[];
  xLabels: { x: number; text: string }[];
  children: ReactNode;
}

const SELECTION_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The axes and the interaction of every chart. A tap or a horizontal drag selects the nearest
 * figure. To a screen reader the chart is one slider that steps through the figures.
 */
export function ChartCanvas(props: ChartCanvasProps): ReactElement {
  const { label, layout, selection, xPositions, xLabels, children } = props;
  const { width, height, fontSize, axis, plot, estimateTextWidth } = layout;
  const { colors } = useTheme();
  const lastIndex = xPositions.length - 1;

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.sm)
    .onStart(({ x }) => {
      const index = findNearestIndex(xPositions, x);
      if (index === selection.index) selection.onActivate?.();
      else selection.onChange(index);
    });
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.sm, spacing.sm])
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(({ x }) => selection.onChange(findNearestIndex(xPositions, x)));

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selection.onChange(clamp(selection.index + step, 0, lastIndex));
  }

  const labelWidth = Math.max(0, ...xLabels.map(({ text }) => estimateTextWidth(text)));
  const textProps = { fontSize, fontFamily: fontFamilies.regular, fill: colors.textSubtle };

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selection.index}
        aria-valuetext={selection.description}
        accessibilityActions={SELECTION_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={layout.onLayout}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height} style={styles.drawing}>
            {axis.ticks.map((tick) => {
              const y = getValueY(tick, axis, plot);
              return (
                <G key={tick}>
                  <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.outline} />
                  <SvgText {...textProps} x={0} y={y + fontSize / 3}>
                    {layout.formatTick(tick)}
                  </SvgText>
                </G>
              );
            })}
            {thinLabels(xLabels, labelWidth + spacing.sm).map(({ x, text }) => (
              <SvgText
                {...textProps}
                key={x}
                x={Math.min(x, width - estimateTextWidth(text) / 2)}
                y={height - spacing.xs}
                textAnchor="middle"
              >
                {text}
              </SvgText>
            ))}
            {children}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Out of the flow, so that the measured width does not depend on the previous drawing.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
