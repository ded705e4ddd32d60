import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useAdapters } from '../../../adapters/adapters';
import { NotFoundScreen } from '../../../components/not-found-screen';
import type { DiaryEntry } from '../../../data/diary/entry';
import { updateEntry } from '../../../data/diary/entry-repository';
import { useDiaryWrite } from '../../../data/diary/use-diary';
import { useEntry } from '../../../data/diary/use-entry';
import { useToday } from '../../../data/use-clock';
import { formatRelativeDate } from '../../../format/dates';
import { playHaptic } from '../../../ui/haptics';
import { NavigationBar } from '../../../ui/headers';
import { IconButton } from '../../../ui/icon-button';
import { Screen, ScrollBody } from '../../../ui/screen';
import { useToasts } from '../../../ui/toast-store';
import { DiaryPlaceholder } from '../diary-placeholder';
import { useDeleteEntry } from '../use-delete-entry';
import { CustomFoodForm } from './custom-food-form';
import { PortionForm } from './portion-form';

function EntryEditor({ entry }: { entry: DiaryEntry }) {
  const { clock } = useAdapters();
  const { showToast } = useToasts();
  const today = useToday();
  const saveEntry = useDiaryWrite(updateEntry);
  const deleteEntry = useDeleteEntry();
  const initialChoice = { servings: entry.servings, meal: entry.meal, date: entry.date };

  async function saveChanges(changes: Partial<DiaryEntry>): Promise<boolean> {
    // A restore keeps the copy with the later time, so it must rise even after the clock has moved back.
    const updatedAtMs = Math.max(clock.getTimeMs(), entry.updatedAtMs + 1);
    const newEntry = { ...entry, ...changes, updatedAtMs };
    if (!(await saveEntry(newEntry))) return false;
    const { name, date } = newEntry;
    playHaptic('success');
    showToast({
      message: date === entry.date ? `Saved ${name}` : `Moved ${name} to ${formatRelativeDate(date, today)}`,
    });
    return true;
  }

  function renderDeleteButton(closeScreen: () => void) {
    async function deleteAndClose(): Promise<void> {
      if (await deleteEntry(entry)) closeScreen();
    }
    return <IconButton icon={Trash} label="Delete entry" color="danger" onPress={() => void deleteAndClose()} />;
  }

  return entry.itemId === null ? (
    <CustomFoodForm
      title="Edit entry"
      submitLabel="Save changes"
      initialFood={entry}
      initialChoice={initialChoice}
      onSave={(food, choice) => saveChanges({ ...food, ...choice })}
      renderTrailing={renderDeleteButton}
    />
  ) : (
    <PortionForm entry={entry} initialChoice={initialChoice} onSave={saveChanges} renderTrailing={renderDeleteButton} />
  );
}

export function EditEntryScreen({ entryId }: { entryId: string }) {
  const entryQuery = useEntry(entryId);
  if (entryQuery.data) return <EntryEditor key={entryId} entry={entryQuery.data} />;
  if (entryQuery.data === null) {
    return (
      <NotFoundScreen
        title="This entry is gone"
        message="It’s no longer in your diary."
        action={{ label: 'Open my diary', onPress: () => router.dismissTo('/diary') }}
      />
    );
  }
  return (
    <Screen>
      <NavigationBar title="Edit entry" />
      <ScrollBody>
        <DiaryPlaceholder query={entryQuery} />
      </ScrollBody>
    </Screen>
  );
}
