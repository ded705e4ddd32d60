import { ALERT_SEVERITIES } from '@campus-helper/core/api/weather';
import { z } from 'zod';
import { conditionSchema, percentageSchema, timestampMsSchema } from './forecast';
import { parseNwsIcon } from './nws-icons';

type UnitConversions = Record<string, (value: number) => number>;

const TO_CELSIUS: UnitConversions = { degC: (value) => value, degF: (value) => ((value - 32) * 5) / 9 };
const TO_KPH: UnitConversions = { 'km_h-1': (value) => value, 'm_s-1': (value) => value * 3.6 };

function convertUnit(value: number | null | undefined, unit: string, conversions: UnitConversions): number | null {
  return value == null ? null : (conversions[unit]?.(value) ?? null);
}

/** Parses `{ unitCode: "wmoUnit:degC", value }`. A missing value or an unknown unit becomes null. */
function createMeasurementSchema(conversions: UnitConversions) {
  return z
    .object({ unitCode: z.string(), value: z.number().nullable() })
    .transform(({ unitCode, value }) => convertUnit(value, unitCode.replace(/^.*:/, ''), conversions))
    .nullable()
    .default(null);
}

function createCollectionSchema<Properties>(propertiesSchema: z.ZodType<Properties>) {
  return z
    .object({ features: z.array(z.object({ properties: propertiesSchema })) })
    .transform((body) => body.features.map((feature) => feature.properties));
}

const temperatureC = createMeasurementSchema(TO_CELSIUS);
const percentage = z
  .object({ value: percentageSchema })
  .nullish()
  .transform((measurement) => measurement?.value ?? null);
const iconCode = z.string().nullish().transform(parseNwsIcon);
// These identifiers become path segments of later requests.
const identifier = z.string().regex(/^\w+$/);

export const pointSchema = z.object({ properties: z.object({ gridId: identifier, gridX: z.int(), gridY: z.int() }) });

export const stationsSchema = createCollectionSchema(z.object({ stationIdentifier: identifier }));

const periodSchema = z
  .object({
    startTime: timestampMsSchema,
    endTime: timestampMsSchema,
    isDaytime: z.boolean(),
    temperature: z.number().nullish(),
    temperatureUnit: z.enum(['F', 'C']),
    probabilityOfPrecipitation: percentage,
    relativeHumidity: percentage,
    icon: iconCode,
    shortForecast: conditionSchema,
  })
  .transform((period) => ({
    startMs: period.startTime,
    endMs: period.endTime,
    isDaytime: period.isDaytime,
    tempC: convertUnit(period.temperature, `deg${period.temperatureUnit}`, TO_CELSIUS),
    condition: period.shortForecast,
    iconCode: period.icon,
    precipPct: period.probabilityOfPrecipitation,
    humidity: period.relativeHumidity,
  }));

export const forecastSchema = z.object({
  properties: z.object({ updateTime: timestampMsSchema, periods: z.array(periodSchema) }),
});

export const observationsSchema = createCollectionSchema(
  z
    .object({
      timestamp: timestampMsSchema,
      temperature: temperatureC,
      heatIndex: temperatureC,
      windChill: temperatureC,
      windSpeed: createMeasurementSchema(TO_KPH),
      relativeHumidity: percentage,
      textDescription: conditionSchema,
      icon: iconCode,
    })
    .transform((record) => ({
      observedAtMs: record.timestamp,
      tempC: record.temperature,
      // heatIndex and windChill are null in mild weather, when the air feels like its temperature.
      feelsC: record.heatIndex ?? record.windChill ?? record.temperature,
      condition: record.textDescription,
      iconCode: record.icon,
      windKph: record.windSpeed,
      humidity: record.relativeHumidity,
    })),
);

export const alertsSchema = createCollectionSchema(
  z.object({
    id: z.string(),
    status: z.string(),
    messageType: z.string().nullish(),
    event: z.string(),
    severity: z.string().toLowerCase().pipe(z.enum(ALERT_SEVERITIES)).catch('unknown'),
    headline: z.string().nullish(),
    description: z.string().nullish(),
    instruction: z.string().nullish(),
    effective: timestampMsSchema,
    onset: timestampMsSchema.nullish(),
    expires: timestampMsSchema,
    ends: timestampMsSchema.nullish(),
  }),
);

export type NwsPeriod = z.infer<typeof periodSchema>;
export type NwsAlert = z.infer<typeof alertsSchema>[number];
