import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createContentJsonSchema, JSON_SCHEMA_URL } from './json-schema';

test('docs/content.schema.json is current; "npm run generate:schema" rewrites it', async () => {
  expect(JSON.parse(await readFile(JSON_SCHEMA_URL, 'utf8'))).toEqual(createContentJsonSchema());
});
