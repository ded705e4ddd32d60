import { writeFile } from 'node:fs/promises';
import { createContentJsonSchema, JSON_SCHEMA_URL } from './json-schema';

await writeFile(JSON_SCHEMA_URL, `${JSON.stringify(createContentJsonSchema(), null, 2)}\n`);
