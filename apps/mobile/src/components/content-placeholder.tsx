import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { getServiceFailure } from '../adapters/service-error';
import { useContentRefresh } from '../data/content/use-content-refresh';
import { getStorageMessage } from '../data/storage-message';
import { useIsOnline } from '../data/use-is-online';
import { EmptyState } from '../ui/empty-state';
import { ListSkeleton } from '../ui/skeleton';

function describeFailure(error: Error | null, isOnline: boolean): string {
  if (error && !getServiceFailure(error)) return getStorageMessage(error);
  return isOnline
    ? 'We couldn’t reach the campus server. If this Wi-Fi has a sign-in page, sign in and try again.'
    : 'After that, hours, menus, buildings and contacts all work offline.';
}

/** Takes the position of content that a `useContent…` hook returned as null: the first download, or its failure. */
export function ContentPlaceholder() {
  const { isLoading, isDownloading, error, refresh } = useContentRefresh();
  const isOnline = useIsOnline();
  if (isLoading || isDownloading) return <ListSkeleton />;
  return (
    <EmptyState
      icon={CloudDownload}
      title="Connect once to load campus data"
      message={describeFailure(error, isOnline)}
      action={{ label: 'Try again', onPress: () => void refresh() }}
    />
  );
}
