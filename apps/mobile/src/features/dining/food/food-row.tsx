import type { MenuItem } from '@campus-helper/core/content/schema';
import type { OpenStatus } from '@campus-helper/core/hours/open-status';
import { needsReview } from '@campus-helper/core/nutrition/nutrients';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { AllergenFlag } from '../../../components/allergen-flag';
import { LogButton } from '../../../components/log-button';
import { useLogFood } from '../../../components/use-log-food';
import { getAllergenWarning } from '../../../data/diet/diet-filter';
import { useDietFilter } from '../../../data/diet/use-diet-filter';
import { useFavoriteIds } from '../../../data/favorites/use-favorites';
import { joinSpokenParts } from '../../../format/details';
import { CardSegment, type CardPosition } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { STATUS_LABELS } from '../hours/hours-text';
import { FavoriteName } from './favorite-name';
import { formatFoodSummary } from './food-text';

interface FoodRowProps extends CardPosition {
  item: MenuItem;
  /** For a list that mixes halls. */
  hallName?: string;
  hallStatusKind?: OpenStatus['kind'];
}

export const FoodRow = memo(function FoodRow({ item, hallName, hallStatusKind, isFirst, isLast }: FoodRowProps) {
  const isFavorite = useFavoriteIds('item').includes(item.id);
  const allergenWarning = getAllergenWarning(item, useDietFilter());
  const { logMenuItem } = useLogFood();
  const summary = formatFoodSummary(item);
  const hallStatus = hallStatusKind && STATUS_LABELS[hallStatusKind];
  const labelParts = [item.name, hallName, hallStatus, summary, allergenWarning, isFavorite && 'favorite'];

  function openItem(): void {
    router.navigate({ pathname: '/items/[itemId]', params: { itemId: item.id } });
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View className="flex-row items-center pr-2.5">
        <Touchable
          role="button"
          aria-label={joinSpokenParts(labelParts)}
          className="flex-1 py-3 pl-4 pr-2"
          onPress={openItem}
        >
          <FavoriteName name={item.name} isFavorite={isFavorite} weight="medium" />
          {hallName ? (
            <Text variant="secondary">
              {hallName} ·{' '}
              <Text variant="secondary" weight="medium" color={hallStatusKind === 'open' ? 'success' : 'textSecondary'}>
                {hallStatus}
              </Text>
            </Text>
          ) : null}
          <Text variant="secondary" color="textSecondary">
            {summary}
          </Text>
          <AllergenFlag item={item} />
        </Touchable>
        <LogButton
          foodName={item.name}
          hallName={hallName}
          onPress={needsReview(item) ? openItem : () => void logMenuItem(item)}
        />
      </View>
    </CardSegment>
  );
});
