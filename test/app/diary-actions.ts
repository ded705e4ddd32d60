import { act, screen, within } from 'expo-router/testing-library';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { DiaryData } from '../../apps/mobile/src/data/diary/backup-file';
import { readDiaryData } from '../../apps/mobile/src/data/diary/backup-repository';
import { createUserDatabase } from '../../apps/mobile/src/database/user-database';
import { createTestDiary } from '../support/test-diary';
import { advanceTime, TestPhone, type TestPhoneOptions } from './test-phone';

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

/** Reports a completed swipe. Jest has no layout to drag across; the Chromium tests make the real gesture. */
export async function swipeEntry(name: string): Promise<void> {
  const row = screen.UNSAFE_getAllByType(Swipeable).find((swipeable) => within(swipeable).queryByText(name));
  if (!row) throw new Error(`No diary row has the name "${name}"`);
  act(() => row.props.onSwipeableOpen());
  await advanceTime();
}
