import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { buildEntry } from '../../../../../test/builders/diary';
import { formatCsv } from './csv-export';
import type { DiaryEntry } from './entry';

function exportRow(overrides: Partial<DiaryEntry>): Record<string, string> | undefined {
  return Papa.parse<Record<string, string>>(formatCsv([buildEntry(overrides)]), { header: true }).data[0];
}

test('writes a byte order mark, the headings and one row an entry', () => {
  expect(formatCsv([buildEntry({ servings: 1.5 })]).split('\r\n')).toEqual([
    '\uFEFFDate,Meal,Food,Dining hall,Serving size,Servings,Calories (kcal),Protein (g),Carbohydrate (g),Sugar (g),Fat (g),Saturated fat (g),Sodium (mg)',
    '2026-12-02,Lunch,Chicken Wrap,The Commons,1 wrap,1.5,675,45,63,6,27,7.5,1350',
  ]);
});

test.each(['Mac, "large"', 'Two\nlines', 'Jalapeño 🌶'])('keeps the name %j in one cell', (name) => {
  expect(exportRow({ name })).toMatchObject({ Food: name, 'Dining hall': 'The Commons' });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('writes the name %j as text, not as a formula', (name) => {
  expect(exportRow({ name })?.Food).toBe(`'${name}`);
});

test('keeps a missing amount apart from 0', () => {
  expect(exportRow({ fatG: null, sugarG: 0 })).toMatchObject({ 'Fat (g)': '', 'Sugar (g)': '0' });
});

test('writes amounts without floating-point error', () => {
  expect(exportRow({ fatG: 0.1, servings: 3 })?.['Fat (g)']).toBe('0.3');
});
