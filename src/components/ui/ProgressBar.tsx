import { clamp } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radius, type Tone } from '@/theme';

const ANIMATION_DURATION_MS = 400;

interface ProgressBarProps {
  /** A fraction, clamped to the range 0 to 1. */
  value: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  /** Without a label the bar is hidden from screen readers, for a row whose text has the value. */
  label?: string;
  /** False in a virtualized list, where a recycled bar would animate from another row's value. */
  isAnimated?: boolean;
}

export function ProgressBar({
  value,
  tone = 'primary',
  color,
  label,
  isAnimated = true,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = clamp(value, 0, 1) * 100;
  const backgroundColor = color ?? getToneColors(colors, tone).foreground;

  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { backgroundColor: colors.outline }]}
    >
      {isAnimated ? (
        <AnimatedFill percentage={percentage} backgroundColor={backgroundColor} />
      ) : (
        <View style={[styles.fill, { backgroundColor, width: `${percentage}%` }]} />
      )}
    </View>
  );
}

interface AnimatedFillProps {
  percentage: number;
  backgroundColor: string;
}

/** Reanimated skips the animation when the system's reduced motion setting is on. */
function AnimatedFill({ percentage, backgroundColor }: AnimatedFillProps): ReactElement {
  const animatedPercentage = useSharedValue(0);
  useEffect(() => {
    animatedPercentage.set(withTiming(percentage, { duration: ANIMATION_DURATION_MS }));
  }, [animatedPercentage, percentage]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));
  return <Animated.View style={[styles.fill, { backgroundColor }, widthStyle]} />;
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill },
  fill: { height: '100%', borderRadius: radius.pill },
});
