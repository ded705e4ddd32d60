import type { Content } from '@campus-helper/core/content/schema';
import { HOUR_MS } from '@campus-helper/core/time/durations';
import { useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters';
import { useStores } from '../stores';
import { useCachedResource, type CachedResource } from '../use-cached-resource';
import { importContent, readSection, type ContentOverview } from './content-repository';
import { CONTENT_QUERY_KEY } from './use-content';

const CONTENT_MAX_AGE_MS = 12 * HOUR_MS;

interface ContentCheck {
  etag: string | null;
}

/** A CDN can still hold an older version. Another campus's versions are unrelated to the cached one's. */
function isOlderVersion(content: Content, cached: ContentOverview | null): boolean {
  return cached?.campus.name === content.campus.name && content.meta.version < cached.meta.version;
}

/** Keeps the cached content current. `entry.fetchedAtMs` is the time of the last successful check. */
export function useContentRefresh(): CachedResource<ContentCheck> {
  const { contentService, clock } = useAdapters();
  const { cacheDatabase } = useStores();
  const queryClient = useQueryClient();

  async function checkContent(lastCheck: ContentCheck | null): Promise<ContentCheck> {
    const cached = await readSection(cacheDatabase, 'overview');
    const etag = cached && lastCheck ? lastCheck.etag : null;
    const download = await contentService.fetchContent(etag);
    if (download.kind === 'unchanged' || isOlderVersion(download.content, cached)) return { etag };

    await importContent(cacheDatabase, download.content, clock.getTimeMs());
    await queryClient.invalidateQueries({ queryKey: CONTENT_QUERY_KEY });
    return { etag: download.etag };
  }

  return useCachedResource({ key: 'content-check', maxAgeMs: CONTENT_MAX_AGE_MS, download: checkContent });
}
