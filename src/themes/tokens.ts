// Shared with the web panel, so this module must not import React Native.

export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';

const darkColors = {
  background: '#000000',
  surface: '#161616',
  surfaceRaised: '#272727',
  sheet: '#161616',
  /** Controls that stand on a map, a card or a segmented track. */
  control: '#272727',
  border: '#333333',
  track: '#4A4A4A',
  thumb: '#FFFFFF',
  textPrimary: '#FFFFFF',
  textSecondary: '#A5A5A5',
  accent: '#62C268',
  /** Labels and icons on the fill of any tone. */
  onAccent: '#000000',
  accentText: '#62C268',
  warning: '#FFB020',
  danger: '#FF6B6B',
  accentTint: '#1B2E1D',
  warningTint: '#33270F',
  dangerTint: '#2E1515',
  scrim: '#00000099',
  shadow: '#00000066',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

const lightColors: ThemeColors = {
  background: '#FFFFFF',
  surface: '#F5F6F5',
  surfaceRaised: '#ECEEEC',
  sheet: '#FFFFFF',
  control: '#FFFFFF',
  border: '#DDE0DD',
  track: '#C9CDC9',
  thumb: '#FFFFFF',
  textPrimary: '#111111',
  textSecondary: '#5F6360',
  accent: '#62C268',
  onAccent: '#000000',
  accentText: '#256B2C',
  warning: '#8F5A00',
  danger: '#C62828',
  accentTint: '#DFF2E0',
  warningTint: '#FFF1D6',
  dangerTint: '#FCE6E6',
  scrim: '#00000066',
  shadow: '#00000024',
};

const darkMapColors = {
  land: '#1A1F1C',
  water: '#153142',
  park: '#1A3021',
  roadMinor: '#2B322E',
  roadMajor: '#4A534D',
  label: '#A5A5A5',
};

export type MapColors = typeof darkMapColors;

const lightMapColors: MapColors = {
  land: '#ECEEE9',
  water: '#B9DAEA',
  park: '#CFE6C8',
  roadMinor: '#FFFFFF',
  roadMajor: '#FFFFFF',
  label: '#5F6360',
};

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export interface ToneColors {
  /** Text and icons, readable on `tint` and on every surface. */
  text: string;
  tint: string;
  /** A solid fill, under `onAccent`. */
  fill: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  mapColors: MapColors;
  tones: Record<Tone, ToneColors>;
}

// Fills are the dark scheme's bright colours in both schemes.
function createTones(colors: ThemeColors): Record<Tone, ToneColors> {
  return {
    neutral: {
      text: colors.textSecondary,
      tint: colors.surfaceRaised,
      fill: darkColors.textSecondary,
    },
    accent: {
      text: colors.accentText,
      tint: colors.accentTint,
      fill: darkColors.accent,
    },
    warning: {
      text: colors.warning,
      tint: colors.warningTint,
      fill: darkColors.warning,
    },
    danger: {
      text: colors.danger,
      tint: colors.dangerTint,
      fill: darkColors.danger,
    },
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: {
    scheme: 'dark',
    colors: darkColors,
    mapColors: darkMapColors,
    tones: createTones(darkColors),
  },
  light: {
    scheme: 'light',
    colors: lightColors,
    mapColors: lightMapColors,
    tones: createTones(lightColors),
  },
};

export const FONT_FAMILIES = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TYPE_SCALE = {
  display: { fontSize: 28, lineHeight: 34, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  heading: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  secondary: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADII = { input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 52,
  chip: 36,
  toggle: 88,
  /** How far the tracking toggle rises above the tab bar. */
  toggleOverhang: 38,
} as const;

export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;

/** `color` is `#RRGGBB`; `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
