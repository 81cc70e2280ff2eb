import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { MARK_PATH } from '@/theme/mark';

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
