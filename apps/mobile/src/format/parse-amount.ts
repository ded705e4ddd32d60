/** "1,200" and "1,200.5". A leading zero, as in "0,250", marks a decimal comma instead. */
const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
/** "12", "1.5", ".5", and "1,5" from a keypad with a decimal comma. */
const DECIMAL_NUMBER_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Parses a number as people type it. Returns null for any other text. */
export function parseAmount(text: string): number | null {
  const trimmedText = text.trim();
  if (GROUPED_NUMBER_PATTERN.test(trimmedText)) return Number(trimmedText.replaceAll(',', ''));
  if (DECIMAL_NUMBER_PATTERN.test(trimmedText)) return Number(trimmedText.replace(',', '.'));
  return null;
}
