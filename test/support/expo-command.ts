import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Keeps Expo's commands off the network. */
const OFFLINE_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export async function runExpoCommand(
  projectDirectory: string,
  args: string[],
  variables: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)('npx', ['--no', 'expo', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_VARIABLES, ...variables },
  });
}
