import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

/** The stroke of assets/source/mark.svg: a dial above the lines of a ledger. */
const MARK_PATH =
  'M14 32a18 18 0 0 1 36 0M32 31l6-8M30.5 31a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0M14 41.5h36M14 50h21';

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
          strokeWidth={4.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
