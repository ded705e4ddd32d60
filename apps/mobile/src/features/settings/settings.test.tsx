import { describe, expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { launchWithDiary, readStoredDiary } from '../../../../../test/app/diary-actions';
import { TestPhone } from '../../../../../test/app/test-phone';
import { enterText, pressButton, pressControl } from '../../../../../test/app/user-actions';
import { buildBackup, buildEntry, buildGoal } from '../../../../../test/builders/diary';
import { formatBackup } from '../../data/diary/backup-file';

const DIARY = { entries: [buildEntry()], goals: [buildGoal()] };
const BACKUP_TEXT = formatBackup(buildBackup({ entries: [buildEntry({ id: 'in-backup' })] }));

function launchSettings(): Promise<TestPhone> {
  return launchWithDiary({ ...DIARY, url: '/settings' });
}

describe('goals', () => {
  async function saveGoal(label: string, text: string): Promise<void> {
    await pressButton('Settings');
    await enterText(label, text);
    await pressButton('Save goals');
  }

  test('applies a new calorie goal from today, and keeps the goal of earlier days', async () => {
    await launchWithDiary({ entries: [buildEntry(), buildEntry({ id: 'earlier', date: '2026-12-01' })] });

    await saveGoal('Calorie goal', '2,500');
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Tuesday, December 1: 450 of 2,000 kcal' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Wednesday, December 2: 450 of 2,500 kcal' })).toBeOnTheScreen();
  });

  test('shows a protein goal in the diary', async () => {
    await launchWithDiary(DIARY);

    await saveGoal('Protein', '120');
    await pressButton('Back');

    expect(screen.getByLabelText('Protein: 30 grams of 120')).toBeOnTheScreen();
  });

  test('refuses a calorie goal below 800', async () => {
    const phone = await launchWithDiary(DIARY);

    await saveGoal('Calorie goal', '799');

    expect(screen.getByText('Enter 800 to 6,000')).toBeOnTheScreen();
    expect(await readStoredDiary(phone)).toEqual(DIARY);
  });

  test('asks before leaving with an unsaved goal', async () => {
    const phone = await launchSettings();
    await enterText('Calorie goal', '2500');

    await pressButton('Back');

    expect(phone.confirmations).toMatchObject([{ title: 'Discard changes?' }]);
  });

  test('shows the default goal again after a saved goal is deleted', async () => {
    await launchWithDiary(DIARY);
    await saveGoal('Calorie goal', '2500');

    await pressButton('Delete all diary data');

    expect(screen.getByLabelText('Calorie goal')).toHaveDisplayValue('2000');
  });
});

test.each(['Kilometers', '°C', 'Dark'])('keeps the choice "%s" after a restart', async (name) => {
  const phone = await launchSettings();
  await pressControl('radio', name);

  await phone.launchApp('/settings');

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

describe('export', () => {
  test('shares the entries as CSV', async () => {
    const phone = await launchSettings();

    await pressButton(/^Export as CSV/);

    expect(phone.fileSharing.sharedFiles).toEqual([
      { name: 'diary-2026-12-02.csv', mimeType: 'text/csv', text: expect.stringContaining('Lunch,Chicken Wrap') },
    ]);
  });

  test('shares no file for an empty diary', async () => {
    const phone = await launchWithDiary({ url: '/settings' });

    await pressButton(/^Back up diary/);

    expect(screen.getByText('Your diary has no entries yet')).toBeOnTheScreen();
    expect(phone.fileSharing.sharedFiles).toEqual([]);
  });
});

describe('restore', () => {
  test('brings back a backed-up diary after everything was deleted', async () => {
    const phone = await launchSettings();
    await pressButton(/^Back up diary/);
    phone.fileSharing.setPickedText(phone.fileSharing.sharedFiles[0]?.text ?? '');
    await pressButton('Delete all diary data');

    await pressButton(/^Restore from backup/);

    expect(screen.getByText('Restored 1 entry and 1 goal')).toBeOnTheScreen();
    expect(await readStoredDiary(phone)).toEqual(DIARY);
  });

  test('shows restored favorites and filters on Dining without a restart', async () => {
    const phone = await launchWithDiary({ url: '/' });
    const backup = buildBackup({
      favorites: [{ kind: 'item', targetId: 'wrap' }],
      dietFilter: { requiredDietTags: [], excludedAllergens: ['wheat'] },
    });
    phone.fileSharing.setPickedText(formatBackup(backup));
    await pressButton('My diary');
    await pressButton('Settings');

    await pressButton(/^Restore from backup/);
    await pressButton('Back');
    await pressButton('Browse dining');

    expect(screen.getByRole('button', { name: /^Chicken Wrap,.*Allergens not listed, favorite$/ })).toBeOnTheScreen();
  });

  test.each([
    [/^That file is empty/, ''],
    [/^That backup is cut off/, BACKUP_TEXT.slice(0, -30)],
    [/^That file isn’t a Campus Helper backup/, '{"recipes":[]}'],
  ])('names the cause %s and leaves the diary unchanged', async (expectedMessage, text) => {
    const phone = await launchSettings();
    phone.fileSharing.setPickedText(text);

    await pressButton(/^Restore from backup/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredDiary(phone)).toEqual(DIARY);
  });

  test('reports a full disk instead of "Restored"', async () => {
    const phone = await launchSettings();
    phone.fileSharing.setPickedText(BACKUP_TEXT);
    phone.storage.fillDisk();

    await pressButton(/^Restore from backup/);

    expect(screen.getByText(/^Not saved. Your phone is out of storage/)).toBeOnTheScreen();
  });
});

describe('"Delete all diary data"', () => {
  test.each([
    { isConfirmed: false, expectedDiary: DIARY },
    { isConfirmed: true, expectedDiary: { entries: [], goals: [] } },
  ])('follows the answer to its confirmation: $isConfirmed', async ({ isConfirmed, expectedDiary }) => {
    const phone = await launchSettings();
    phone.confirmsActions = isConfirmed;

    await pressButton('Delete all diary data');

    expect(await readStoredDiary(phone)).toEqual(expectedDiary);
  });

  test('also deletes the temporary copy of an export', async () => {
    const phone = await launchSettings();
    await pressButton(/^Export as CSV/);

    await pressButton('Delete all diary data');

    expect(phone.fileSharing.sharedFiles).toEqual([]);
  });
});

describe('a user.db that cannot be opened', () => {
  async function damageDatabase(phone: TestPhone): Promise<void> {
    phone.storage.files.set('user.db', new Uint8Array(4096).fill(7));
  }

  async function raiseDatabaseVersion(phone: TestPhone): Promise<void> {
    const database = await phone.storage.databaseFiles.openDatabase('user.db');
    await database.executeBatch([{ sql: 'PRAGMA user_version = 99' }]);
  }

  test.each([
    { prepareFile: damageDatabase, expectedMessage: /can’t be read.*Restart your phone.*restore a backup/ },
    { prepareFile: raiseDatabaseVersion, expectedMessage: /newer version.*Update the app/ },
  ])('is reported with the next step: $expectedMessage', async ({ prepareFile, expectedMessage }) => {
    const phone = new TestPhone();
    await prepareFile(phone);

    await phone.launchApp('/diary');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([damageDatabase, raiseDatabaseVersion])('is kept through a write after %p', async (prepareFile) => {
    const phone = new TestPhone();
    await prepareFile(phone);
    const originalBytes = phone.storage.files.get('user.db');
    await phone.launchApp('/settings');

    await pressButton('Delete all diary data');

    expect(phone.storage.files.get('user.db')).toBe(originalBytes);
  });
});
