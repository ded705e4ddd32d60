import { act } from 'expo-router/testing-library';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { DiaryData } from '../../apps/mobile/src/data/diary/diary-data';
import { readDiaryData } from '../../apps/mobile/src/data/diary/backup-repository';
import { createUserDatabase } from '../../apps/mobile/src/database/user-database';
import { createTestDiary } from '../support/test-diary';
import { advanceTime, TestPhone, type TestPhoneOptions } from './test-phone';

const SWIPE_ANIMATION_MS = 200;

/** Starts the app, by default at the Diary, on a phone that already has these entries and goals. */
export async function launchWithDiary(options: TestPhoneOptions & Partial<DiaryData> & { url?: string } = {}) {
  const phone = new TestPhone(options);
  await createTestDiary(options, phone.storage);
  await phone.launchApp(options.url ?? '/diary');
  return phone;
}

export function readStoredDiary(phone: TestPhone): Promise<DiaryData> {
  return readDiaryData(createUserDatabase(phone.storage.databaseFiles));
}

/** Drags the row of an entry to the left by `distance` points, and releases it. */
export async function swipeEntry(entry: { id: string }, distance = 150): Promise<void> {
  const gesture = getByGestureTestId(`swipe-${entry.id}`);
  act(() => fireGestureHandler<PanGesture>(gesture, [{ translationX: -distance, velocityX: 0 }]));
  await advanceTime(SWIPE_ANIMATION_MS);
}
