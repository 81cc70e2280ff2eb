import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

/** The stroke of assets/source/mark.svg: odometer drums above a ledger's rule. */
const MARK_PATH =
  'M11 22a5 5 0 0 1 10 0v9a5 5 0 0 1-10 0zM27 22a5 5 0 0 1 10 0v9a5 5 0 0 1-10 0zM43 15v3a5 5 0 0 0 10 0v-3M43 38v-3a5 5 0 0 1 10 0v3M11 47h42';

export function Logo({ size = 28 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={colors.primary} />
        <Path
          d={MARK_PATH}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
