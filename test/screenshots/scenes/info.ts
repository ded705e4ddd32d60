import type { Page } from 'playwright-core';
import { buildCalendarEvent, buildContact } from '../../builders/content';
import { replaceResponse, type Scene } from '../scene';

const LONG_NAME = 'Office of Undergraduate Research and Creative Scholarship';

async function openContacts(page: Page): Promise<void> {
  await page.goto('/info');
  await page
    .getByText(/^\(\d{3}\) /)
    .first()
    .waitFor();
}

async function openCalendar(page: Page): Promise<void> {
  await openContacts(page);
  await page.getByRole('radio', { name: 'Calendar' }).click();
}

export default [
  { name: 'info-contacts', open: openContacts },
  { name: 'info-calendar', open: openCalendar },
  {
    name: 'info-calendar-past-events',
    time: '2026-09-08T12:00',
    async open(page) {
      await openCalendar(page);
      await page.getByRole('button', { name: /past event/ }).click();
    },
  },
  { name: 'info-calendar-unpublished', time: '2030-01-01T12:00', open: openCalendar },
  {
    name: 'info-calendar-long-text',
    async open(page, content) {
      const event = buildCalendarEvent({ title: LONG_NAME, startDate: '2026-11-30', endDate: '2026-12-04' });
      const calendarEvents = [{ ...event, id: 'long-name' }, ...content.calendarEvents];
      await replaceResponse(page, '/v1/content', { ...content, calendarEvents });
      await openCalendar(page);
    },
  },
  {
    name: 'info-contacts-long-text',
    async open(page, content) {
      const contact = buildContact({ id: 'long-name', name: LONG_NAME, note: LONG_NAME, url: 'https://example.edu' });
      await replaceResponse(page, '/v1/content', { ...content, contacts: [contact, ...content.contacts] });
      await openContacts(page);
    },
  },
  {
    name: 'info-cannot-dial',
    settings: { isDialingDisabled: true },
    async open(page) {
      await openContacts(page);
      await page
        .getByRole('button', { name: /^Call .+,/ })
        .first()
        .click();
      await page.getByText('Copy number').waitFor();
    },
  },
  {
    name: 'info-first-run',
    settings: { isOffline: true },
    async open(page) {
      await page.goto('/info');
      await page
        .getByText(/Connect once/)
        .last()
        .waitFor();
    },
  },
] satisfies Scene[];
