import type { MenuItem } from '@campus-helper/core/content/schema';
import { useRef } from 'react';
import { useAdapters } from '../adapters/adapters';
import { useContentSection } from '../data/content/use-content';
import { createEntry, createItemSnapshot, getFoodKey, type DiaryEntry, type FoodSnapshot } from '../data/diary/entry';
import { deleteEntries, insertEntries } from '../data/diary/entry-repository';
import { resolvePortion, type PortionChoice } from '../data/diary/portion-choice';
import { useDiaryWrite } from '../data/diary/use-diary';
import { formatIsoDate, formatRelativeDate } from '../format/dates';
import { playHaptic } from '../ui/haptics';
import { useToasts } from '../ui/toast-store';

/** A second request for the same food within this time is a double tap. It outlasts a screen's exit animation. */
const DOUBLE_TAP_TIMEOUT_MS = 700;

/**
 * Each function saves to the diary, confirms with a haptic and a toast with Undo, and resolves to true.
 * It resolves to false for a double tap and for a failed write, which is already reported.
 */
export function useLogFood() {
  const { clock } = useAdapters();
  const { showToast } = useToasts();
  const halls = useContentSection('overview')?.halls;
  const addEntries = useDiaryWrite(insertEntries);
  const removeEntries = useDiaryWrite(deleteEntries);
  const blockedKeys = useRef(new Set<string>());

  /** `entries` share one meal and date, and `subject` names them in the toast. */
  async function logEntries(entries: DiaryEntry[], subject: string): Promise<boolean> {
    const [firstEntry] = entries;
    const key = entries.map(getFoodKey).join();
    if (!firstEntry || blockedKeys.current.has(key)) return false;

    blockedKeys.current.add(key);
    const isSaved = await addEntries(entries);
    setTimeout(() => blockedKeys.current.delete(key), DOUBLE_TAP_TIMEOUT_MS);
    if (!isSaved) return false;

    const today = formatIsoDate(clock.getTimeMs(), clock.getTimeZone());
    const dateSuffix = firstEntry.date === today ? '' : ` · ${formatRelativeDate(firstEntry.date, today)}`;
    playHaptic('success');
    showToast({
      message: `Added ${subject} to ${firstEntry.meal}${dateSuffix}`,
      action: { label: 'Undo', onPress: () => void removeEntries(entries) },
    });
    return true;
  }

  /** Without a `choice`, logs one serving to the current meal of today. */
  function logFood(food: FoodSnapshot, choice: PortionChoice = {}): Promise<boolean> {
    return logEntries([createEntry(food, resolvePortion(choice, clock), clock.getTimeMs())], food.name);
  }

  function logMenuItem(item: MenuItem, choice?: PortionChoice): Promise<boolean> {
    const hall = halls?.find(({ id }) => id === item.hallId);
    return logFood(createItemSnapshot(item, hall?.name ?? null), choice);
  }

  return { logEntries, logFood, logMenuItem };
}
