import { join } from 'node:path';
import { DateTime } from 'luxon';
import { readCampusFile } from '../campus-file';
import { validateContent, type ContentReport } from './validation/validate-content';

export const CONTENT_FILE_NAME = 'content.json';

const MAX_FILE_SIZE_MB = 32;

/** Reads and validates a campus's content file. Whatever is wrong with the file is in the report, never thrown. */
export async function loadContentFile(campusDirectory: string): Promise<ContentReport> {
  let json: unknown;
  try {
    const bytes = await readCampusFile(join(campusDirectory, CONTENT_FILE_NAME), MAX_FILE_SIZE_MB);
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return { content: null, errors: [`${CONTENT_FILE_NAME}: ${describeCause(error as Error)}`], warnings: [] };
  }
  return validateContent(json, DateTime.now().toISODate());
}

function describeCause(error: NodeJS.ErrnoException): string {
  if (error instanceof SyntaxError) {
    return `the file is truncated or is not valid JSON: ${error.message.replace(/\s+/g, ' ')}`;
  }
  const isNotUtf8 = error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA';
  return isNotUtf8 ? 'the file is not valid UTF-8; save it with that encoding' : error.message;
}
