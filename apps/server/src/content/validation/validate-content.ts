import { contentSchema, type Content } from '@campus-helper/core/content/schema';
import { checkShape } from './check-shape';
import { findHoursWarnings } from './hours-warnings';
import { findNutritionWarnings } from './nutrition-warnings';
import type { Problems } from './problems';
import { findReferenceErrors } from './reference-errors';
import { findValueErrors } from './value-errors';

export interface ContentReport extends Problems {
  /** The normalized content, or null when there are errors. */
  content: Content | null;
}

/** Lists all the problems of a parsed content file. `today` decides which hours are about to expire. */
export function validateContent(json: unknown, today: string): ContentReport {
  const { partialContent, ...shape } = checkShape(json);
  const errors = [...shape.errors, ...findReferenceErrors(partialContent), ...findValueErrors(partialContent)];
  const warnings = [
    ...shape.warnings,
    ...findNutritionWarnings(partialContent),
    ...findHoursWarnings(partialContent, today),
  ];
  return { content: errors.length === 0 ? contentSchema.parse(json) : null, errors, warnings };
}
