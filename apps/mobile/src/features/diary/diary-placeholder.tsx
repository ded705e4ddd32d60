import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { getStorageMessage } from '../../data/storage-message';
import { EmptyState } from '../../ui/empty-state';

interface DiaryPlaceholderProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** Takes the position of diary data that has not been read. A read takes milliseconds, so only a failure shows. */
export function DiaryPlaceholder({ query: { error, refetch } }: DiaryPlaceholderProps) {
  if (!error) return null;
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Your diary didn’t open"
      message={getStorageMessage(error)}
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  );
}
