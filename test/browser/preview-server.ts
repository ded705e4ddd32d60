import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { REPOSITORY_ROOT } from '../support/backend-environment';

export const EXPO_OFFLINE_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview and serves it on loopback. With PREVIEW_URL set, it uses that running preview instead. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => undefined };

  const outputDirectory = await mkdtemp(join(tmpdir(), 'campus-preview-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: join(REPOSITORY_ROOT, 'dev/preview'),
      env: { ...process.env, ...EXPO_OFFLINE_VARIABLES, NODE_ENV: 'production' },
    },
  );
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
