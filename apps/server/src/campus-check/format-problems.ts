import type { Problems } from '../content/validation/problems';

/** Formats every error, then the warnings by kind with at most `warningLimit` of each, then the totals. */
export function formatProblems({ errors, warnings }: Problems, warningLimit: number): string {
  const warningSections = [...new Set(warnings.map(({ kind }) => kind))].map((kind) => {
    const messages = warnings.filter((warning) => warning.kind === kind).map(({ message }) => message);
    return formatSection(`Warning: ${kind}`, messages, warningLimit);
  });
  const errorSections = errors.length > 0 ? [formatSection('Errors', errors, Infinity)] : [];
  const totals = `${formatCount(errors.length, 'error')}, ${formatCount(warnings.length, 'warning')}`;
  return [...errorSections, ...warningSections, totals].join('\n\n');
}

function formatSection(heading: string, messages: string[], limit: number): string {
  const omission = messages.length > limit ? [`… and ${messages.length - limit} more; --all lists them`] : [];
  return [`${heading} (${messages.length})`, ...messages.slice(0, limit), ...omission].join('\n  ');
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
