import { expect, test } from 'vitest';
import { buildEntry, buildGoal } from '../../../../../../test/builders/diary';
import type { DiaryEntry } from '../../../data/diary/entry';
import { computeTrend } from './trend';

const DATES = ['2026-11-29', '2026-11-30', '2026-12-01', '2026-12-02'];

function computeEntryTrend(...entries: Partial<DiaryEntry>[]) {
  return computeTrend(DATES, { entries: entries.map(buildEntry), goals: [] });
}

test('leaves days without entries out of the average', () => {
  const trend = computeEntryTrend({ date: '2026-11-29', calories: 1000 }, { date: '2026-12-01', calories: 2000 });

  expect(trend.getAverage('calories')).toEqual({ amount: 1500, isLowerBound: false });
});

test('leaves today out of the average', () => {
  const trend = computeEntryTrend({ date: '2026-12-01', calories: 2000 }, { date: '2026-12-02', calories: 300 });

  expect(trend.getAverage('calories')?.amount).toBe(2000);
});

test('leaves days before the period out of the average', () => {
  const trend = computeEntryTrend({ date: '2026-11-28', calories: 100 }, { date: '2026-11-29', calories: 2000 });

  expect(trend.getAverage('calories')?.amount).toBe(2000);
});

test('counts a logged day of 0 kcal in the average', () => {
  const trend = computeEntryTrend({ date: '2026-11-30', calories: 0 }, { date: '2026-12-01', calories: 2000 });

  expect(trend.getAverage('calories')?.amount).toBe(1000);
});

test('marks an average with a missing value as a lower bound', () => {
  const trend = computeEntryTrend({ date: '2026-11-30', fatG: null }, { date: '2026-12-01', fatG: 30 });

  expect(trend.getAverage('fatG')).toEqual({ amount: 15, isLowerBound: true });
});

test('has no average for a nutrient that no entry lists', () => {
  expect(computeEntryTrend({ date: '2026-12-01', fatG: null }).getAverage('fatG')).toBeNull();
});

test('keeps a day without entries apart from 0 kcal and from unknown calories', () => {
  const trend = computeEntryTrend({ date: '2026-11-30', calories: 0 }, { date: '2026-12-01', calories: null });

  expect(trend.days.map((day) => day.total)).toEqual([
    null,
    { amount: 0, isLowerBound: false },
    { amount: 0, isLowerBound: true },
    null,
  ]);
});

test('gives each day the goal that applied on it', () => {
  const goals = [
    buildGoal({ startDate: '2026-11-30', calories: 2400 }),
    buildGoal({ startDate: '2026-12-02', calories: 1800 }),
  ];

  const trend = computeTrend(DATES, { entries: [], goals });

  expect(trend.days.map((day) => day.calorieGoal)).toEqual([2000, 2400, 2400, 1800]);
});
