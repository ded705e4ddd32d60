import { cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { contentSchema, type Content } from '@campus-helper/core/content/schema';
import type { Environment } from '../../apps/server/src/config';
import { startMockServer } from '../mock-providers/mock-server';

export const REPOSITORY_ROOT = resolve(import.meta.dirname, '../..');
export const SAMPLE_CAMPUS_DIRECTORY = join(REPOSITORY_ROOT, 'dev/sample-campus');

const BASE_URL_VARIABLES = ['WEATHERBUG_BASE_URL', 'NWS_BASE_URL', 'X_BASE_URL'];

export interface BackendOptions {
  /** The campus to copy; the sample campus by default. */
  campusDirectory?: string;
  /** Replaces the copy's content file. */
  content?: Content;
  /** Further variables, such as the base URL of a mock provider. */
  variables?: Environment;
}

export interface BackendEnvironment {
  variables: Environment;
  /** The temporary copy that the backend reads. */
  campusDirectory: string;
  /** The content at the start. */
  content: Content;
  /** Replaces the copy's content file atomically. */
  publishContent(content: Content): Promise<void>;
  dispose(): Promise<void>;
}

export async function readCampusContent(campusDirectory: string): Promise<Content> {
  const bytes = await readFile(join(campusDirectory, 'content.json'));
  return contentSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}

/**
 * Prepares a temporary campus and the variables for a backend that reaches loopback only: every provider URL and
 * `feedUrl` that is not already on loopback points to a local server that answers 503.
 */
export async function createBackendEnvironment(options: BackendOptions = {}): Promise<BackendEnvironment> {
  const sourceDirectory = options.campusDirectory ?? SAMPLE_CAMPUS_DIRECTORY;
  const content = options.content ?? (await readCampusContent(sourceDirectory));
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'campus-backend-'));
  const campusDirectory = join(temporaryDirectory, 'campus');
  await cp(sourceDirectory, campusDirectory, { recursive: true, dereference: true });

  const failingProvider = await startMockServer(() => ({ status: 503 }));
  const restrictToLoopback = (url?: string) =>
    url && new URL(url).hostname === '127.0.0.1' ? url : failingProvider.url;

  async function publishContent(newContent: Content): Promise<void> {
    const feedAccounts = newContent.feedAccounts.map((account) =>
      account.feedUrl ? { ...account, feedUrl: restrictToLoopback(account.feedUrl) } : account,
    );
    const draftPath = join(temporaryDirectory, 'content.json');
    await writeFile(draftPath, JSON.stringify({ ...newContent, feedAccounts }));
    await rename(draftPath, join(campusDirectory, 'content.json'));
  }
  await publishContent(content);

  return {
    variables: {
      CAMPUS_DIRECTORY: campusDirectory,
      STATE_DIRECTORY: join(temporaryDirectory, 'state'),
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '0',
      LOG_LEVEL: 'silent',
      ...options.variables,
      ...Object.fromEntries(BASE_URL_VARIABLES.map((name) => [name, restrictToLoopback(options.variables?.[name])])),
    },
    campusDirectory,
    content,
    publishContent,
    async dispose() {
      failingProvider.close();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
