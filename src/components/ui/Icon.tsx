import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** Hidden from screen readers: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'subtle', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColors(colors, tone).foreground}
    />
  );
}
