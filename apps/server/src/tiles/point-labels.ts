import { createBoxAround, type Point } from '../map/plane-geometry';
import type { Label, MeasureText } from './label';
import { TEXT_STYLES, type TextStyleName } from './map-style';

const MAX_LINE_WIDTH = 104;
const MAX_LINE_COUNT = 4;

/** Splits `name` into the fewest lines that fit `MAX_LINE_WIDTH`, with widths as even as its words allow. */
export function wrapName(name: string, style: TextStyleName, measureText: MeasureText): string[] {
  // A dash or an ampersand stays with the word before it, so that no line starts with one.
  const words = name
    .trim()
    .replace(/\s+/g, ' ')
    .split(/ (?![-–—&] )/);
  const totalWidth = measureText(words.join(' '), style);
  const lineCount = Math.min(MAX_LINE_COUNT, Math.ceil(totalWidth / MAX_LINE_WIDTH));
  const lines = new Map<number, string[]>();
  words.forEach((word, index) => {
    const wordEnd = measureText(words.slice(0, index + 1).join(' '), style);
    const wordCenter = wordEnd - measureText(word, style) / 2;
    const lineIndex = Math.floor((wordCenter / totalWidth) * lineCount);
    lines.set(lineIndex, [...(lines.get(lineIndex) ?? []), word]);
  });
  return [...lines.values()].map((lineWords) => lineWords.join(' '));
}

/** Stacks `lines` around `center`. */
export function createPointLabel(
  lines: string[],
  style: TextStyleName,
  center: Point,
  measureText: MeasureText,
): Label {
  const { lineHeight } = TEXT_STYLES[style];
  const runs = lines.map((text, index) => {
    const position = { x: center.x, y: center.y + (index - (lines.length - 1) / 2) * lineHeight };
    return { ...position, text, angleRadians: 0, box: createBoxAround(position, measureText(text, style), lineHeight) };
  });
  return { name: lines.join(' '), style, center, runs };
}
