import { describe, expect, test } from 'vitest';
import { flattenColors, getContrastRatio } from '../../../../../test/support/contrast';
import { SKY_COLORS, SKY_TEXT_COLORS, SUN_COLOR } from './sky-colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

const skies = Object.entries(SKY_COLORS).flatMap(([name, colorsByScheme]) =>
  Object.entries(colorsByScheme).map(([scheme, colors]) => ({ name, scheme, ...colors })),
);

function getLowestContrast(foregrounds: string[], backgrounds: readonly string[]): number {
  return Math.min(...foregrounds.flatMap((color) => backgrounds.map((ground) => getContrastRatio(color, ground))));
}

// A blend of two colors is never lighter than the lighter one, so the ends of a gradient bound its contrast.
describe.each(skies)('the $name sky in the $scheme scheme', ({ gradient, panel }) => {
  const panelColors = gradient.map((color) => flattenColors(panel, color));

  test('keeps text on the gradient readable', () => {
    const { primary, secondary } = SKY_TEXT_COLORS;

    expect(getLowestContrast([primary, secondary], gradient)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('keeps text on a panel readable', () => {
    expect(getLowestContrast(Object.values(SKY_TEXT_COLORS), panelColors)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('keeps colored icons visible', () => {
    const iconColors = [SUN_COLOR, SKY_TEXT_COLORS.precipitation];

    expect(getLowestContrast(iconColors, [...gradient, ...panelColors])).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
  });
});
