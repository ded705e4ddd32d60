import { SECOND_MS } from '@campus-helper/core/time/durations';
import closeWithGrace from 'close-with-grace';
import type { RunningServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;

/** Runs a server until SIGINT or SIGTERM. A failed start prints its message and exits with status 1. */
export async function runServerProcess(start: () => Promise<RunningServer>): Promise<void> {
  let server: RunningServer;
  try {
    server = await start();
  } catch (error) {
    console.error(`The backend cannot start:\n${error instanceof Error ? error.message : String(error)}`);
    process.exit(1);
  }
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });
}
