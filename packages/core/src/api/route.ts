import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo/coordinate-schemas';
import type { Coordinates } from '../geo/coordinates';

export const TRAVEL_MODES = ['walk', 'bike'] as const;

const MANEUVERS = [
  'depart',
  'straight',
  'slight-left',
  'left',
  'sharp-left',
  'slight-right',
  'right',
  'sharp-right',
  'u-turn',
  'cross',
  'stairs',
  'dismount',
  'remount',
  'arrive',
] as const;

/** The `code` of a 422 response from `/v1/route`. */
export const ROUTE_ERROR_CODES = ['start_off_campus', 'destination_off_campus', 'no_route'] as const;

const amount = z.number().nonnegative();

// An installed app outlives a server release, so each enumeration below reads an unknown value as a neutral one.
const entranceAccessSchema = z.enum(['step-free', 'steps', 'unknown']).catch('unknown');

const routeStepSchema = z.object({
  text: z.string(),
  maneuver: z.enum(MANEUVERS).catch('straight'),
  /** The point of `geometry` at which the maneuver happens. */
  geometryIndex: z.int().nonnegative(),
  /** From this maneuver to the next one; 0 for the last step. */
  distanceM: amount,
  durationS: amount,
});

const roughStretchSchema = z.object({
  /** Completes a sentence such as "Unpaved for 40 m on ...": "Mill Lane", "the path by Alder Hall". */
  name: z.string(),
  surface: z.enum(['unpaved', 'rough']).catch('rough'),
  distanceM: amount,
});

export const routeResultSchema = z
  .object({
    mode: z.enum(TRAVEL_MODES),
    distanceM: amount,
    durationS: amount,
    /** `[lat, lon]` pairs. A route whose start is its destination has one point, and one `arrive` step. */
    geometry: z.array(z.tuple([latitudeSchema, longitudeSchema])).min(1),
    steps: z.array(routeStepSchema).min(1),
    /** Present when the request has `fromBuildingId`. */
    fromEntrance: entranceAccessSchema.optional(),
    /** Present when the request has `toBuildingId`. */
    toEntrance: entranceAccessSchema.optional(),
    /** The surfaces that an `avoidStairs` route could not avoid; empty for any other route. */
    roughStretches: z.array(roughStretchSchema).default([]),
    fetchedAt: z.iso.datetime({ offset: true }),
  })
  .refine(({ geometry, steps }) => steps.every((step) => step.geometryIndex < geometry.length), {
    error: 'steps[].geometryIndex must be less than geometry.length',
  });

export type TravelMode = (typeof TRAVEL_MODES)[number];
export type Maneuver = (typeof MANEUVERS)[number];
export type RouteErrorCode = (typeof ROUTE_ERROR_CODES)[number];
export type EntranceAccess = z.infer<typeof entranceAccessSchema>;
export type RouteStep = z.infer<typeof routeStepSchema>;
export type RoughStretch = z.infer<typeof roughStretchSchema>;
export type RouteResult = z.infer<typeof routeResultSchema>;

/** What the router computes. The caller, who has the clock, adds `fetchedAt`. */
export type Route = Omit<RouteResult, 'fetchedAt'>;

export interface RouteRequest {
  from: Coordinates;
  to: Coordinates;
  mode: TravelMode;
  /** The router starts at this building's best entrance. It uses `from` when its graph lacks the id. */
  fromBuildingId?: string;
  /** The router ends at this building's best entrance. It uses `to` when its graph lacks the id. */
  toBuildingId?: string;
  avoidStairs: boolean;
}

export type RouteOutcome = { kind: 'found'; route: Route } | { kind: 'failed'; code: RouteErrorCode };

// Six decimals resolve 11 cm, and toFixed never writes an exponent for a coordinate.
function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/** Returns the path and query of the `GET` request for a route. */
export function getRoutePath({ from, to, mode, fromBuildingId, toBuildingId, avoidStairs }: RouteRequest): string {
  const parameters = [`from=${formatCoordinates(from)}`, `to=${formatCoordinates(to)}`, `mode=${mode}`];
  if (fromBuildingId) parameters.push(`fromBuildingId=${encodeURIComponent(fromBuildingId)}`);
  if (toBuildingId) parameters.push(`toBuildingId=${encodeURIComponent(toBuildingId)}`);
  if (avoidStairs) parameters.push('avoidStairs=true');
  return `/v1/route?${parameters.join('&')}`;
}
