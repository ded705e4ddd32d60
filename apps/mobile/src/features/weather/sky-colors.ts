import type { ColorSchemeName } from '../../ui/tokens';
import type { SkyName } from './sky';

export interface SkyColors {
  /** From the top of the screen to its bottom. */
  gradient: readonly [string, string];
  /** The translucent background of a card. */
  panel: string;
}

function buildBrightSky(top: string, bottom: string): SkyColors {
  return { gradient: [top, bottom], panel: '#0612282E' };
}

function buildDarkSky(top: string, bottom: string): SkyColors {
  return { gradient: [top, bottom], panel: '#FFFFFF17' };
}

const CLEAR_NIGHT = buildDarkSky('#0B1430', '#26335F');
const CLOUDY_NIGHT = buildDarkSky('#12161F', '#2B3445');

export const SKY_COLORS: Record<SkyName, Record<ColorSchemeName, SkyColors>> = {
  'clear-day': { light: buildBrightSky('#1D5CAD', '#3471BA'), dark: buildDarkSky('#0B2547', '#174377') },
  'cloudy-day': { light: buildBrightSky('#475D78', '#5B718B'), dark: buildDarkSky('#1B2531', '#334255') },
  'rainy-day': { light: buildBrightSky('#2C4A63', '#456A85'), dark: buildDarkSky('#12222F', '#244156') },
  'snowy-day': { light: buildBrightSky('#4A6398', '#5A6FA3'), dark: buildDarkSky('#1C2542', '#36426B') },
  storm: { light: buildDarkSky('#292844', '#484668'), dark: buildDarkSky('#171628', '#34324F') },
  twilight: { light: buildBrightSky('#2C3B88', '#AE4C66'), dark: buildDarkSky('#181C44', '#63343F') },
  'clear-night': { light: CLEAR_NIGHT, dark: CLEAR_NIGHT },
  'cloudy-night': { light: CLOUDY_NIGHT, dark: CLOUDY_NIGHT },
};

export const SKY_TEXT_COLORS = {
  primary: '#FFFFFF',
  secondary: '#F0F5FC',
  /** Only on a panel. */
  precipitation: '#BFE9FF',
};

export const SUN_COLOR = '#FFD75E';
export const SKY_DIVIDER_COLOR = '#FFFFFF21';
export const TEMPERATURE_TRACK_COLOR = '#00000038';
