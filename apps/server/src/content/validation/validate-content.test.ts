import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildBuilding,
  buildCalendarEvent,
  buildContact,
  buildContent,
  buildHall,
  buildHoursRule,
  buildMenu,
  buildMenuItem,
} from '../../../../../test/builders/content';
import { validateContent } from './validate-content';

const TODAY = '2026-12-02';
const { meta, campus } = buildContent();

/** `sections` is untyped, because the tests pass invalid values. */
function validateSections(sections: object) {
  return validateContent({ ...buildContent(), ...sections }, TODAY);
}

const withHall = (fields: object) => ({ halls: [{ ...buildHall(), ...fields }] });
const withRule = (fields: object) => ({ hoursRules: [{ ...buildHoursRule(), ...fields }] });
const withItem = (fields: object) => ({ menuItems: [{ ...buildMenuItem(), ...fields }] });
const withContact = (fields: object) => ({ contacts: [{ ...buildContact(), ...fields }] });

describe('errors', () => {
  test.each<[string, object]>([
    ['halls: is required', { halls: undefined }],
    ['halls[0].name: is required', withHall({ name: undefined })],
    ['halls[0].name: must not be empty; received " "', withHall({ name: ' ' })],
    ['halls[0].sortOrder: must be a whole number; received 1.5', withHall({ sortOrder: 1.5 })],
    ['halls[0].buildingId: no building has id "gym"', withHall({ buildingId: 'gym' })],
    ['halls[0].phone: must be a phone number such as +18145550111; received "TBA"', withHall({ phone: 'TBA' })],
    ['halls[0]: lat 41, lon -78.001 is outside campus.bounds', withHall({ lat: 41 })],
    ['halls[1].id: "commons" is also the id of halls[0]', { halls: [buildHall(), buildHall()] }],
    ['menuItems[0]: must be an object; received null', { menuItems: [null] }],
    ['menuItems[0].calories: must be a number; received "450"', withItem({ calories: '450' })],
    ['menuItems[0].fatG: must not be negative; received -1', withItem({ fatG: -1 })],
    ['menuItems[0].hallId: no hall has id "d3"', withItem({ hallId: 'd3' })],
    [
      'menuItems[0].dietTags[0]: must be one of vegetarian, vegan, halal, kosher; received "keto"',
      withItem({ dietTags: ['keto'] }),
    ],
    ['menus[0].itemIds[0]: no menu item has id "soup"', { menus: [buildMenu({ itemIds: ['soup'] })] }],
    [
      'menus[0].itemIds[0]: "wrap" belongs to hall "commons", not "cafe"',
      { halls: [buildHall(), buildHall({ id: 'cafe' })], menus: [buildMenu({ hallId: 'cafe' })] },
    ],
    [
      'menus[0].weekday: no date from 2026-12-03 to 2026-12-08 is a Wednesday (3)',
      { menus: [buildMenu({ validFrom: '2026-12-03', validTo: '2026-12-08' })] },
    ],
    ['hoursRules[0].weekday: must be at most 6; received 7', withRule({ weekday: 7 })],
    ['hoursRules[0].opens: must be a 24-hour time written HH:mm; received "7 AM"', withRule({ opens: '7 AM' })],
    [
      'hoursRules[0].validTo: must be a date written YYYY-MM-DD; received "2027-02-29"',
      withRule({ validTo: '2027-02-29' }),
    ],
    ['hoursRules[0].validTo: "2025-12-31" is before validFrom "2026-01-01"', withRule({ validTo: '2025-12-31' })],
    [
      'calendarEvents[0].endDate: "2026-12-08" is before startDate "2026-12-09"',
      { calendarEvents: [buildCalendarEvent({ endDate: '2026-12-08' })] },
    ],
    ['buildings[0]: lat 40.002, lon 78 is outside campus.bounds', { buildings: [buildBuilding({ lon: 78 })] }],
    [
      'buildings[0]: needs both entranceLat and entranceLon, or neither; received only 40',
      { buildings: [buildBuilding({ entranceLat: 40 })] },
    ],
    [
      'contacts[0].phone: must be E.164 (+18145550111) or a three-digit short code; received "8145550111"',
      withContact({ phone: '8145550111' }),
    ],
    ['contacts[0].url: must be an HTTP(S) URL; received "javascript:go()"', withContact({ url: 'javascript:go()' })],
    ['contacts[0].url: must be an HTTP(S) URL; received "https://["', withContact({ url: 'https://[' })],
    [
      'feedAccounts[1].handle: "news" is also the handle of feedAccounts[0]',
      { feedAccounts: ['News', 'news'].map((handle) => ({ handle, displayName: 'News' })) },
    ],
    [
      'campus.timeZone: must be an IANA time zone such as America/New_York; received "Eastern"',
      { campus: { ...campus, timeZone: 'Eastern' } },
    ],
    [
      'campus.bounds: south must be less than north, and west less than east; received {"south":2,"west":1,"north":1,"east":2}',
      { campus: { ...campus, bounds: { south: 2, west: 1, north: 1, east: 2 } } },
    ],
    [
      'meta.schoolYear: must name two consecutive years; received "2026-28"',
      { meta: { ...meta, schoolYear: '2026-28' } },
    ],
  ])('%s', (expectedError, sections) => {
    expect(validateSections(sections)).toMatchObject({ content: null, errors: [expectedError] });
  });

  test('lists a wrong type and a dangling reference of one row together', () => {
    expect(validateSections(withItem({ calories: 'many', hallId: 'd3' })).errors).toEqual([
      'menuItems[0].calories: must be a number; received "many"',
      'menuItems[0].hallId: no hall has id "d3"',
    ]);
  });

  test('accepts null in an optional field', () => {
    expect(validateSections({ ...withItem({ calories: null, allergens: null }), menus: null }).errors).toEqual([]);
  });

  test('stops after 1000 errors in a file with a million', () => {
    const { errors } = validateSections({ menuItems: new Array(1_000_000).fill(0) });

    expect(errors.slice(1000)).toEqual(['content.json: validation stopped after 1000 errors']);
  });
});

