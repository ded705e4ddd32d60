import type { Content } from '@campus-helper/core/content/schema';

export type ContentDownload = { kind: 'unchanged' } | { kind: 'changed'; content: Content; etag: string | null };

export interface ContentService {
  /** `cachedEtag` identifies the copy on the device, if there is one. */
  fetchContent: (cachedEtag: string | null) => Promise<ContentDownload>;
}

/** The backend's services. Each method rejects with a `ServiceError`. */
export interface Services {
  contentService: ContentService;
}
