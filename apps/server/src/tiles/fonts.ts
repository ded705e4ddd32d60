import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import type { MeasureText } from './label';
import { TEXT_STYLES } from './map-style';

const FONT_MODULES_BY_FAMILY = {
  InterMedium: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  InterMediumItalic: '@expo-google-fonts/inter/500Medium_Italic/Inter_500Medium_Italic.ttf',
  InterSemiBold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

/** Registers the fonts of `TEXT_STYLES` for every canvas, and returns a function that measures text in them. */
export function loadFonts(): MeasureText {
  for (const [family, fontModule] of Object.entries(FONT_MODULES_BY_FAMILY)) {
    // A registered font stays in memory for the life of the process.
    if (GlobalFonts.has(family)) continue;
    GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(fontModule), family);
  }
  const context = createCanvas(1, 1).getContext('2d');
  // Every zoom measures the same names again.
  const widthsByKey = new Map<string, number>();
  return (text, style) => {
    const key = `${style} ${text}`;
    let width = widthsByKey.get(key);
    if (width === undefined) {
      context.font = TEXT_STYLES[style].font;
      width = context.measureText(text).width;
      widthsByKey.set(key, width);
    }
    return width;
  };
}
