import { resolve } from 'node:path';
import { z } from 'zod';

const REPOSITORY_ROOT = resolve(import.meta.dirname, '../../..');

/** One NAT address can carry a whole campus at a class change. */
const DEFAULT_RATE_LIMIT_PER_MINUTE = 30_000;

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

const directory = (schema: z.ZodType<string, string | undefined>) =>
  schema.transform((path) => resolve(REPOSITORY_ROOT, path));
const wholeNumber = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);
const baseUrl = z
  .url({ protocol: /^https?$/, error: 'must be an HTTP(S) URL' })
  .transform((url) => url.replace(/\/+$/, ''));
const addressRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const addressRanges = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .refine(
    (entries) => entries.every((entry) => addressRange.safeParse(entry).success),
    'must be a comma-separated list of IP addresses or CIDR ranges',
  );

const environmentSchema = z.object({
  CAMPUS_DIRECTORY: directory(z.string('is required: the directory that holds content.json and the map file')),
  STATE_DIRECTORY: directory(z.string().default('.state')),
  HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name').default('127.0.0.1'),
  PORT: wholeNumber.pipe(z.number().max(65_535, 'must be at most 65535')).default(3000),
  WEATHERBUG_API_KEY: z.string().optional(),
  X_BEARER_TOKEN: z.string().optional(),
  WEATHERBUG_BASE_URL: baseUrl.optional(),
  NWS_BASE_URL: baseUrl.optional(),
  X_BASE_URL: baseUrl.optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber.default(DEFAULT_RATE_LIMIT_PER_MINUTE),
  TRUSTED_PROXIES: addressRanges.default([]),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export type Environment = Record<string, string | undefined>;

export type Config = ReturnType<typeof parseConfig>;

/**
 * Validates the environment variables. A blank variable counts as unset, and a relative path starts at the
 * repository root. An undefined base URL means the provider's own host.
 */
export function parseConfig(environment: Environment) {
  const variables: Environment = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    throw new Error(error.issues.map((issue) => describeIssue(issue, variables)).join('\n'));
  }
  return {
    campusDirectory: data.CAMPUS_DIRECTORY,
    stateDirectory: data.STATE_DIRECTORY,
    host: data.HOST,
    port: data.PORT,
    weatherBugApiKey: data.WEATHERBUG_API_KEY,
    xBearerToken: data.X_BEARER_TOKEN,
    weatherBugBaseUrl: data.WEATHERBUG_BASE_URL,
    nwsBaseUrl: data.NWS_BASE_URL,
    xBaseUrl: data.X_BASE_URL,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
  };
}

function describeIssue(issue: z.core.$ZodIssue, variables: Environment): string {
  const name = String(issue.path[0]);
  const value = variables[name];
  // A URL can embed credentials, so its value is not repeated.
  const showsValue = value !== undefined && !name.endsWith('_URL');
  return `${name} ${issue.message}${showsValue ? `; received ${JSON.stringify(value)}` : ''}`;
}
