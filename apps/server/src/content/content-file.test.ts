import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { buildContent, buildMenu, buildMenuItem } from '../../../../test/builders/content';
import { loadContentFile } from './content-file';

const directory = await mkdtemp(join(tmpdir(), 'content-file-'));
const path = join(directory, 'content.json');
const content = buildContent({
  menuItems: [buildMenuItem({ name: 'Jalapeño Wrap', allergens: ['milk'], dietTags: ['halal'] })],
  menus: [buildMenu()],
});
const cleanFile = JSON.stringify(content, null, 2);

afterAll(() => rm(directory, { recursive: true }));

async function loadBytes(bytes: string | Uint8Array) {
  await writeFile(path, bytes);
  return loadContentFile(directory);
}

test.each([
  ['a byte order mark', `\uFEFF${cleanFile}`],
  ['CRLF line ends', cleanFile.replaceAll('\n', '\r\n')],
  ['spaces around every string', JSON.stringify(content, (_key, value) => (value.trim ? ` ${value} ` : value))],
  ['7:00 for 07:00', cleanFile.replaceAll('"07:00"', '"7:00"')],
  ['a $schema key', JSON.stringify({ $schema: './content.schema.json', ...content })],
])('a file with %s gives the same result as a clean one', async (_description, file) => {
  expect(await loadBytes(file)).toEqual({ content, errors: [], warnings: [] });
});

test.each([
  ['an empty file', '', 'the file is empty'],
  ['a UTF-16 file', Buffer.from(`\uFEFF${cleanFile}`, 'utf16le'), 'the file is not valid UTF-8'],
  ['a Latin-1 file', Buffer.from(cleanFile, 'latin1'), 'the file is not valid UTF-8'],
  ['an HTML page', '<!doctype html>', 'is not valid JSON'],
  ['an array', '[]', 'must be an object; received an array'],
])('names the cause for %s', async (_description, file, expectedCause) => {
  expect((await loadBytes(file)).errors).toEqual([expect.stringContaining(expectedCause)]);
});

test('refuses a file over 32 MB by its size, without reading it', async () => {
  await writeFile(path, cleanFile);
  await truncate(path, 4096 * 1024 * 1024);

  expect((await loadContentFile(directory)).errors).toEqual([
    'content.json: the file has 4096 MB and the limit is 32 MB',
  ]);
});

test('a file with any one byte changed gives either content or errors', async () => {
  const cleanBytes = Buffer.from(cleanFile);

  await fc.assert(
    fc.asyncProperty(fc.nat(cleanBytes.length - 1), fc.nat(255), async (index, byte) => {
      const report = await loadBytes(cleanBytes.with(index, byte));

      expect(report.content === null).toBe(report.errors.length > 0);
    }),
  );
});
