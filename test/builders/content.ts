import type {
  Building,
  CalendarEvent,
  Contact,
  Content,
  Hall,
  HoursRule,
  Menu,
  MenuItem,
} from '@campus-helper/core/content/schema';
import { DateTime } from 'luxon';

export const CAMPUS_TIME_ZONE = 'America/New_York';

/** Parses a wall-clock time on campus, such as "2026-12-02T19:35". */
export function parseCampusTime(localTime: string): DateTime {
  return DateTime.fromISO(localTime, { zone: CAMPUS_TIME_ZONE });
}

export function buildHall(overrides: Partial<Hall> = {}): Hall {
  return {
    id: 'commons',
    name: 'The Commons',
    area: 'North Quad',
    lat: 40.001,
    lon: -78.001,
    addressText: '1 College Avenue',
    priceNote: 'Priced per item',
    sortOrder: 1,
    ...overrides,
  };
}

export function buildHoursRule(overrides: Partial<HoursRule> = {}): HoursRule {
  const rule = {
    hallId: 'commons',
    weekday: 3,
    opens: '07:00',
    closes: '21:00',
    validFrom: '2026-01-01',
    ...overrides,
  };
  return { id: `${rule.hallId}-${rule.weekday}-${rule.opens}-${rule.validFrom}-${rule.label ?? ''}`, ...rule };
}

export function buildDailyRules(overrides: Partial<HoursRule> = {}): HoursRule[] {
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => buildHoursRule({ ...overrides, weekday }));
}

export function buildMenuItem(overrides: Partial<MenuItem> = {}): MenuItem {
  return {
    id: 'wrap',
    hallId: 'commons',
    category: 'Grill',
    name: 'Chicken Wrap',
    servingText: '1 wrap',
    calories: 450,
    fatG: 18,
    satFatG: 5,
    carbsG: 42,
    sugarG: 4,
    proteinG: 30,
    sodiumMg: 900,
    ...overrides,
  };
}

export function buildMenu(overrides: Partial<Menu> = {}): Menu {
  return {
    id: 'dinner',
    hallId: 'commons',
    label: 'Dinner',
    weekday: 3,
    validFrom: '2026-01-01',
    itemIds: ['wrap'],
    ...overrides,
  };
}

export function buildBuilding(overrides: Partial<Building> = {}): Building {
  return { id: 'library', name: 'Main Library', category: 'Academic', lat: 40.002, lon: -78.002, ...overrides };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: 'police',
    group: 'Emergency',
    name: 'Campus police',
    phone: '+18145550111',
    emergency: true,
    ...overrides,
  };
}

export function buildCalendarEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return { id: 'classes-end', title: 'Classes end', startDate: '2026-12-09', termLabel: 'Fall 2026', ...overrides };
}

export function buildContent(overrides: Partial<Content> = {}): Content {
  return {
    meta: { version: 1, publishedAt: '2026-08-01T12:00:00Z', schoolYear: '2026-27' },
    campus: {
      name: 'Test University',
      town: 'Testville, PA',
      timeZone: CAMPUS_TIME_ZONE,
      lat: 40,
      lon: -78,
      bounds: { south: 39.99, west: -78.01, north: 40.01, east: -77.99 },
    },
    halls: [buildHall()],
    hoursRules: buildDailyRules(),
    menuItems: [buildMenuItem()],
    buildings: [buildBuilding()],
    contacts: [buildContact()],
    calendarEvents: [buildCalendarEvent()],
    feedAccounts: [{ handle: 'test_news', displayName: 'Test News' }],
    ...overrides,
  };
}
