import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { MapViewProps } from '../../apps/mobile/src/adapters/map-view';
import { publishSmallCampusMap, SMALL_CAMPUS_CONTENT } from '../builders/small-campus';
import { toCoordinates, type Meters } from '../builders/street-map';
import { FakeMapView } from './fake-map-view';
import { advanceTime, TestPhone, type TestPhoneOptions } from './test-phone';
import { pressButton } from './user-actions';

/** Creates a phone at the small campus's gym, whose user will allow location when asked. */
export function createCampusPhone(options: TestPhoneOptions = {}): TestPhone {
  const phone = new TestPhone({ content: SMALL_CAMPUS_CONTENT, ...options });
  publishSmallCampusMap(phone.backend);
  phone.location.position = toCoordinates([0, 0]);
  return phone;
}

export async function launchOnCampus(url: string, options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = createCampusPhone(options);
  await phone.launchApp(url);
  return phone;
}

/** Returns what the map of the screen that was opened last is told to draw. */
export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)?.props as MapViewProps;
}

export async function tapMap(point: Meters): Promise<void> {
  act(() => getMapProps().onPress?.(toCoordinates(point)));
  await advanceTime();
}

export async function dragMap(): Promise<void> {
  act(() => getMapProps().onPan?.());
  await advanceTime();
}

export async function walkThrough(phone: TestPhone, points: Meters[]): Promise<void> {
  for (const point of points) {
    act(() => phone.location.moveTo(toCoordinates(point)));
    await advanceTime();
  }
}

export async function setOfflineMapSwitch(isOn: boolean): Promise<void> {
  fireEvent(screen.getByLabelText('Offline map and directions'), 'valueChange', isOn);
  await advanceTime();
}

/** Launches the app on the Map and turns the switch on. */
export async function downloadOfflineMap(phone: TestPhone): Promise<void> {
  await phone.launchApp('/map');
  await pressButton('Offline map');
  await setOfflineMapSwitch(true);
}
