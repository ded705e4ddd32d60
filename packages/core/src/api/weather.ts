import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../time/durations';

/** A snapshot of this age is stale: it is refreshed, and shown with its age meanwhile. */
export const WEATHER_STALE_AGE_MS = 30 * MINUTE_MS;
/** A snapshot of this age is no longer served or shown. */
export const WEATHER_MAX_AGE_MS = DAY_MS;

export const FORECAST_DAY_COUNT = 7;
export const FORECAST_HOUR_COUNT = 24;

/** Independent of the provider and of the time of day; `isDaylight` selects the sun or the moon. */
const WEATHER_ICON_CODES = [
  'clear',
  'partly-cloudy',
  'cloudy',
  'fog',
  'haze',
  'wind',
  'drizzle',
  'rain',
  'thunderstorm',
  'snow',
  'sleet',
  'hot',
  'cold',
  'unknown',
] as const;

export const ALERT_SEVERITIES = ['extreme', 'severe', 'moderate', 'minor', 'unknown'] as const;

const timestamp = z.iso.datetime({ offset: true });
const percentage = z.int().min(0).max(100);
// A code that a later server adds must not make an installed app reject the response.
const iconCodeSchema = z.enum(WEATHER_ICON_CODES).catch('unknown');

const weatherHourSchema = z.object({
  startsAt: timestamp,
  tempC: z.number().nullable(),
  condition: z.string().nullable(),
  iconCode: iconCodeSchema,
  precipPct: percentage.nullable(),
  isDaylight: z.boolean(),
});

const weatherDaySchema = z.object({
  /** The date in the campus time zone. */
  date: z.iso.date(),
  highC: z.number().nullable(),
  lowC: z.number().nullable(),
  condition: z.string().nullable(),
  iconCode: iconCodeSchema,
  precipPct: percentage.nullable(),
  /** `sunriseAt` and `sunsetAt` are null during polar day and polar night. */
  sunriseAt: timestamp.nullable(),
  sunsetAt: timestamp.nullable(),
});

const weatherAlertSchema = z.object({
  id: z.string(),
  /** The kind of alert, such as "Winter Storm Warning". */
  event: z.string(),
  severity: z.enum(ALERT_SEVERITIES).catch('unknown'),
  headline: z.string().nullable(),
  /** Paragraphs are separated by a blank line. */
  description: z.string(),
  instruction: z.string().nullable(),
  /** The issuer of the alert, which can differ from the provider of the forecast. */
  attribution: z.string(),
  /** Can be in the future: a watch is issued before its hazard begins. */
  startsAt: timestamp,
  /** A cached alert must be hidden from this time on. */
  endsAt: timestamp,
});

/** The body of `GET /v1/weather`. A null measurement is one that the provider did not report. */
export const weatherSnapshotSchema = z.object({
  /** When the backend read the provider, so the age includes the time in the backend's cache. */
  fetchedAt: timestamp,
  observedAt: timestamp,
  tempC: z.number(),
  feelsC: z.number().nullable(),
  condition: z.string().nullable(),
  iconCode: iconCodeSchema,
  windKph: z.number().nullable(),
  humidity: percentage.nullable(),
  /** Whether the sun was up at `fetchedAt`. */
  isDaylight: z.boolean(),
  /** Up to 24 hours from the one that contains `fetchedAt`; empty when the hourly forecast failed. */
  hours: z.array(weatherHourSchema),
  /** Seven consecutive dates from the campus date of `fetchedAt`. */
  days: z.array(weatherDaySchema),
  /** Most severe first. */
  alerts: z.array(weatherAlertSchema),
  /** The complete line to display, such as "Powered by WeatherBug". */
  attribution: z.string(),
  /** True for the invented data of the development server, which the app labels as a sample. */
  isSample: z.boolean(),
});

export type WeatherIconCode = (typeof WEATHER_ICON_CODES)[number];
export type WeatherHour = z.infer<typeof weatherHourSchema>;
export type WeatherDay = z.infer<typeof weatherDaySchema>;
export type WeatherAlert = z.infer<typeof weatherAlertSchema>;
export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;
