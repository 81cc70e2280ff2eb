import type { Colors } from './colors';

/** The meaning of a text, icon or fill. `success`, `warning` and `danger` are the status colors. */
export type Tone = 'default' | 'subtle' | 'primary' | 'success' | 'warning' | 'danger';

export interface ToneColors {
  foreground: string;
  /** A translucent background on which `foreground` keeps a contrast of 4.5. */
  tint: string;
}

export function getToneColors(colors: Colors, tone: Tone): ToneColors {
  switch (tone) {
    case 'default':
      return { foreground: colors.text, tint: colors.neutralTint };
    case 'subtle':
      return { foreground: colors.textSubtle, tint: colors.neutralTint };
    case 'primary':
      return { foreground: colors.primaryText, tint: colors.primaryTint };
    case 'success':
      return { foreground: colors.statusOk, tint: colors.statusOkTint };
    case 'warning':
      return { foreground: colors.statusDueSoon, tint: colors.statusDueSoonTint };
    case 'danger':
      return { foreground: colors.statusOverdue, tint: colors.statusOverdueTint };
  }
}
