import { contentSchema } from '@campus-helper/core/content/schema';
import type { ContentDownload, ContentService } from '../adapters/services';
import type { HttpClient } from './http-client';

const CONTENT_TIMEOUT_MS = 30_000;

async function readDownload(response: Response): Promise<ContentDownload> {
  if (response.status === 304) return { kind: 'unchanged' };
  return { kind: 'changed', content: contentSchema.parse(await response.json()), etag: response.headers.get('ETag') };
}

export function createHttpContentService(client: HttpClient): ContentService {
  return {
    fetchContent: (cachedEtag) =>
      client.get('/v1/content', readDownload, {
        timeoutMs: CONTENT_TIMEOUT_MS,
        headers: cachedEtag ? { 'If-None-Match': cachedEtag } : {},
      }),
  };
}
