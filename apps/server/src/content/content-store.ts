import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Content } from '@campus-helper/core/content/schema';
import type { FastifyBaseLogger } from 'fastify';
import { pollFile, readFileSignature } from '../poll-file';
import { CONTENT_FILE_NAME, loadContentFile } from './content-file';

const MAX_STATUS_ERROR_COUNT = 20;

interface ContentStatus {
  version: number;
  /** Why the file on disk is not the one being served, with its first errors. */
  rejection: { errorCount: number; errors: string[] } | null;
}

export interface ContentStore {
  /** Returns the last valid content. The object's identity changes only with its version. */
  getContent(): Content;
  /** Calls `listener` after each newer version is accepted. */
  subscribe(listener: (content: Content) => void): void;
  getStatus(): ContentStatus;
  close(): void;
}

/** Loads the content file and follows its changes. Rejects, listing every error, when the first load fails. */
export async function openContentStore(campusDirectory: string, log: FastifyBaseLogger): Promise<ContentStore> {
  const path = join(campusDirectory, CONTENT_FILE_NAME);
  const signature = await readFileSignature(path);
  const report = await loadContentFile(campusDirectory);
  if (!report.content) throw new Error([`${path} has errors:`, ...report.errors].join('\n  '));
  log.info({ version: report.content.meta.version, warningCount: report.warnings.length }, 'Content loaded');

  let content = report.content;
  let rejection: ContentStatus['rejection'] = null;
  const listeners: ((content: Content) => void)[] = [];

  function rejectFile(errors: string[]): void {
    rejection = { errorCount: errors.length, errors: errors.slice(0, MAX_STATUS_ERROR_COUNT) };
    log.error(rejection, `Content rejected; still serving version ${content.meta.version}`);
  }

  async function reloadContent(): Promise<void> {
    const { content: candidate, errors, warnings } = await loadContentFile(campusDirectory);
    if (!candidate) return rejectFile(errors);

    rejection = null;
    if (isDeepStrictEqual(candidate, content)) return;
    const { version } = candidate.meta;
    if (version <= content.meta.version) {
      return rejectFile([`meta.version: must be above ${content.meta.version} after a change; received ${version}`]);
    }

    content = candidate;
    log.info({ version, warningCount: warnings.length }, 'Content loaded');
    for (const listener of listeners) listener(content);
  }

  const stopPolling = pollFile(path, signature, () =>
    reloadContent().catch((error: unknown) => log.error({ err: error }, 'Content reload failed')),
  );

  return {
    getContent: () => content,
    subscribe: (listener) => listeners.push(listener),
    getStatus: () => ({ version: content.meta.version, rejection }),
    close: stopPolling,
  };
}
