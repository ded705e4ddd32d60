import { AllergenFlag } from '../../components/allergen-flag';
import { useAllFood } from '../../data/content/use-content';

/** Flags the current allergens of a menu item. Those of an item that has left the menus are unknown. */
export function ItemAllergenFlag({ itemId }: { itemId: string | null }) {
  const food = useAllFood({ enabled: itemId !== null });
  if (itemId === null || food === undefined) return null;
  return <AllergenFlag item={food?.itemsById.get(itemId) ?? {}} />;
}