describe('warnings', () => {
  test.each<[string, object]>([
    ['menuItems[0]: the key "calorie" is ignored', withItem({ calorie: 450 })],
    ['menuItems[0].sugarG: "Chicken Wrap" has 43 g of sugar in 42 g of carbohydrate', withItem({ sugarG: 43 })],
    ['menuItems[0].calories: "Chicken Wrap" has 2001 kcal', withItem({ calories: 2001 })],
    [
      'menuItems[0].dietTags: "Chicken Wrap" is tagged vegan but declares milk',
      withItem({ dietTags: ['vegan'], allergens: ['milk'] }),
    ],
    [
      'hoursRules[1]: 20:00–23:00 overlaps 07:00–21:00 of hoursRules[0]',
      { hoursRules: [buildHoursRule(), buildHoursRule({ opens: '20:00', closes: '23:00' })] },
    ],
    ['hoursRules[0]: 22:00–15:00 ends on the next day', withRule({ opens: '22:00', closes: '15:00' })],
    ['halls[0]: "commons" has no hours after 2026-12-16', withRule({ validTo: '2026-12-16' })],
  ])('%s', (message, sections) => {
    expect(validateSections(sections)).toMatchObject({ errors: [], warnings: [{ message }] });
  });

  test.each<[string, object[]]>([
    ['periods that touch', [buildHoursRule(), buildHoursRule({ opens: '21:00', closes: '23:00' })]],
    ['an overlap of different labels', [buildHoursRule({ label: 'Grill' }), buildHoursRule({ label: 'Deli' })]],
    ['a closure over a term rule', [buildHoursRule(), buildHoursRule({ id: 'snow', closedNote: 'Snow' })]],
    [
      'ranges that share no Wednesday',
      [buildHoursRule({ validTo: '2027-01-05' }), buildHoursRule({ validFrom: '2027-01-01' })],
    ],
    ['a 24-hour period', [buildHoursRule({ opens: '07:00', closes: '07:00' })]],
    ['hours that last 15 more days', [buildHoursRule({ validTo: '2026-12-17' })]],
  ])('none for %s', (_description, hoursRules) => {
    expect(validateSections({ hoursRules })).toMatchObject({ errors: [], warnings: [] });
  });
});

test('any value in any position gives either content or errors that start with a path', () => {
  const validJson = JSON.stringify(buildContent({ menus: [buildMenu()] }));
  const replacementArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(undefined, null, '', [], {}));

  fc.assert(
    fc.property(fc.nat(150), replacementArbitrary, (targetIndex, replacement) => {
      let valueIndex = 0;
      const json = JSON.parse(validJson, (_key, value) => (valueIndex++ === targetIndex ? replacement : value));

      const { content, errors } = validateContent(json, TODAY);

      expect(content === null).toBe(errors.length > 0);
      expect(errors.filter((error) => !/^[\w.[\]]+: .+$/.test(error))).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});
