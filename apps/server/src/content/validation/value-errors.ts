import { boundsSchema } from '@campus-helper/core/geo/coordinate-schemas';
import { isInsideBounds } from '@campus-helper/core/geo/coordinates';
import { matchesAnyDate } from '@campus-helper/core/hours/schedule';
import { isShortCode, parsePhoneNumber } from '@campus-helper/core/phone/phone-number';
import { IANAZone } from 'luxon';
import type { PartialContent } from './check-shape';
import { formatValue } from './problems';

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** Finds the invalid values that the schema lets through, because checking them would slow down every phone. */
export function* findValueErrors(content: PartialContent): Generator<string> {
  yield* findCampusErrors(content);
  yield* findPositionErrors(content);
  yield* findEntranceErrors(content);
  yield* findScheduleErrors(content);
  yield* findEventErrors(content);
  yield* findPhoneErrors(content);
  yield* findUrlErrors(content);
}

function* findCampusErrors({ meta, campus }: PartialContent): Generator<string> {
  const [startYear, endYear] = meta?.schoolYear?.split('-').map(Number) ?? [];
  if (startYear !== undefined && (startYear + 1) % 100 !== endYear) {
    yield `meta.schoolYear: must name two consecutive years; received ${formatValue(meta?.schoolYear)}`;
  }
  if (campus?.timeZone && !IANAZone.isValidZone(campus.timeZone)) {
    yield `campus.timeZone: must be an IANA time zone such as America/New_York; received ${formatValue(campus.timeZone)}`;
  }
}

function* findPositionErrors(content: PartialContent): Generator<string> {
  const bounds = boundsSchema.safeParse(content.campus?.bounds).data;
  if (!bounds) return;
  if (bounds.south >= bounds.north || bounds.west >= bounds.east) {
    yield `campus.bounds: south must be less than north, and west less than east; received ${JSON.stringify(bounds)}`;
    return;
  }
  for (const section of ['halls', 'buildings'] as const) {
    for (const [index, { lat, lon }] of (content[section] ?? []).entries()) {
      if (lat !== undefined && lon !== undefined && !isInsideBounds({ lat, lon }, bounds)) {
        yield `${section}[${index}]: lat ${lat}, lon ${lon} is outside campus.bounds`;
      }
    }
  }
}

function* findEntranceErrors({ buildings = [] }: PartialContent): Generator<string> {
  for (const [index, { entranceLat, entranceLon }] of buildings.entries()) {
    if ((entranceLat == null) !== (entranceLon == null)) {
      yield `buildings[${index}]: needs both entranceLat and entranceLon, or neither; received only ${entranceLat ?? entranceLon}`;
    }
  }
}

function* findScheduleErrors(content: PartialContent): Generator<string> {
  for (const section of ['hoursRules', 'menus'] as const) {
    for (const [index, { weekday, validFrom, validTo }] of (content[section] ?? []).entries()) {
      if (!validFrom || !validTo) continue;
      if (validTo < validFrom) {
        yield `${section}[${index}].validTo: "${validTo}" is before validFrom "${validFrom}"`;
      } else if (weekday !== undefined && !matchesAnyDate({ weekday, validFrom, validTo })) {
        yield `${section}[${index}].weekday: no date from ${validFrom} to ${validTo} is a ${WEEKDAY_NAMES[weekday]} (${weekday})`;
      }
    }
  }
}

function* findEventErrors({ calendarEvents = [] }: PartialContent): Generator<string> {
  for (const [index, { startDate, endDate }] of calendarEvents.entries()) {
    if (startDate && endDate && endDate < startDate) {
      yield `calendarEvents[${index}].endDate: "${endDate}" is before startDate "${startDate}"`;
    }
  }
}

function* findPhoneErrors({ halls = [], contacts = [] }: PartialContent): Generator<string> {
  for (const [index, { phone }] of halls.entries()) {
    if (phone && !parsePhoneNumber(phone)) {
      yield `halls[${index}].phone: must be a phone number such as +18145550111; received ${formatValue(phone)}`;
    }
  }
  for (const [index, { phone }] of contacts.entries()) {
    if (phone && !isShortCode(phone) && !(phone.startsWith('+') && parsePhoneNumber(phone))) {
      yield `contacts[${index}].phone: must be E.164 (+18145550111) or a three-digit short code; received ${formatValue(phone)}`;
    }
  }
}

function* findUrlErrors({ contacts = [], feedAccounts = [] }: PartialContent): Generator<string> {
  const urlFields = [
    ...contacts.map(({ url }, index) => ({ path: `contacts[${index}].url`, url })),
    ...feedAccounts.map(({ feedUrl }, index) => ({ path: `feedAccounts[${index}].feedUrl`, url: feedUrl })),
  ];
  for (const { path, url } of urlFields) {
    if (url && !URL.canParse(url)) yield `${path}: must be an HTTP(S) URL; received ${formatValue(url)}`;
  }
}
