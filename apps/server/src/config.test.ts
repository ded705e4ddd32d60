import { join } from 'node:path';
import { expect, test } from 'vitest';
import { REPOSITORY_ROOT } from '../../../test/support/backend-environment';
import { parseConfig } from './config';

const REQUIRED_VARIABLES = { CAMPUS_DIRECTORY: '/srv/campus' };

test('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({ host: '127.0.0.1', port: 3000, trustedProxies: [] });
});

test('resolves a relative path from the repository root', () => {
  expect(parseConfig({ CAMPUS_DIRECTORY: 'campus' }).campusDirectory).toBe(join(REPOSITORY_ROOT, 'campus'));
});

test('treats a blank variable as unset', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, X_BEARER_TOKEN: ' ' }).xBearerToken).toBeUndefined();
});

test.each([
  ['CAMPUS_DIRECTORY', undefined, 'CAMPUS_DIRECTORY is required'],
  ['PORT', '80a', 'PORT must be a whole number; received "80a"'],
  ['PORT', '70000', 'PORT must be at most 65535; received "70000"'],
  ['HOST', 'http://localhost', 'HOST must be an IP address or a host name'],
  ['RATE_LIMIT_PER_MINUTE', '-1', 'RATE_LIMIT_PER_MINUTE must be a whole number; received "-1"'],
  ['TRUSTED_PROXIES', 'true', 'TRUSTED_PROXIES must be a comma-separated list of IP addresses or CIDR ranges'],
  ['LOG_LEVEL', 'loud', 'LOG_LEVEL must be one of fatal, error'],
])('rejects %s=%s with a message that names the variable', (name, value, expectedMessage) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(expectedMessage);
});

test('does not repeat an invalid URL, which may embed credentials', () => {
  const variables = { ...REQUIRED_VARIABLES, X_BASE_URL: 'ftp://user:password@127.0.0.1' };

  expect(() => parseConfig(variables)).toThrow(/^X_BASE_URL must be an HTTP\(S\) URL$/);
});
