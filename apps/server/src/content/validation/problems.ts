const MAX_VALUE_LENGTH = 60;

/** Each message starts with the path of its value: `menuItems[412].hallId: no hall has id "d3"`. */
export interface Problems {
  errors: string[];
  warnings: Warning[];
}

export interface Warning {
  /** The heading under which the report counts this warning. */
  kind: string;
  message: string;
}

/** Formats a value from the content file for a message, on one short line. */
export function formatValue(value: unknown): string {
  if (Array.isArray(value)) return 'an array';
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value !== 'string') return String(value);
  return JSON.stringify(value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value);
}
