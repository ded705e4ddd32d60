/** The background class and the text color of each status. */
export const TONES = {
  neutral: { className: 'bg-fill', color: 'textSecondary' },
  accent: { className: 'bg-accent', color: 'onAccent' },
  success: { className: 'bg-successSurface', color: 'success' },
  warning: { className: 'bg-warningSurface', color: 'warning' },
  danger: { className: 'bg-dangerSurface', color: 'danger' },
} as const;

export type Tone = keyof typeof TONES;
