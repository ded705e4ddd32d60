const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const DECIMAL_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Rounds to a whole number: "1,263". */
export function formatInteger(value: number): string {
  // Hermes on iOS rounds halves to the even neighbor, so the value is rounded first.
  return INTEGER_FORMAT.format(Math.round(value));
}

/** Rounds to at most one decimal: "4.5", "30". */
export function formatDecimal(value: number): string {
  return DECIMAL_FORMAT.format(Math.round(value * 10) / 10);
}

/** Returns "1 serving" or "1.5 servings". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatDecimal(count)} ${count === 1 ? singular : plural}`;
}
