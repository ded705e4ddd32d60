import axe from 'axe-core';

function parseColor(text: string) {
  const color = new axe.commons.color.Color();
  color.parseString(text);
  return color;
}

/** Returns the WCAG contrast ratio of two CSS colors; `foreground` may be translucent. */
export function getContrastRatio(foreground: string, background: string): number {
  return axe.commons.color.getContrast(parseColor(background), parseColor(foreground));
}

/** Returns the opaque color of a translucent `overlay` on an opaque `background`. */
export function flattenColors(overlay: string, background: string): string {
  return axe.commons.color.flattenColors(parseColor(overlay), parseColor(background)).toHexString();
}
