export type ColorScheme = 'light' | 'dark';

export interface Colors {
  background: string;
  surface: string;
  surfaceRaised: string;
  outline: string;
  /** The border of an input and the track of a switch that is off. */
  outlineStrong: string;
  text: string;
  textSubtle: string;
  /** A fill under `onPrimary` text. Accent text and icons use `primaryText`. */
  primary: string;
  onPrimary: string;
  primaryText: string;
  primaryTint: string;
  neutralTint: string;
  statusOk: string;
  statusOkTint: string;
  statusDueSoon: string;
  statusDueSoonTint: string;
  statusOverdue: string;
  statusOverdueTint: string;
  /** A fill under `onPrimary` text, for a destructive button. */
  danger: string;
  scrim: string;
  shadow: string;
  /** Categorical chart colors. None resembles a status color. */
  series: readonly [string, string, string, string, string];
}

export const colorsByScheme: Record<ColorScheme, Colors> = {
  dark: {
    background: '#0a0b14',
    surface: '#111320',
    surfaceRaised: '#1a1d2e',
    outline: '#23263f',
    outlineStrong: '#3a3f63',
    text: '#e2e8f0',
    textSubtle: '#94a3b8',
    primary: '#5b5ee9',
    onPrimary: '#ffffff',
    primaryText: '#818cf8',
    primaryTint: '#6366f126',
    neutralTint: '#94a3b81f',
    statusOk: '#10b981',
    statusOkTint: '#10b9811f',
    statusDueSoon: '#fbbf24',
    statusDueSoonTint: '#fbbf241f',
    statusOverdue: '#f87171',
    statusOverdueTint: '#f871711f',
    danger: '#c62828',
    scrim: '#000000a6',
    shadow: '#00000080',
    series: ['#6366f1', '#0ea5e9', '#a855f7', '#f472b6', '#94a3b8'],
  },
  light: {
    background: '#f8f8fd',
    surface: '#ffffff',
    surfaceRaised: '#f0f0f8',
    outline: '#e5e7eb',
    outlineStrong: '#c3c7d4',
    text: '#1a1b2e',
    textSubtle: '#4b5563',
    primary: '#5b5ee9',
    onPrimary: '#ffffff',
    primaryText: '#4f46e5',
    primaryTint: '#6366f11f',
    neutralTint: '#4b55631a',
    statusOk: '#047857',
    statusOkTint: '#10b9811a',
    statusDueSoon: '#8f6200',
    statusDueSoonTint: '#fbbf2426',
    statusOverdue: '#b91c1c',
    statusOverdueTint: '#b91c1c1a',
    danger: '#b91c1c',
    scrim: '#1a1b2e73',
    shadow: '#1a1b2e38',
    series: ['#5b5ee9', '#0284c7', '#9333ea', '#db2777', '#64748b'],
  },
};
