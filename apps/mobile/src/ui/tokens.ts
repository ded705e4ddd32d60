const LIGHT_COLORS = {
  background: '#F6F4F1',
  surface: '#FFFFFF',
  /** A selected segment on `fill`. */
  raisedSurface: '#FFFFFF',
  fill: '#ECE9E4',
  border: '#E4E0DA',
  text: '#1C1917',
  textSecondary: '#68625B',
  accent: '#861F41',
  onAccent: '#FFFFFF',
  accentSurface: '#F7E8ED',
  /** A large accent area, which stays dark in both schemes. */
  brand: '#861F41',
  onBrand: '#FFFFFF',
  brandTrack: '#FFFFFF47',
  success: '#17703F',
  successSurface: '#E2F3E8',
  warning: '#955300',
  warningSurface: '#FDF0D9',
  /** Bars and rings above the calorie goal. */
  amber: '#C27A0E',
  danger: '#BE2A20',
  dangerSurface: '#FDE9E6',
  protein: '#1F7A8C',
  carbs: '#C27A0E',
  fat: '#7C5CC4',
  scrim: '#1C191766',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorSchemeName = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#121110',
  surface: '#1F1D1B',
  raisedSurface: '#4B4741',
  fill: '#2D2A27',
  border: '#34312D',
  text: '#F5F2EE',
  textSecondary: '#A9A29A',
  accent: '#F29BB5',
  onAccent: '#3A0A1A',
  accentSurface: '#3B1F29',
  brand: '#6B1A35',
  onBrand: '#FFFFFF',
  brandTrack: '#FFFFFF47',
  success: '#6FD49A',
  successSurface: '#173222',
  warning: '#F3BC62',
  warningSurface: '#3A2B10',
  amber: '#F3BC62',
  danger: '#FF9086',
  dangerSurface: '#3F1C19',
  protein: '#5CC3D6',
  carbs: '#EDB458',
  fat: '#B39DF0',
  scrim: '#000000A6',
};

export const COLORS: Record<ColorSchemeName, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE_SCALE = {
  hero: { size: 96, lineHeight: 104 },
  display: { size: 40, lineHeight: 44 },
  largeTitle: { size: 32, lineHeight: 38 },
  headline: { size: 26, lineHeight: 32 },
  title: { size: 20, lineHeight: 26 },
  body: { size: 16, lineHeight: 22 },
  secondary: { size: 14, lineHeight: 19 },
  caption: { size: 12, lineHeight: 16 },
};

export const RADII = { card: 20, button: 16, field: 14, sheet: 26 };

export const SCREEN_MARGIN = 16;

/** The cap on the user's text size for headings that are already large and for labels in fixed shapes. */
export const LIMITED_FONT_SCALE = 1.3;

/** Only for what floats over the map or the content. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 16px rgba(0, 0, 0, 0.14)' };
