import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import {
  fontFamilies,
  getToneColors,
  textStyles,
  type FontWeight,
  type TextVariant,
  type Tone,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

/** Type that is already large scales less, so that a lead figure still fits on one line. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  headline: 1.5,
  title: 1.6,
  heading: 1.8,
};

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[
        textStyles[variant],
        { color: getToneColors(colors, tone).foreground },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}
