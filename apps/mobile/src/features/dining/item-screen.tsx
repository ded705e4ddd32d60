import { NotFoundScreen } from '../../components/not-found-screen';
import { useAllFood } from '../../data/content/use-content';
import { parsePortionParams } from '../../data/diary/portion-choice';
import { useHallStates } from './hours/use-hall-states';
import { ItemDetail } from './item/item-detail';
import { PendingScreen } from './pending-screen';

interface ItemScreenProps {
  itemId: string;
  /** The route's unvalidated `date` and `meal`. */
  portionParams: object;
}

export function ItemScreen({ itemId, portionParams }: ItemScreenProps) {
  const hallStates = useHallStates();
  const food = useAllFood();
  if (!hallStates || !food) return <PendingScreen isContentMissing={hallStates === null || food === null} />;

  const item = food.itemsById.get(itemId);
  const hallState = hallStates.find(({ hall }) => hall.id === item?.hallId);
  if (!item || !hallState) {
    return <NotFoundScreen title="This food is no longer listed" message="Anything you logged stays in your diary." />;
  }
  return (
    <ItemDetail
      key={itemId}
      item={item}
      hallState={hallState}
      menus={food.menus}
      initialChoice={parsePortionParams(portionParams)}
    />
  );
}
