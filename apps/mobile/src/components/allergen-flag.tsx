import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { getAllergenWarning, type DietFacts } from '../data/diet/diet-filter';
import { useDietFilter } from '../data/diet/use-diet-filter';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/**
 * The last line of a food row, shown when the user excludes an allergen that the item has or does not rule out.
 * A row with its own `aria-label` appends `getAllergenWarning` to it.
 */
export function AllergenFlag({ item }: { item: DietFacts }) {
  const warning = getAllergenWarning(item, useDietFilter());
  if (warning === null) return null;

  const color = item.allergens ? 'danger' : 'warning';
  return (
    <View className="mt-0.5 flex-row items-center gap-1">
      <Icon icon={item.allergens ? TriangleAlert : CircleQuestionMark} color={color} size={14} />
      <Text variant="secondary" weight="medium" color={color} className="shrink">
        {warning}
      </Text>
    </View>
  );
}
