import { LargeTitle } from '../../ui/headers';
import { Screen, ScrollBody } from '../../ui/screen';

export function FeedScreen() {
  return (
    <Screen>
      <ScrollBody>
        <LargeTitle title="Feed" />
      </ScrollBody>
    </Screen>
  );
}
