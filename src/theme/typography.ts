import type { TextStyle } from 'react-native';

/** One family per weight: Android does not select a bundled font by `fontWeight`. */
export const fontFamilies = {
  regular: 'NotoSans_400Regular',
  medium: 'NotoSans_500Medium',
  semibold: 'NotoSans_600SemiBold',
  bold: 'NotoSans_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight): TextStyle {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight], fontVariant: ['tabular-nums'] };
}

export const textStyles = {
  display: { ...createTextStyle(36, 44, 'bold'), letterSpacing: -0.5 },
  headline: createTextStyle(26, 34, 'bold'),
  title: createTextStyle(22, 30, 'bold'),
  heading: createTextStyle(18, 24, 'semibold'),
  bodyStrong: createTextStyle(16, 22, 'semibold'),
  body: createTextStyle(16, 22, 'regular'),
  label: createTextStyle(14, 20, 'medium'),
  secondary: createTextStyle(14, 20, 'regular'),
  caption: createTextStyle(12, 16, 'regular'),
  overline: {
    ...createTextStyle(12, 16, 'semibold'),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
