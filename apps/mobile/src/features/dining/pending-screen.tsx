import { ContentPlaceholder } from '../../components/content-placeholder';
import { NavigationBar } from '../../ui/headers';
import { Screen, ScrollBody } from '../../ui/screen';

/** A detail screen before its content: empty during a read of the cache, a placeholder before the first download. */
export function PendingScreen({ isContentMissing }: { isContentMissing: boolean }) {
  return (
    <Screen>
      <NavigationBar />
      <ScrollBody>{isContentMissing && <ContentPlaceholder />}</ScrollBody>
    </Screen>
  );
}
