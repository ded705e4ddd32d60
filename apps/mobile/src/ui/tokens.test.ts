import { describe, expect, test } from 'vitest';
import { getContrastRatio } from '../../../../test/support/contrast';
import { COLORS, type ColorName } from './tokens';

const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: ['background', 'surface', 'raisedSurface', 'fill', 'accentSurface', 'dangerSurface'],
  textSecondary: ['background', 'surface', 'fill', 'accentSurface', 'dangerSurface'],
  background: ['text'],
  accent: ['background', 'surface', 'fill', 'accentSurface'],
  onAccent: ['accent', 'danger'],
  onBrand: ['brand'],
  success: ['background', 'surface', 'successSurface'],
  warning: ['background', 'surface', 'warningSurface'],
  danger: ['background', 'surface', 'dangerSurface'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text as ColorName, background]),
);

describe.each(['light', 'dark'] as const)('%s colors', (scheme) => {
  const colors = COLORS[scheme];

  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['protein', 'carbs', 'fat', 'amber'] as const)('a %s bar on a card has a contrast of 3', (name) => {
    expect(getContrastRatio(colors[name], colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
