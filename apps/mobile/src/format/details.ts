type OptionalText = string | null | undefined | false;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into the one sentence that a screen reader says for a row. */
export function joinSpokenParts(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
