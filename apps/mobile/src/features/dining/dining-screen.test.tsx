import type { HoursRule } from '@campus-helper/core/content/schema';
import { MINUTE_MS } from '@campus-helper/core/time/durations';
import { describe, expect, jest, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { NETWORK_FAULTS } from '../../../../../test/app/fake-backend';
import { listTexts } from '../../../../../test/app/list-order';
import { listRenderedControls } from '../../../../../test/app/rendered-controls';
import { advanceTime, launchApp, TestPhone } from '../../../../../test/app/test-phone';
import { enterText, pressButton, pressControl, pullToRefresh } from '../../../../../test/app/user-actions';
import {
  buildContent,
  buildDailyRules,
  buildHall,
  buildHoursRule,
  buildMenu,
  buildMenuItem,
} from '../../../../../test/builders/content';

const SEARCH_LABEL = 'Search halls and food';

/** At noon on Wednesday, The Commons is open and Keet's Corner is closed. */
const TWO_HALLS = buildContent({
  halls: [buildHall({ id: 'cafe', name: "Keet's Corner", sortOrder: 0 }), buildHall()],
  hoursRules: [...buildDailyRules(), ...buildDailyRules({ hallId: 'cafe', opens: '18:00', closes: '23:00' })],
  menuItems: [
    buildMenuItem({ id: 'soup', name: 'Chicken Soup', allergens: [] }),
    buildMenuItem({ id: 'satay', name: 'Chicken Satay', hallId: 'cafe', allergens: ['peanuts'] }),
    buildMenuItem(),
    buildMenuItem({ id: 'poppers', name: 'Jalapeño Poppers' }),
  ],
  menus: [buildMenu(), buildMenu({ id: 'friday', weekday: 5, itemIds: ['soup'] })],
});

function launchWithHours(hoursRules: HoursRule[], time: string, timeZone?: string) {
  return launchApp({ content: buildContent({ hoursRules }), time, timeZone });
}

function getCommonsRow() {
  return screen.getByRole('button', { name: /^The Commons,/ });
}

async function addFavorite(phone: TestPhone, url: string): Promise<void> {
  await phone.launchApp(url);
  await pressButton('Add to favorites');
  await phone.launchApp();
}

describe('open status', () => {
  test('acceptance check 1: a fresh install lists the halls with badges, and the diary is empty', async () => {
    await launchApp({ content: TWO_HALLS });

    expect(screen.getByRole('button', { name: 'The Commons, Open, North Quad, 7 AM – 9 PM' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Keet's Corner, Closed/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'My diary' })).not.toHaveTextContent(/kcal/);
    await pressButton('My diary');
    expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
  });

  test('acceptance check 2: a hall with hours 07:00–02:00 closes in 30 min at 01:30', async () => {
    await launchWithHours(buildDailyRules({ closes: '02:00' }), '2026-12-02T01:30');

    expect(screen.getByText('Open · Closes in 30 min')).toBeOnTheScreen();
  });

  test('changes the badge to Closed with no interaction', async () => {
    await launchWithHours(buildDailyRules({ closes: '01:00' }), '2026-12-02T00:58');
    expect(screen.getByText('Open · Closes in 2 min')).toBeOnTheScreen();

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  test('says when a hall opens between two periods', async () => {
    const rules = [...buildDailyRules({ closes: '09:00' }), ...buildDailyRules({ opens: '11:00', closes: '13:30' })];

    await launchWithHours(rules, '2026-12-02T10:00');

    expect(getCommonsRow()).toHaveAccessibleName('The Commons, Closed, Opens 11 AM, 7 – 9 AM, 11 AM – 1:30 PM');
  });

  test('keeps 2 AM in the hours on the night when that time does not exist', async () => {
    await launchWithHours([buildHoursRule({ weekday: 6, opens: '18:00', closes: '02:00' })], '2027-03-14T01:30');

    expect(getCommonsRow()).toHaveAccessibleName(/Closes in 30 min.*6 PM – 2 AM/);
  });

  test('shows the campus’s badge on a device in Tokyo', async () => {
    await launchWithHours(buildDailyRules(), '2026-12-02T20:15', 'Asia/Tokyo');

    expect(screen.getByText('Open · Closes in 45 min')).toBeOnTheScreen();
  });

  test('shows the note of a closure', async () => {
    const closure = buildHoursRule({ validFrom: '2026-12-02', validTo: '2026-12-02', closedNote: 'Closed for snow' });

    await launchWithHours([...buildDailyRules(), closure], '2026-12-02T12:00');

    expect(getCommonsRow()).toHaveAccessibleName('The Commons, Closed, Opens tomorrow 7 AM, Closed for snow');
  });

  test('says "Hours not published" once the rules have expired', async () => {
    await launchWithHours(buildDailyRules({ validTo: '2026-11-30' }), '2026-12-02T12:00');

    expect(screen.getByText('Hours not published')).toBeOnTheScreen();
  });

  test('"Open now" leaves out the closed halls', async () => {
    await launchApp({ content: TWO_HALLS });

    await pressControl('radio', 'Open now');

    expect(listTexts(/^(The Commons|Keet's Corner)$/)).toEqual(['The Commons']);
  });
});

describe('walking estimate', () => {
  test('warns when a hall closes before the student can get there', async () => {
    const phone = new TestPhone({ time: '2026-12-02T20:55' });
    phone.location.permission = 'granted';
    phone.location.position = { lat: 40.0045, lon: -78.001 };

    await phone.launchApp();

    expect(getCommonsRow()).toHaveAccessibleName(/Closes before you get there.*about 6 min on foot$/);
  });

  test('never asks for the location permission', async () => {
    const phone = await launchApp();

    await pressButton(/^The Commons/);

    expect(phone.location.promptCount).toBe(0);
  });
});

describe('search', () => {
  test('ignores accents, punctuation, word order and a typo', async () => {
    await launchApp({ content: TWO_HALLS });

    for (const [query, expectedName] of [
      ['jalapeno', 'Jalapeño Poppers'],
      ['keets', "Keet's Corner"],
      ['Keet’s', "Keet's Corner"],
      ['wrap chicken', 'Chicken Wrap'],
      ['chiken', 'Chicken Wrap'],
    ] as const) {
      await enterText(SEARCH_LABEL, query);
      expect(screen.getByText(expectedName)).toBeOnTheScreen();
      expect(screen.queryByText('The Commons')).not.toBeOnTheScreen();
    }
  });

  test('treats special characters as text', async () => {
    await launchApp();

    for (const query of ['%', '_', '"', '(', '🌮']) {
      await enterText(SEARCH_LABEL, query);
      expect(screen.getByText(`No results for “${query}”`)).toBeOnTheScreen();
    }
  });

  test('puts food on an open hall’s menu today first', async () => {
    await launchApp({ content: TWO_HALLS });

    await enterText(SEARCH_LABEL, 'chicken');

    expect(listTexts(/^Chicken|menu$/)).toEqual([
      'On today’s menu',
      'Chicken Wrap',
      'Chicken Satay',
      'Not on today’s menu',
      'Chicken Soup',
    ]);
  });

  test('finds a hall by one of its venues', async () => {
    await launchWithHours([...buildDailyRules(), buildHoursRule({ label: 'Noodle Bar' })], '2026-12-02T12:00');

    await enterText(SEARCH_LABEL, 'noodle');

    expect(getCommonsRow()).toHaveAccessibleName(/^The Commons, Open, Includes Noodle Bar/);
  });

  test('takes no food’s name for a misspelled hall', async () => {
    await launchApp({ content: { ...TWO_HALLS, menuItems: [buildMenuItem({ name: 'Roasted Beets' })] } });

    await enterText(SEARCH_LABEL, 'beets');

    expect(screen.getByText('Roasted Beets')).toBeOnTheScreen();
    expect(screen.queryByText("Keet's Corner")).not.toBeOnTheScreen();
  });

  test('Android’s back button clears the search', async () => {
    const phone = await launchApp();
    await enterText(SEARCH_LABEL, 'wrap');

    await phone.pressBackButton();

    expect(getCommonsRow()).toBeOnTheScreen();
  });

  test('names the hall of an item and whether it is open', async () => {
    await launchApp({ content: TWO_HALLS });

    await enterText(SEARCH_LABEL, 'satay');

    expect(screen.getByText("Keet's Corner · Closed")).toBeOnTheScreen();
  });

  test('applies the allergen filter and counts what it hides', async () => {
    await launchApp({ content: TWO_HALLS });
    await enterText(SEARCH_LABEL, 'chicken');

    await pressButton('Diet and allergens');
    await pressControl('checkbox', 'Peanuts');
    await pressButton('Done');

    expect(screen.getByText('No peanuts · 1 hidden')).toBeOnTheScreen();
    expect(listTexts(/^Chicken/)).toEqual(['Chicken Soup', 'Chicken Wrap']);
  });
});

describe('favorites', () => {
  test('lists a favorite hall first, even when it is closed', async () => {
    await addFavorite(new TestPhone({ content: TWO_HALLS }), '/halls/cafe');

    expect(listTexts(/^(The Commons|Keet's Corner)$/)).toEqual(["Keet's Corner", 'The Commons']);
  });

  test('shows where a favorite food is served today, also after a content update', async () => {
    const phone = new TestPhone({ content: TWO_HALLS });
    await addFavorite(phone, '/items/wrap');
    phone.backend.publishContent({ ...TWO_HALLS, meta: { ...TWO_HALLS.meta, version: 2 } });

    await pullToRefresh();

    expect(screen.getByRole('heading', { name: 'Favorites on today’s menu' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Chicken Wrap, The Commons, Open.*favorite$/ })).toBeOnTheScreen();
  });

  test('flags an excluded allergen on a favorite instead of hiding it', async () => {
    const phone = await launchApp({ content: TWO_HALLS, url: '/halls/cafe' });
    await pressButton('Diet and allergens');
    await pressControl('checkbox', 'Peanuts');
    await addFavorite(phone, '/items/satay');

    await pressControl('radio', 'Favorites');

    expect(screen.getByRole('button', { name: /^Chicken Satay.*Contains peanuts/ })).toBeOnTheScreen();
  });
});

describe('render counts', () => {
  test('a minute tick that changes nothing visible renders nothing', async () => {
    const onRender = jest.fn();
    await launchApp({ content: TWO_HALLS, time: '2026-12-02T12:01', onRender });
    onRender.mockClear();

    await advanceTime(MINUTE_MS);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('a minute tick renders only the row whose countdown changes', async () => {
    await launchApp({ content: TWO_HALLS, time: '2026-12-02T20:30' });

    const labels = await listRenderedControls('button', () => advanceTime(MINUTE_MS));

    expect(labels).toEqual([expect.stringMatching(/^The Commons, .*29 min/)]);
  });

  test('a keystroke commits the text, the results and the list’s layout, and nothing else', async () => {
    const onRender = jest.fn();
    await launchApp({ content: TWO_HALLS, onRender });
    await enterText(SEARCH_LABEL, 'chick');
    onRender.mockClear();

    await enterText(SEARCH_LABEL, 'chicke');

    expect(onRender).toHaveBeenCalledTimes(3);
  });

  test('a keystroke that keeps the results renders none of their rows', async () => {
    await launchApp({ content: TWO_HALLS });
    await enterText(SEARCH_LABEL, 'chick');

    const labels = await listRenderedControls('button', () => enterText(SEARCH_LABEL, 'chicke'));

    expect(labels).not.toContainEqual(expect.stringContaining('Chicken'));
  });
});

describe('freshness and failures', () => {
  test('says when the hours were last checked if that was before 06:00', async () => {
    const phone = await launchApp({ time: '2026-12-01T22:00' });

    await phone.resumeAt('2026-12-02T08:00');

    expect(screen.getByText('Hours last checked yesterday, 10 PM')).toBeOnTheScreen();
  });

  test('finds a new closure with the refresh that it offers', async () => {
    const phone = await launchApp({ time: '2026-12-01T22:00' });
    const content = buildContent({ hoursRules: buildDailyRules({ closedNote: 'Closed for snow' }) });
    phone.backend.publishContent({ ...content, meta: { ...content.meta, version: 2 } });
    await phone.resumeAt('2026-12-02T08:00');

    await pressButton('Refresh');

    expect(screen.getByText('Closed for snow')).toBeOnTheScreen();
    expect(screen.queryByText(/last checked/)).not.toBeOnTheScreen();
  });

  test('keeps the halls and says so when a pull to refresh fails', async () => {
    const phone = await launchApp();
    phone.backend.fault = 'html';

    await pullToRefresh();

    expect(screen.getByText(/^Couldn’t refresh/)).toBeOnTheScreen();
    expect(getCommonsRow()).toBeOnTheScreen();
  });

  test.each(NETWORK_FAULTS)('loads with "Try again" after a first run met the fault "%s"', async (fault) => {
    const phone = new TestPhone();
    phone.backend.fault = fault;
    await phone.launchApp();
    await advanceTime(30_000);
    phone.backend.fault = null;

    await pressButton('Try again');

    expect(getCommonsRow()).toBeOnTheScreen();
  });

  test('keeps the diary reachable on a first run offline', async () => {
    await launchApp({ isOnline: false });

    await pressButton('My diary');

    expect(screen).toHavePathname('/diary');
  });

  test('reports a damaged user.db and still lists the halls', async () => {
    const phone = new TestPhone();
    phone.storage.files.set('user.db', new Uint8Array(4096).fill(7));

    await phone.launchApp();

    expect(screen.getByText(/^Your saved data can’t be read/)).toBeOnTheScreen();
    expect(getCommonsRow()).toBeOnTheScreen();
  });
});
