import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { contentSchema, type Content } from '@campus-helper/core/content/schema';
import type { FastifyBaseLogger } from 'fastify';

export interface ContentStatus {
  version: number;
  /** Why the file on disk is not the one being served, or null. */
  rejection: string | null;
}

export interface ContentStore {
  /** Returns the last valid content. The object's identity changes only with its version. */
  getContent(): Content;
  /** Calls `listener` after each newer version is accepted. */
  subscribe(listener: (content: Content) => void): void;
  getStatus(): ContentStatus;
  close(): void;
}

export async function openContentStore(campusDirectory: string, log: FastifyBaseLogger): Promise<ContentStore> {
  const content = contentSchema.parse(JSON.parse(await readFile(join(campusDirectory, 'content.json'), 'utf8')));
  const listeners: ((content: Content) => void)[] = [];
  log.info({ version: content.meta.version }, 'Content loaded');
  return {
    getContent: () => content,
    subscribe: (listener) => listeners.push(listener),
    getStatus: () => ({ version: content.meta.version, rejection: null }),
    close: () => listeners.splice(0),
  };
}
