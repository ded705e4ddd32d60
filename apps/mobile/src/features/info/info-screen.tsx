import { LargeTitle } from '../../ui/headers';
import { Screen, ScrollBody } from '../../ui/screen';

export function InfoScreen() {
  return (
    <Screen>
      <ScrollBody>
        <LargeTitle title="Info" />
      </ScrollBody>
    </Screen>
  );
}
