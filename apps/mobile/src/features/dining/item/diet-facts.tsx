import type { MenuItem } from '@campus-helper/core/content/schema';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { formatAllergens, listDietTags, listExcludedAllergens, type DietFilter } from '../../../data/diet/diet-filter';
import { useDietFilter } from '../../../data/diet/use-diet-filter';
import { Badge } from '../../../ui/badge';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { TONES } from '../../../ui/tones';
import { formatTagName } from '../food/diet-text';

export function DietTags({ item }: { item: MenuItem }) {
  const tags = listDietTags(item);
  if (tags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      {tags.map((tag) => (
        <Badge key={tag} label={formatTagName(tag)} tone="success" />
      ))}
    </View>
  );
}

function describeAllergens(item: MenuItem, filter: DietFilter) {
  if (!item.allergens) {
    const tone = filter.excludedAllergens.length > 0 ? 'warning' : 'neutral';
    return { icon: CircleQuestionMark, tone, title: 'Allergens not listed' } as const;
  }
  if (item.allergens.length === 0) return { icon: Info, tone: 'neutral', title: 'Allergens: None declared' } as const;

  const excludedAllergens = listExcludedAllergens(item, filter);
  const title = `Contains ${formatAllergens(item.allergens)}`;
  if (excludedAllergens.length === 0) return { icon: TriangleAlert, tone: 'warning', title } as const;
  return {
    icon: TriangleAlert,
    tone: 'danger',
    title: `${title}. You avoid ${formatAllergens(excludedAllergens)}.`,
  } as const;
}

export function AllergenNotice({ item }: { item: MenuItem }) {
  const { icon, tone, title } = describeAllergens(item, useDietFilter());
  return (
    <Notice icon={icon} tone={tone}>
      <Text variant="secondary" weight="semibold" color={TONES[tone].color}>
        {title}
      </Text>
      {'\n'}Ask staff about cross-contact.
    </Notice>
  );
}
