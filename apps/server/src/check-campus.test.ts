import { spawnSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Content } from '@campus-helper/core/content/schema';
import { expect, onTestFinished, test } from 'vitest';
import { buildHall, buildHoursRule, buildMenuItem } from '../../../test/builders/content';
import {
  createBackendEnvironment,
  readCampusContent,
  SAMPLE_CAMPUS_DIRECTORY,
} from '../../../test/support/backend-environment';

const sampleContent = await readCampusContent(SAMPLE_CAMPUS_DIRECTORY);

function runCheck(...commandArguments: string[]) {
  const scriptPath = join(import.meta.dirname, 'check-campus.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], { encoding: 'utf8' });
}

/** Copies the sample campus, with one empty hall in place of its dining sections. */
async function createCampus(overrides: Partial<Content>): Promise<string> {
  const { lat, lon } = sampleContent.campus;
  const dining = { halls: [buildHall({ lat, lon })], hoursRules: [], menuItems: [], menus: [] };
  const environment = await createBackendEnvironment({ content: { ...sampleContent, ...dining, ...overrides } });
  onTestFinished(environment.dispose);
  return environment.campusDirectory;
}

test('lists the errors of both files and exits with 1', async () => {
  const directory = await createCampus({ menuItems: [buildMenuItem({ hallId: 'd3' })] });
  await rm(join(directory, 'map.osm'));

  const { status, stdout } = runCheck(directory);

  expect(status).toBe(1);
  expect(stdout).toMatch(/Errors \(2\)\n {2}menuItems\[0\]\.hallId: no hall has id "d3"\n.*no map file found/);
});

test('groups warnings by kind and exits with 0', async () => {
  const menuItems = [...'abcdefg'].map((id) => buildMenuItem({ id, calories: 3000 }));

  const { status, stdout } = runCheck(await createCampus({ menuItems }));

  expect(status).toBe(0);
  expect(stdout).toMatch(/Warning: Over 2,000 kcal a serving \(7\)\n(.+\n){5} {2}… and 2 more/);
});

test("prints every hall's hours for --date", async () => {
  const hoursRules = [
    buildHoursRule({ label: 'Grill', opens: '18:00', closes: '02:00' }),
    buildHoursRule({ label: 'Deli', closedNote: 'Repairs' }),
  ];

  const { stdout } = runCheck(await createCampus({ hoursRules }), '--date', '2026-12-02');

  expect(stdout.split('\n').slice(0, 4)).toEqual([
    'Hours on Wednesday 2026-12-02',
    '  The Commons: 18:00–02:00 next day',
    '    Grill: 18:00–02:00 next day',
    '    Deli: closed (Repairs)',
  ]);
});

test('rejects a malformed --date with the usage', () => {
  expect(runCheck(SAMPLE_CAMPUS_DIRECTORY, '--date', '12/02/2026')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('--date must be a date written YYYY-MM-DD; received "12/02/2026"\nUsage:'),
  });
});
