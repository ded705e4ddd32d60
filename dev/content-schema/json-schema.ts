import { contentSchema } from '@campus-helper/core/content/schema';
import { z } from 'zod';

export const JSON_SCHEMA_URL = new URL('../../docs/content.schema.json', import.meta.url);

/** Describes the normalized file, so that an editor completes the enumerations and marks unknown keys. */
export function createContentJsonSchema(): object {
  const fileSchema = contentSchema.extend({ $schema: z.string().optional() }).meta({ title: 'Campus content file' });
  return z.toJSONSchema(fileSchema, { target: 'draft-7', io: 'output' });
}
