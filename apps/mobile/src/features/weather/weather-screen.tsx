import { LargeTitle } from '../../ui/headers';
import { Screen, ScrollBody } from '../../ui/screen';

export function WeatherScreen() {
  return (
    <Screen>
      <ScrollBody>
        <LargeTitle title="Weather" />
      </ScrollBody>
    </Screen>
  );
}
