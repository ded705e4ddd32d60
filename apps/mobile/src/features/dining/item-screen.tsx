import { NotFoundScreen } from '../../components/not-found-screen';
import { useAllFood } from '../../data/content/use-content';
import type { PortionChoice } from '../../data/diary/portion-choice';
import { useHallStates } from './hours/use-hall-states';
import { ItemDetail } from './item/item-detail';
import { PendingScreen } from './pending-screen';

export function ItemScreen({ itemId, initialChoice }: { itemId: string; initialChoice: PortionChoice }) {
  const hallStates = useHallStates();
  // Read before the first download, the food would be an empty list, and the item would seem to have been removed.
  const food = useAllFood({ enabled: Boolean(hallStates) });
  if (!hallStates || !food) return <PendingScreen isContentMissing={hallStates === null || food === null} />;

  const item = food.itemsById.get(itemId);
  const hallState = hallStates.find(({ hall }) => hall.id === item?.hallId);
  if (!item || !hallState) {
    return <NotFoundScreen title="This food is no longer listed" message="Anything you logged stays in your diary." />;
  }
  return <ItemDetail key={itemId} item={item} hallState={hallState} menus={food.menus} initialChoice={initialChoice} />;
}
