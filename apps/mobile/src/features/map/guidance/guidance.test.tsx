import { expect, jest, test } from '@jest/globals';
import * as Haptics from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { fixedRoutingService } from '../../../../../../dev/fakes/fixed-routing-service';
import { dragMap, getMapProps, launchOnCampus, walkThrough } from '../../../../../../test/app/map-actions';
import type { TestPhone } from '../../../../../../test/app/test-phone';
import { pressButton } from '../../../../../../test/app/user-actions';
import { parsePoints, toMeters } from '../../../../../../test/builders/street-map';

/** The route leads 400 m north and then 250 m west. */
async function startGuidance(): Promise<TestPhone> {
  const phone = await launchOnCampus('/directions?buildingId=library', {
    adapters: { routingService: fixedRoutingService },
  });
  await pressButton('Start');
  return phone;
}

test('shows the next turn, its distance and the remaining time', async () => {
  const phone = await startGuidance();

  await walkThrough(phone, [[0, 300]]);

  expect(screen.getByText('In 330 ft')).toBeOnTheScreen();
  expect(screen.getByText('Turn left at the fountain')).toBeOnTheScreen();
  expect(screen.getByText('4 min')).toBeOnTheScreen();
});

test('marks a turn with one announcement and one haptic', async () => {
  const phone = await startGuidance();
  await walkThrough(phone, [[0, 300]]);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const vibrate = jest.spyOn(Haptics, 'impactAsync').mockClear();

  await walkThrough(phone, parsePoints('0,350 0,390 0,395'));

  expect(announce.mock.calls).toEqual([['Now: Turn left at the fountain']]);
  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('the map follows again after a drag and "Re-center"', async () => {
  const phone = await startGuidance();
  const getCameraNorthM = () => toMeters([getMapProps().camera.center.lat, 0])[1];
  await dragMap();

  await walkThrough(phone, [[0, 200]]);
  expect(getCameraNorthM()).toBeLessThan(20);
  await pressButton('Re-center');
  expect(getCameraNorthM()).toBeGreaterThan(190);
});

test('leaving the route replaces it with one from the new position', async () => {
  const phone = await startGuidance();

  await walkThrough(phone, parsePoints('0,100 50,100 60,100 70,100 80,100'));

  expect(getMapProps().routeLine?.map(toMeters).join(' ')).toBe('80,100 80,500 -170,500');
});

test('arrival is announced and stops the location updates', async () => {
  const phone = await startGuidance();

  await walkThrough(phone, parsePoints('0,400 -245,400'));

  expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
  expect(phone.location.listeners.size).toBe(0);
});

test('the back button ends guidance without a question, and stops the location updates', async () => {
  const phone = await startGuidance();
  expect(phone.location.listeners.size).toBe(1);

  await phone.pressBackButton();

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(phone.confirmations).toEqual([]);
  expect(phone.location.listeners.size).toBe(0);
});

test('location updates stop in the background', async () => {
  const phone = await startGuidance();

  phone.enterBackground();

  expect(phone.location.listeners.size).toBe(0);
});
