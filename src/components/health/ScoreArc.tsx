import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, type CircleProps } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const ANIMATION_DURATION_MS = 600;

interface ScoreArcProps extends CircleProps {
  r: number;
  /** The part of the circle that is drawn, from 0 to 1. */
  fraction: number;
}

function getDashProps(circumference: number): CircleProps {
  return { fill: 'none', strokeLinecap: 'round', strokeDasharray: [circumference, circumference] };
}

/** For a virtualized list, where a recycled row would animate from another vehicle's score. */
export function StaticScoreArc({ fraction, ...circleProps }: ScoreArcProps): ReactElement {
  const circumference = 2 * Math.PI * circleProps.r;
  return (
    <Circle
      {...circleProps}
      {...getDashProps(circumference)}
      strokeDashoffset={circumference * (1 - fraction)}
    />
  );
}

export function AnimatedScoreArc({ fraction, ...circleProps }: ScoreArcProps): ReactElement {
  const circumference = 2 * Math.PI * circleProps.r;
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: ANIMATION_DURATION_MS }));
  }, [animatedFraction, fraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  return (
    <AnimatedCircle
      {...circleProps}
      {...getDashProps(circumference)}
      animatedProps={animatedProps}
    />
  );
}
