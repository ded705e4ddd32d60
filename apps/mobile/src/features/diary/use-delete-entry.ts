import type { DiaryEntry } from '../../data/diary/entry';
import { deleteEntries, insertEntries } from '../../data/diary/entry-repository';
import { useDiaryWrite } from '../../data/diary/use-diary';
import { playHaptic } from '../../ui/haptics';
import type { Action } from '../../ui/notice';
import { useToasts } from '../../ui/toast-store';

/** What each Undo button restores. A deletion made while one is showing joins it, whichever screen made it. */
const entriesByUndoAction = new WeakMap<Action, DiaryEntry[]>();

/** Returns a function that deletes an entry, offers Undo, and resolves to whether the entry was deleted. */
export function useDeleteEntry(): (entry: DiaryEntry) => Promise<boolean> {
  const { getToast, showToast } = useToasts();
  const removeEntries = useDiaryWrite(deleteEntries);
  const restoreEntries = useDiaryWrite(insertEntries);

  function offerUndo(message: string, entries: DiaryEntry[], isPersistent = false): void {
    const action = { label: 'Undo', onPress: () => void undoDeletion(entries) };
    entriesByUndoAction.set(action, entries);
    showToast({ message, action, isPersistent });
  }

  async function undoDeletion(entries: DiaryEntry[]): Promise<void> {
    if (await restoreEntries(entries)) return;
    // The entries now exist only in memory, so the failure's toast keeps offering them.
    offerUndo(getToast()?.message ?? 'Not restored', entries, true);
  }

  return async (entry) => {
    if (!(await removeEntries([entry]))) return false;
    const visibleAction = getToast()?.action;
    const earlierEntries = (visibleAction && entriesByUndoAction.get(visibleAction)) ?? [];
    const entries = [...earlierEntries.filter(({ id }) => id !== entry.id), entry];
    playHaptic('impact');
    offerUndo(`Deleted ${entries.length === 1 ? entry.name : `${entries.length} entries`}`, entries);
    return true;
  };
}
