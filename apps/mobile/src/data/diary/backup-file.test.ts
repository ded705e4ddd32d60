import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { buildBackup, buildEntry, buildGoal } from '../../../../../test/builders/diary';
import { formatBackup, parseBackup, readBackupFile } from './backup-file';

const DATA = buildBackup({
  entries: [buildEntry({ name: 'Jalapeño 🌶' }), buildEntry({ id: 'entry-2' })],
  goals: [buildGoal()],
});
const BACKUP_TEXT = formatBackup(DATA);

function editBackup(changes: object): string {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes });
}

describe('a valid backup', () => {
  test('is written as ASCII', () => {
    expect(BACKUP_TEXT).toMatch(/^[ -~]+$/);
  });

  test('is read after an editor adds a byte order mark, indentation and CRLF', () => {
    const text = `\uFEFF${JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2).replaceAll('\n', '\r\n')}\r\n`;

    expect(parseBackup(text)).toEqual({ kind: 'valid', data: DATA });
  });
});

describe('a refused file', () => {
  test.each([
    ['empty', ' \n'],
    ['incomplete', BACKUP_TEXT.slice(0, -20)],
    ['foreign', 'Date,Meal,Food'],
    ['foreign', '{"version":1,"entries":[],"goals":[]}'],
    ['foreign', 'null'],
    ['newer-version', editBackup({ version: 2 })],
    ['invalid-content', editBackup({ version: '1' })],
    ['invalid-content', editBackup({ entries: undefined })],
    ['invalid-content', editBackup({ dietFilter: { requiredDietTags: [], excludedAllergens: ['nuts'] } })],
  ])('is reported as %s (case %#)', (kind, text) => {
    expect(parseBackup(text)).toEqual({ kind });
  });

  test.each([{ date: '2026-02-30' }, { meal: 'brunch' }, { servings: 0.7 }, { calories: -1 }, { id: 'entry-1' }])(
    'names the position of an entry with %j',
    (change) => {
      const text = editBackup({ entries: [buildEntry(), { ...buildEntry({ id: 'entry-2' }), ...change }] });

      expect(parseBackup(text)).toEqual({ kind: 'invalid-record', list: 'entries', index: 1 });
    },
  );

  test('names the position of an invalid goal', () => {
    const text = editBackup({ goals: [buildGoal({ calories: 0 })] });

    expect(parseBackup(text)).toEqual({ kind: 'invalid-record', list: 'goals', index: 0 });
  });

  test('names the position of an invalid favorite', () => {
    const text = editBackup({ favorites: [{ kind: 'recipe', targetId: 'wrap' }] });

    expect(parseBackup(text)).toEqual({ kind: 'invalid-record', list: 'favorites', index: 0 });
  });

  test('is not read when it is over 20 MB', async () => {
    const readText = vi.fn();

    expect(await readBackupFile({ sizeBytes: 20 * 1024 * 1024 + 1, readText })).toEqual({ kind: 'too-large' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('is reported as unreadable when reading fails', async () => {
    const readText = () => Promise.reject(new Error('invalid UTF-8'));

    expect(await readBackupFile({ sizeBytes: 100, readText })).toEqual({ kind: 'unreadable' });
  });
});

describe('properties', () => {
  const anyIndex = fc.nat(BACKUP_TEXT.length - 1);

  test('no truncated backup is valid', () => {
    fc.assert(fc.property(anyIndex, (length) => parseBackup(BACKUP_TEXT.slice(0, length)).kind !== 'valid'));
  });

  test('any other text or JSON is empty or foreign', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
        expect(['empty', 'foreign']).toContain(parseBackup(text).kind);
      }),
    );
  });

  test('any value in any field of an entry gives that value or a reported entry', () => {
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(buildEntry())), fc.jsonValue(), (key, value) => {
        const text = editBackup({ entries: [{ ...buildEntry(), [key]: value }], goals: [] });

        expect([
          { kind: 'valid', data: buildBackup({ entries: JSON.parse(text).entries }) },
          { kind: 'invalid-record', list: 'entries', index: 0 },
        ]).toContainEqual(parseBackup(text));
      }),
      { numRuns: 300 },
    );
  });
});
