import { readFile, stat } from 'node:fs/promises';

const BYTES_PER_MB = 1024 * 1024;

const CAUSES_BY_ERROR_CODE: Record<string, string> = {
  ENOENT: 'the file does not exist',
  EACCES: 'permission to read the file is denied',
};

/** Reads a file of the campus directory. An error's message omits `path`, because /health makes it public. */
export async function readCampusFile(path: string, maxSizeMb: number): Promise<Uint8Array> {
  const stats = await stat(path).catch(throwWithoutPath);
  if (!stats.isFile()) throw new Error('the path is not a regular file');
  if (stats.size === 0) throw new Error('the file is empty');
  if (stats.size > maxSizeMb * BYTES_PER_MB) {
    throw new Error(`the file has ${Math.ceil(stats.size / BYTES_PER_MB)} MB and the limit is ${maxSizeMb} MB`);
  }
  return readFile(path).catch(throwWithoutPath);
}

function throwWithoutPath({ code = 'unknown error' }: NodeJS.ErrnoException): never {
  throw new Error(CAUSES_BY_ERROR_CODE[code] ?? `the file cannot be read: ${code}`);
}
