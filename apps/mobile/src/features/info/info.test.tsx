import { describe, expect, jest, test } from '@jest/globals';
import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { launchApp, type TestPhone, type TestPhoneOptions } from '../../../../../test/app/test-phone';
import { pressButton, pressControl } from '../../../../../test/app/user-actions';
import { buildCalendarEvent, buildContact, buildContent } from '../../../../../test/builders/content';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

const CALENDAR_EVENTS = [
  buildCalendarEvent({ id: 'begin', title: 'Classes begin', startDate: '2026-08-24' }),
  buildCalendarEvent({ id: 'end', title: 'Classes end', startDate: '2026-12-09' }),
  { id: 'break', title: 'Spring break', startDate: '2027-03-15', endDate: '2027-03-19', termLabel: 'Spring 2027' },
  { id: 'next-year', title: 'Move-in', startDate: '2027-08-20', termLabel: 'Fall 2027' },
];

async function openCalendar(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const phone = await launchApp({
    url: '/info',
    content: buildContent({ calendarEvents: CALENDAR_EVENTS }),
    ...options,
  });
  await pressControl('radio', 'Calendar');
  return phone;
}

test('opens the settings', async () => {
  await launchApp({ url: '/info' });

  await pressButton('Settings');

  expect(screen.getByRole('heading', { name: /settings/i })).toBeOnTheScreen();
});

describe('contacts', () => {
  test('acceptance check 10: the campus police call button opens the dialer with the formatted number', async () => {
    const phone = await launchApp({ url: '/info' });

    await pressButton('Call Campus police, (814) 555-0111');

    expect(screen.getByText('(814) 555-0111')).toBeOnTheScreen();
    expect(phone.dialedUrls).toEqual(['tel:+18145550111']);
  });

  test('copies the number on a device that cannot dial', async () => {
    const phone = await launchApp({ url: '/info' });
    phone.canDial = false;

    await pressButton(/^Call Campus police/);
    await pressButton('Copy number');

    expect(setStringAsync).toHaveBeenCalledWith('(814) 555-0111');
  });

  test("opens a contact's link in the in-app browser", async () => {
    const contacts = [buildContact({ url: 'https://example.edu/police' })];
    await launchApp({ url: '/info', content: buildContent({ contacts }) });

    await pressButton('Campus police website');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.edu/police', expect.anything());
  });

  test('calls 911 with one tap on a first run offline', async () => {
    const phone = await launchApp({ url: '/info', isOnline: false });

    await pressButton('Call 911');

    expect(screen.getByText('Connect once to load campus data')).toBeOnTheScreen();
    expect(phone.dialedUrls).toEqual(['tel:911']);
  });
});

describe('calendar', () => {
  test('opens at the next event, with the days until it on campus', async () => {
    await openCalendar({ timeZone: 'Asia/Tokyo' });

    expect(screen.getByLabelText('Classes end, Wednesday, December 9, Fall 2026, In 7 days')).toBeOnTheScreen();
    expect(screen.queryByText('Classes begin')).toBeNull();
  });

  test('shows past events on request', async () => {
    await openCalendar();

    await pressButton('Show 1 past event');

    expect(screen.getByText('Classes begin')).toBeOnTheScreen();
  });

  test('counts an event on its last day as the next one', async () => {
    await openCalendar({ time: '2027-03-19T23:30' });

    expect(screen.getByLabelText(/^Spring break, .*Ends today$/)).toBeOnTheScreen();
  });

  test('acceptance check 12: after the last event, says that the next calendar is not yet published', async () => {
    await openCalendar({ time: '2027-03-20T00:00' });

    expect(screen.getByText("Next year's calendar not yet published")).toBeOnTheScreen();
    expect(screen.queryByText('Move-in')).toBeNull();
  });

  test('shows and adds March 15–19 on a device in Los Angeles', async () => {
    const phone = await openCalendar({ timeZone: 'America/Los_Angeles' });

    await pressButton('Add Spring break to my calendar');

    expect(screen.getByText('March 15–19 · Spring 2027')).toBeOnTheScreen();
    expect(phone.calendarEvents).toEqual([
      { title: 'Spring break', notes: 'Test University, Spring 2027', startDate: '2027-03-15', endDate: '2027-03-19' },
    ]);
  });

  test('opens one dialog for a double tap', async () => {
    const addEvent = jest.fn(() => new Promise<never>(() => undefined));
    await openCalendar({ adapters: { deviceCalendar: { addEvent } } });

    await pressButton('Add Classes end to my calendar');
    await pressButton('Add Classes end to my calendar');

    expect(addEvent).toHaveBeenCalledTimes(1);
  });

  test.each([
    { expectedText: 'Allow calendar access to add events.', addEvent: async () => 'permission-denied' as const },
    { expectedText: 'Couldn’t open your calendar app.', addEvent: () => Promise.reject(new Error('No activity')) },
  ])('says "$expectedText" when the dialog does not open', async ({ expectedText, addEvent }) => {
    await openCalendar({ adapters: { deviceCalendar: { addEvent } } });

    await pressButton('Add Classes end to my calendar');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
