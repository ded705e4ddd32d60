import { LargeTitle } from '../../ui/headers';
import { Screen, ScrollBody } from '../../ui/screen';

export function MapScreen() {
  return (
    <Screen>
      <ScrollBody>
        <LargeTitle title="Map" />
      </ScrollBody>
    </Screen>
  );
}
