import { TRAVEL_MODES, type RouteRequest } from '@campus-helper/core/api/route';
import { z } from 'zod';
import { ApiError } from '../api-error';

const MAX_BUILDING_ID_LENGTH = 200;
const MAX_QUOTED_LENGTH = 60;
const DECIMAL = String.raw`\s*[-+]?\d+(?:\.\d+)?(?:e[-+]?\d+)?\s*`;
const COORDINATES_ERROR = 'must be "lat,lon", with lat from -90 to 90 and lon from -180 to 180';

const coordinatesSchema = z
  .string(COORDINATES_ERROR)
  .regex(new RegExp(`^${DECIMAL},${DECIMAL}$`), COORDINATES_ERROR)
  .transform((text) => {
    const [lat, lon] = text.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  })
  .refine(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180, COORDINATES_ERROR);

const BUILDING_ID_ERROR = `must be one id of at most ${MAX_BUILDING_ID_LENGTH} characters`;
const buildingIdSchema = z.string(BUILDING_ID_ERROR).max(MAX_BUILDING_ID_LENGTH, BUILDING_ID_ERROR).optional();

const querySchema = z.object({
  from: coordinatesSchema,
  to: coordinatesSchema,
  mode: z.enum(TRAVEL_MODES, 'must be "walk" or "bike"'),
  fromBuildingId: buildingIdSchema,
  toBuildingId: buildingIdSchema,
  avoidStairs: z
    .enum(['true', 'false'], 'must be "true" or "false"')
    .optional()
    .transform((text) => text === 'true'),
});

/** A repeated parameter is an array. */
export type RouteQuery = Record<string, string | string[] | undefined>;

function describeValue(value: RouteQuery[string]): string {
  if (value === undefined) return 'nothing';
  return Array.isArray(value) ? `${value.length} values` : JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH));
}

/** @throws ApiError with status 400, which names every malformed parameter. */
export function parseRouteQuery(query: RouteQuery): RouteRequest {
  const result = querySchema.safeParse(query);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${message}; received ${describeValue(query[name])}`;
  });
  throw new ApiError(400, 'bad_request', [...new Set(problems)].join('. '));
}
