import type { ItemStatus } from '@/domain/itemHealth';
import { type Colors, colorsByScheme, type ColorScheme } from '@/theme/colors';

type HexColor = `#${string}`;

export type WidgetPalette = Record<
  'surface' | 'text' | 'textSubtle' | 'accent' | ItemStatus,
  HexColor
>;

function createPalette(colors: Colors): WidgetPalette {
  return {
    surface: colors.surface,
    text: colors.text,
    textSubtle: colors.textSubtle,
    accent: colors.primaryText,
    ok: colors.statusOk,
    due_soon: colors.statusDueSoon,
    overdue: colors.statusOverdue,
    unknown: colors.textSubtle,
  } as WidgetPalette;
}

export const WIDGET_PALETTES: Record<ColorScheme, WidgetPalette> = {
  light: createPalette(colorsByScheme.light),
  dark: createPalette(colorsByScheme.dark),
};
