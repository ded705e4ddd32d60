import { useLogFood } from '../../../components/use-log-food';
import { useAllFood } from '../../../data/content/use-content';
import { createItemSnapshot, getSourceItemId, type FoodSnapshot } from '../../../data/diary/entry';
import type { PortionChoice } from '../../../data/diary/portion-choice';
import { useEntry } from '../../../data/diary/use-entry';
import { Screen } from '../../../ui/screen';
import { CustomFoodForm } from './custom-food-form';

interface FoodSource {
  /** A menu item whose values fill the form. */
  copyItemId?: string;
  /** An earlier entry whose values fill the form. */
  copyEntryId?: string;
  name?: string;
}

/** Returns null while the source is being read. A source that no longer exists gives an empty form. */
function useInitialFood({ copyItemId, copyEntryId, name }: FoodSource): Partial<FoodSnapshot> | null {
  const food = useAllFood({ enabled: copyItemId !== undefined });
  const entryQuery = useEntry(copyEntryId ?? '');
  if (copyItemId !== undefined) {
    if (food === undefined) return null;
    const item = food?.itemsById.get(copyItemId);
    return item ? { ...createItemSnapshot(item, null), copiedItemId: item.id } : {};
  }
  if (copyEntryId !== undefined) {
    if (entryQuery.isPending) return null;
    return entryQuery.data ? { ...entryQuery.data, copiedItemId: getSourceItemId(entryQuery.data) } : {};
  }
  return { name };
}

export function CustomFoodScreen({ initialChoice, ...source }: FoodSource & { initialChoice: PortionChoice }) {
  const { logFood } = useLogFood();
  const initialFood = useInitialFood(source);
  if (!initialFood) return <Screen />;
  return (
    <CustomFoodForm
      title="Add custom food"
      submitLabel="Add to diary"
      initialFood={initialFood}
      initialChoice={initialChoice}
      onSave={logFood}
    />
  );
}
