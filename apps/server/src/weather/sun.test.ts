import { expect, test } from 'vitest';
import { buildContent } from '../../../../test/builders/content';
import { getSunTimes, isSunUp } from './sun';

const { campus } = buildContent();
const ARCTIC_CAMPUS = { ...campus, timeZone: 'America/Anchorage', lat: 71.3, lon: -156.8 };

test('gives the sunrise and sunset of the campus date, when the sunset falls on the next UTC date', () => {
  const { sunriseAt, sunsetAt } = getSunTimes('2027-06-21', campus);

  expect([sunriseAt?.slice(0, 13), sunsetAt?.slice(0, 13)]).toEqual(['2027-06-21T09', '2027-06-22T00']);
});

test('counts a summer evening after midnight UTC as daylight', () => {
  expect(isSunUp(Date.parse('2027-06-21T20:15-04:00'), campus)).toBe(true);
});

test('has no sunrise or sunset during polar night', () => {
  expect(getSunTimes('2026-12-21', ARCTIC_CAMPUS)).toEqual({ sunriseAt: null, sunsetAt: null });
});

test('counts midnight during polar day as daylight', () => {
  expect(isSunUp(Date.parse('2027-06-21T00:00-08:00'), ARCTIC_CAMPUS)).toBe(true);
});
