import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { HealthScore } from '@/domain/vehicleHealth';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { getToneColors, spacing } from '@/theme';

import { STATUS_TONES } from './healthAppearance';
import { AnimatedScoreArc, StaticScoreArc } from './ScoreArc';

const MAX_CAPTION_WIDTH = 120;

const RING_SIZES = {
  compact: { diameter: 40, strokeWidth: 3.5, textVariant: 'caption' },
  small: { diameter: 52, strokeWidth: 5, textVariant: 'bodyStrong' },
  medium: { diameter: 64, strokeWidth: 6, textVariant: 'title' },
  large: { diameter: 96, strokeWidth: 9, textVariant: 'display' },
} as const;

interface ScoreRingProps {
  health: HealthScore;
  size?: keyof typeof RING_SIZES;
  /** Set only where nearby text says "Not enough data" or how many items are known. */
  isCaptionHidden?: boolean;
}

export function ScoreRing({
  health,
  size = 'small',
  isCaptionHidden = false,
}: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  const phrases = useHealthPhrases();
  const { score, scoreTone } = health;
  const { diameter, strokeWidth, textVariant } = RING_SIZES[size];
  const center = diameter / 2;
  const circleProps = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth };
  const ScoreArc = size === 'compact' ? StaticScoreArc : AnimatedScoreArc;
  const { foreground, tint } = getToneColors(colors, STATUS_TONES[scoreTone]);
  const caption = phrases.getScoreCaption(health);

  return (
    <View accessible role="img" aria-label={phrases.describeScore(health)} style={styles.container}>
      <View style={[styles.ring, { width: diameter, height: diameter }]}>
        <View style={styles.arcs}>
          <Svg width={diameter} height={diameter}>
            <Circle {...circleProps} fill="none" stroke={tint} />
            {score !== null && (
              <ScoreArc {...circleProps} stroke={foreground} fraction={score / 100} />
            )}
          </Svg>
        </View>
        {score === null ? (
          <Icon name="help" size={diameter * 0.4} />
        ) : (
          <Text variant={textVariant} weight="bold" maxFontSizeMultiplier={1}>
            {score}
          </Text>
        )}
      </View>
      {caption !== null && !isCaptionHidden && (
        <Text variant="caption" tone="subtle" align="center" style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  ring: { alignItems: 'center', justifyContent: 'center' },
  // SVG arcs start at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { maxWidth: MAX_CAPTION_WIDTH },
});
