import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { parseConfig } from './config';
import { createLoggerOptions } from './logging';

test('removes a secret that an error quotes, whether plain or URL-encoded', () => {
  const config = parseConfig({ CAMPUS_DIRECTORY: 'unused', WEATHERBUG_API_KEY: 'a/key', X_BEARER_TOKEN: 'a-token' });
  const lines: string[] = [];
  const stream = { write: (line: string) => lines.push(line) };
  const { log } = Fastify({ logger: { ...createLoggerOptions(config), stream } });

  log.error(new Error('Bearer a-token failed for ?key=a%2Fkey'));

  expect(lines.map((line) => JSON.parse(line).msg)).toEqual(['Bearer [Redacted] failed for ?key=[Redacted]']);
});
