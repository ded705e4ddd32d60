import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import { REPOSITORY_ROOT } from '../support/backend-environment';
import { runExpoCommand } from '../support/expo-command';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview and serves it on loopback. With PREVIEW_URL set, it uses that running preview instead. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => undefined };

  const outputDirectory = await mkdtemp(join(tmpdir(), 'campus-preview-'));
  const exportArguments = ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  await runExpoCommand(join(REPOSITORY_ROOT, 'dev/preview'), exportArguments, { NODE_ENV: 'production' });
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
