import { describe, expect, test } from '@jest/globals';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { launchWithDiary, readStoredDiary, swipeEntry } from '../../../../../test/app/diary-actions';
import { listRenderedControls } from '../../../../../test/app/rendered-controls';
import { advanceTime, launchApp } from '../../../../../test/app/test-phone';
import { enterText, pressButton, pressControl } from '../../../../../test/app/user-actions';
import { buildContent } from '../../../../../test/builders/content';
import { buildEntry } from '../../../../../test/builders/diary';
import { COLORS } from '../../ui/tokens';

const WRAP = buildEntry({ servings: 1.5 });
const SOUP = buildEntry({ id: 'entry-2', itemId: 'soup', name: 'Tomato Soup', calories: 200 });
const LATTE = buildEntry({ id: 'entry-3', itemId: null, hallName: null, name: 'Latte', calories: 190 });

async function addCustomFood(name: string, calories: string): Promise<void> {
  await pressButton('Add custom food');
  await enterText('Name', name);
  await enterText('Calories per serving', calories);
  await pressButton('Add to diary');
}

async function selectDate(date: string): Promise<void> {
  await pressButton(/^Date:/);
  await enterText('Date picker', date);
}

describe('logging', () => {
  test('acceptance check 3: 1.5 servings of 450 kcal show as 675 kcal under lunch and 34% of the goal', async () => {
    await launchApp({ time: '2026-12-02T19:00' });
    await pressButton(/^The Commons/);
    await pressButton(/^Chicken Wrap/);
    await pressButton('More servings');
    await pressControl('radio', 'Lunch');
    await pressButton(/^Add to diary/);

    await pressButton('Back');
    await pressButton(/^My diary/);

    expect(within(screen.getByTestId('meal-lunch')).getByText('675 kcal')).toBeOnTheScreen();
    expect(screen.getByLabelText('675 of 2,000 kcal, 34%')).toBeOnTheScreen();
  });

  test('acceptance check 11: an entry keeps its name and calories after its item is removed', async () => {
    const phone = await launchApp({ url: '/items/wrap' });
    await pressButton(/^Add to diary/);
    const content = buildContent({ menuItems: [] });
    phone.backend.publishContent({ ...content, meta: { ...content.meta, version: 2 } });

    phone.setTime('2026-12-03T12:00');
    await phone.launchApp('/items/wrap');
    expect(screen.getByText('This food is no longer listed')).toBeOnTheScreen();
    await phone.launchApp('/diary?date=2026-12-02');

    expect(screen.getByRole('button', { name: 'Chicken Wrap, The Commons, 1 serving, 450 kcal' })).toBeOnTheScreen();
  });

  test('adds one entry when "Add to diary" is tapped twice quickly', async () => {
    const phone = await launchApp({ url: '/items/wrap' });
    const button = screen.getByRole('button', { name: /^Add to diary/ });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect((await readStoredDiary(phone)).entries).toHaveLength(1);
  });

  test('logs on the new date after a night in the background', async () => {
    const phone = await launchWithDiary({ time: '2026-12-02T23:50' });
    await pressButton('Add custom food');
    await enterText('Name', 'Toast');
    await enterText('Calories per serving', '120');

    await phone.resumeAt('2026-12-03T08:00');
    await pressButton('Add to diary');

    expect((await readStoredDiary(phone)).entries).toMatchObject([{ date: '2026-12-03', meal: 'breakfast' }]);
  });

  test('keeps an evening entry on its local date, also after a time zone change', async () => {
    const phone = await launchWithDiary({ time: '2026-12-02T20:30' });
    await addCustomFood('Toast', '120');

    phone.timeZone = 'Asia/Tokyo';
    await phone.launchApp('/diary');

    expect(screen.getByRole('radio', { name: 'Wednesday, December 2: 120 of 2,000 kcal' })).toBeOnTheScreen();
  });

  test('reports a full disk instead of "Added"', async () => {
    const phone = await launchWithDiary();
    phone.storage.fillDisk();

    await addCustomFood('Toast', '120');

    expect(screen.getByText(/^Not saved. Your phone is out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Toast');
  });
});

describe('the day', () => {
  test('leads to Dining when nothing is logged', async () => {
    await launchWithDiary();
    expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();

    await pressButton('Browse dining');

    expect(screen.getByText('The Commons')).toBeOnTheScreen();
  });

  test('marks a total that has a missing value', async () => {
    await launchWithDiary({ entries: [WRAP, { ...SOUP, fatG: null }] });

    expect(screen.getByText('≥ 27 g')).toBeOnTheScreen();
  });

  test.each([
    [2000, 'accent'],
    [2001, 'amber'],
  ] as const)('draws the bar for %d of 2,000 kcal in the %s color', async (calories, colorName) => {
    await launchWithDiary({ entries: [buildEntry({ calories })] });

    const bar = screen.getByRole('progressbar', { name: 'Calorie goal' });
    expect(bar.children[0]).toHaveProperty('props.style.backgroundColor', COLORS.light[colorName]);
  });

  test('switches to a day of the week strip', async () => {
    await launchWithDiary({ entries: [{ ...SOUP, date: '2026-12-01' }] });

    await pressControl('radio', /^Tuesday/);

    expect(screen.getByText('Tomato Soup')).toBeOnTheScreen();
  });

  test('renders only the two days of the week strip whose selection changes', async () => {
    await launchWithDiary({ entries: [SOUP] });

    const labels = await listRenderedControls('radio', () => pressControl('radio', /^Tuesday/));

    expect(labels).toEqual([expect.stringMatching(/^Tuesday/), expect.stringMatching(/^Wednesday/)]);
  });

  test('shows today for a link with an invalid date', async () => {
    await launchWithDiary({ url: '/diary?date=2026-13-45' });

    expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('acceptance check 4: undo within 5 s restores a swiped entry and the totals', async () => {
    await launchWithDiary({ entries: [WRAP] });
    await swipeEntry(WRAP);
    expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();

    await advanceTime(4500);
    await pressButton('Undo');

    expect(screen.getByText('Chicken Wrap')).toBeOnTheScreen();
    expect(screen.getByLabelText('675 of 2,000 kcal, 34%')).toBeOnTheScreen();
  });

  test('keeps an entry after a short swipe', async () => {
    await launchWithDiary({ entries: [WRAP] });

    await swipeEntry(WRAP, 40);

    expect(screen.getByText('Chicken Wrap')).toBeOnTheScreen();
  });

  test('withdraws Undo after 5 s', async () => {
    await launchWithDiary({ entries: [WRAP] });
    await swipeEntry(WRAP);

    await advanceTime(5000);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('restores both of two entries deleted within 5 s', async () => {
    const phone = await launchWithDiary({ entries: [WRAP, SOUP] });
    await swipeEntry(WRAP);
    await swipeEntry(SOUP);

    await pressButton('Undo');

    expect((await readStoredDiary(phone)).entries).toEqual([WRAP, SOUP]);
  });

  test('offers Undo again when restoring fails', async () => {
    const phone = await launchWithDiary({ entries: [WRAP] });
    await swipeEntry(WRAP);
    phone.storage.fillDisk();
    await pressButton('Undo');

    phone.storage.onStatement = null;
    await pressButton('Undo');

    expect(screen.getByText('Chicken Wrap')).toBeOnTheScreen();
  });

  test('deletes through the screen reader action', async () => {
    await launchWithDiary({ entries: [WRAP] });

    fireEvent(screen.getByRole('button', { name: /^Chicken Wrap/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();

    expect(screen.getByText('Deleted Chicken Wrap')).toBeOnTheScreen();
  });

  test('keeps both days right when an entry is moved, deleted and restored', async () => {
    await launchWithDiary({ entries: [WRAP, SOUP] });
    await pressButton(/^Chicken Wrap/);
    await selectDate('2026-12-01');
    await pressButton('Save changes');
    await pressControl('radio', /^Tuesday/);
    await pressButton(/^Chicken Wrap/);
    await pressButton('Delete entry');

    await pressButton('Undo');

    expect(screen.getByRole('radio', { name: 'Tuesday, December 1: 675 of 2,000 kcal' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Wednesday, December 2: 200 of 2,000 kcal' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('changes the servings and the meal', async () => {
    await launchWithDiary({ entries: [WRAP] });
    await pressButton(/^Chicken Wrap/);

    await pressButton('More servings');
    await pressControl('radio', 'Dinner');
    await pressButton('Save changes');

    expect(within(screen.getByTestId('meal-dinner')).getByText('900 kcal')).toBeOnTheScreen();
  });

  test('corrects the calories of a custom food', async () => {
    await launchWithDiary({ entries: [LATTE] });
    await pressButton(/^Latte/);

    await enterText('Calories per serving', '120');
    await pressButton('Save changes');

    expect(screen.getByRole('button', { name: 'Latte, Custom food, 1 serving, 120 kcal' })).toBeOnTheScreen();
  });

  test('explains a link to an entry that does not exist', async () => {
    await launchWithDiary({ url: '/entries/unknown' });

    expect(screen.getByText('This entry is gone')).toBeOnTheScreen();
  });
});

describe('custom food', () => {
  test('acceptance check 5: an empty name blocks saving with "Name required"', async () => {
    const phone = await launchWithDiary();

    await addCustomFood('', '300');

    expect(screen.getByText('Name required')).toBeOnTheScreen();
    expect((await readStoredDiary(phone)).entries).toEqual([]);
  });

  test('saves once the error is corrected', async () => {
    await launchWithDiary();
    await addCustomFood('Toast', '12abc');

    await enterText('Calories per serving', '1,200');
    await pressButton('Add to diary');

    expect(screen.getByLabelText('1,200 of 2,000 kcal, 60%')).toBeOnTheScreen();
  });

  test('works on a first run offline', async () => {
    await launchWithDiary({ isOnline: false });

    await addCustomFood('Toast', '120');

    expect(screen.getByRole('button', { name: 'Toast, Custom food, 1 serving, 120 kcal' })).toBeOnTheScreen();
  });

  test('starts from the values of a copied menu item', async () => {
    await launchWithDiary({ url: '/custom-food?copyItemId=wrap' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chicken Wrap');
    expect(screen.getByLabelText('Sodium')).toHaveDisplayValue('900');
  });

  test('scales the other nutrients of a copied item to corrected calories', async () => {
    const phone = await launchWithDiary({ url: '/custom-food?copyItemId=wrap' });
    await enterText('Calories per serving', '150');

    await pressButton('Scale');
    await pressButton('Add to diary');

    expect((await readStoredDiary(phone)).entries).toMatchObject([{ calories: 150, proteinG: 10, sodiumMg: 300 }]);
  });

  test.each([
    { confirmsDiscard: false, expectedPathname: '/custom-food' },
    { confirmsDiscard: true, expectedPathname: '/diary' },
  ])('asks before going back with typed text: %j', async ({ confirmsDiscard, expectedPathname }) => {
    const phone = await launchWithDiary();
    phone.confirmsActions = confirmsDiscard;
    await pressButton('Add custom food');
    await enterText('Name', 'Toast');

    act(() => router.back());
    await advanceTime();

    expect(phone.confirmations).toMatchObject([{ title: 'Discard changes?' }]);
    expect(screen).toHavePathname(expectedPathname);
  });

  test('closes without a question after saving', async () => {
    const phone = await launchWithDiary();

    await addCustomFood('Toast', '120');

    expect(phone.confirmations).toEqual([]);
    expect(screen).toHavePathname('/diary');
  });
});
