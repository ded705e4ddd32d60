import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DateTime } from 'luxon';
import { validateContent, type ContentReport } from './validation/validate-content';

export const CONTENT_FILE_NAME = 'content.json';

const MAX_FILE_SIZE_MB = 32;
const BYTES_PER_MB = 1024 * 1024;

const CAUSES_BY_ERROR_CODE: Record<string, string> = {
  ENOENT: 'the file does not exist',
  EACCES: 'permission to read the file is denied',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'the file is not valid UTF-8; save it with that encoding',
};

/** Reads and validates a campus's content file. Whatever is wrong with the file is in the report, never thrown. */
export async function loadContentFile(campusDirectory: string): Promise<ContentReport> {
  let json: unknown;
  try {
    json = await readJson(join(campusDirectory, CONTENT_FILE_NAME));
  } catch (error) {
    return { content: null, errors: [`${CONTENT_FILE_NAME}: ${describeCause(error as Error)}`], warnings: [] };
  }
  return validateContent(json, DateTime.now().toISODate());
}

async function readJson(path: string): Promise<unknown> {
  const stats = await stat(path);
  if (!stats.isFile()) throw new Error('the path is not a regular file');
  if (stats.size === 0) throw new Error('the file is empty');
  if (stats.size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new Error(`the file has ${Math.ceil(stats.size / BYTES_PER_MB)} MB and the limit is ${MAX_FILE_SIZE_MB} MB`);
  }
  return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
}

/** A system error is described by its code alone: its message has the absolute path, and /health is public. */
function describeCause(error: NodeJS.ErrnoException): string {
  if (error instanceof SyntaxError) {
    return `the file is truncated or is not valid JSON: ${error.message.replace(/\s+/g, ' ')}`;
  }
  if (error.code) return CAUSES_BY_ERROR_CODE[error.code] ?? `the file cannot be read: ${error.code}`;
  return error.message;
}
