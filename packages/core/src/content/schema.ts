import { z } from 'zod';
import { boundsSchema, latitudeSchema, longitudeSchema } from '../geo/coordinate-schemas';

export const ALLERGENS = [
  'milk',
  'eggs',
  'fish',
  'shellfish',
  'tree-nuts',
  'peanuts',
  'wheat',
  'gluten',
  'soy',
  'sesame',
] as const;
export const DIET_TAGS = ['vegetarian', 'vegan', 'halal', 'kosher'] as const;

const text = z.string().trim();
const requiredText = text.min(1, 'must not be empty');
const date = text.pipe(z.iso.date('must be a date written YYYY-MM-DD'));
const time = text
  .regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)$/, 'must be a 24-hour time written HH:mm')
  .overwrite((value) => value.padStart(5, '0'));
const weekday = z.int().min(0).max(6).describe('0 is Sunday and 6 is Saturday.');
const amount = z.number().nonnegative('must not be negative');
const httpUrl = text.regex(/^https?:\/\/\S+$/i, 'must be an HTTP(S) URL');
const position = { lat: latitudeSchema, lon: longitudeSchema };
const schedule = { weekday, validFrom: date, validTo: date.nullish() };

const metaSchema = z.object({
  version: z.int().nonnegative().describe('Raise it with every change.'),
  publishedAt: text.pipe(z.iso.datetime({ offset: true, error: 'must be a time such as 2026-08-01T12:00:00Z' })),
  schoolYear: text.regex(/^\d{4}-\d{2}$/, 'must be written like 2026-27'),
  schoolYearStart: date.nullish(),
});

const campusSchema = z.object({
  name: requiredText,
  town: requiredText,
  timeZone: requiredText.describe('An IANA name, such as America/New_York.'),
  ...position,
  bounds: boundsSchema,
});

const hallSchema = z.object({
  id: requiredText,
  name: requiredText,
  area: text,
  ...position,
  phone: text.nullish(),
  addressText: text,
  priceNote: text,
  sortOrder: z.int(),
  buildingId: requiredText.nullish(),
  prices: z.array(z.object({ label: requiredText, price: amount })).nullish(),
});

const hoursRuleSchema = z.object({
  id: requiredText,
  hallId: requiredText,
  ...schedule,
  opens: time,
  closes: time.describe('A time before opens is on the next day; the same time means 24 hours.'),
  closedNote: text.nullish().describe("Cancels the date's periods, or only those of this rule's label."),
  label: text.nullish().describe('A meal period or a venue inside the hall.'),
});

const menuItemSchema = z.object({
  id: requiredText,
  hallId: requiredText,
  category: requiredText,
  name: requiredText,
  price: amount.nullish(),
  servingText: text,
  calories: amount.nullish(),
  fatG: amount.nullish(),
  satFatG: amount.nullish(),
  carbsG: amount.nullish(),
  sugarG: amount.nullish(),
  proteinG: amount.nullish(),
  sodiumMg: amount.nullish(),
  allergens: z
    .array(text.pipe(z.enum(ALLERGENS)))
    .nullish()
    .describe('Absent means unknown; [] means none is declared.'),
  dietTags: z.array(text.pipe(z.enum(DIET_TAGS))).nullish(),
});

const menuSchema = z.object({
  id: requiredText,
  hallId: requiredText,
  label: requiredText,
  ...schedule,
  itemIds: z.array(text),
});

const buildingSchema = z.object({
  id: requiredText,
  name: requiredText,
  abbrev: text.nullish(),
  category: requiredText,
  ...position,
  entranceLat: latitudeSchema.nullish(),
  entranceLon: longitudeSchema.nullish(),
  aliases: z.array(requiredText).nullish(),
  addressText: text.nullish(),
  entrances: z.array(z.object({ ...position, stepFree: z.boolean().nullish() })).nullish(),
});

const contactSchema = z.object({
  id: requiredText,
  group: requiredText,
  name: requiredText,
  phone: requiredText.describe('E.164, such as +18145550111, or a short code such as 911.'),
  note: text.nullish(),
  url: httpUrl.nullish(),
  emergency: z.boolean(),
});

const calendarEventSchema = z.object({
  id: requiredText,
  title: requiredText,
  startDate: date,
  endDate: date.nullish(),
  termLabel: text,
});

const feedAccountSchema = z.object({
  handle: requiredText,
  displayName: requiredText,
  feedUrl: httpUrl.nullish().describe('An RSS or Atom feed that is read instead of X.'),
});

/** Compiled, the large sections parse several times faster without a JIT. Compiling on first use spares the launch. */
function compileLazily<Schema extends z.ZodType>(schema: Schema) {
  return z.lazy(() => z.compile(schema));
}

/** The shape of `content.json`. In an optional field, `null` means the same as absent. */
export const contentSchema = z.object({
  meta: metaSchema,
  campus: campusSchema,
  halls: z.array(hallSchema),
  hoursRules: z.array(hoursRuleSchema),
  menuItems: z.array(compileLazily(menuItemSchema)),
  menus: z.array(compileLazily(menuSchema)).nullish(),
  buildings: z.array(buildingSchema),
  contacts: z.array(contactSchema),
  calendarEvents: z.array(calendarEventSchema),
  feedAccounts: z.array(feedAccountSchema),
});

export type Allergen = (typeof ALLERGENS)[number];
export type DietTag = (typeof DIET_TAGS)[number];
export type Content = z.infer<typeof contentSchema>;
export type ContentMeta = z.infer<typeof metaSchema>;
export type Campus = z.infer<typeof campusSchema>;
export type Hall = z.infer<typeof hallSchema>;
export type HoursRule = z.infer<typeof hoursRuleSchema>;
export type MenuItem = z.infer<typeof menuItemSchema>;
export type Menu = z.infer<typeof menuSchema>;
export type Building = z.infer<typeof buildingSchema>;
export type Contact = z.infer<typeof contactSchema>;
export type CalendarEvent = z.infer<typeof calendarEventSchema>;
export type FeedAccount = z.infer<typeof feedAccountSchema>;
