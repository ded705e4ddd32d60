import type { Menu, MenuItem } from '@campus-helper/core/content/schema';
import { hasImplausibleCalories, needsReview } from '@campus-helper/core/nutrition/nutrients';
import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { FavoriteButton } from '../../../components/favorite-button';
import { useEntryControls } from '../../../components/use-entry-controls';
import { useLogFood } from '../../../components/use-log-food';
import type { PortionChoice } from '../../../data/diary/portion-choice';
import { getAllergenWarning } from '../../../data/diet/diet-filter';
import { useDietFilter } from '../../../data/diet/use-diet-filter';
import { joinDetails } from '../../../format/details';
import { formatInteger } from '../../../format/numbers';
import { Button } from '../../../ui/button';
import { navigateBack, NavigationBar } from '../../../ui/headers';
import { Notice } from '../../../ui/notice';
import { Screen, ScrollBody } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { formatPrice } from '../food/food-text';
import type { HallState } from '../hours/hall-state';
import { AllergenNotice, DietTags } from './diet-facts';
import { ItemAvailability } from './item-availability';
import { NutritionCard } from './nutrition-card';

interface ItemDetailProps {
  item: MenuItem;
  hallState: HallState;
  menus: Menu[];
  initialChoice: PortionChoice;
}

export function ItemDetail({ item, hallState, menus, initialChoice }: ItemDetailProps) {
  const [choice, setChoice] = useState(initialChoice);
  const { footerControls, bodyControls } = useEntryControls(choice, setChoice);
  const { logMenuItem } = useLogFood();
  // A warning about the user's own allergens comes before the numbers, where even a small phone shows it.
  const hasAllergenWarning = getAllergenWarning(item, useDietFilter()) !== null;
  const totalCalories = item.calories != null && `${formatInteger(item.calories * (choice.servings ?? 1))}\u00A0kcal`;

  async function addToDiary(): Promise<void> {
    if (await logMenuItem(item, choice)) navigateBack();
  }

  // The form replaces this screen, so that saving does not return to a second "Add to diary" for the same food.
  function copyAsCustomFood(): void {
    router.replace({
      pathname: '/custom-food',
      params: { copyItemId: item.id, date: choice.date, meal: choice.meal },
    });
  }

  const copyButton = (
    <Button label="Copy as custom food" icon={CopyPlus} variant="secondary" onPress={copyAsCustomFood} />
  );
  const footer = (
    <>
      {footerControls}
      <Button label={joinDetails(['Add to diary', totalCalories])} onPress={() => void addToDiary()} />
    </>
  );

  return (
    <Screen footer={footer}>
      <NavigationBar trailing={<FavoriteButton kind="item" targetId={item.id} />} />
      <ScrollBody>
        <View className="gap-0.5">
          <Text variant="headline" role="heading">
            {item.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails([hallState.hall.name, item.category, item.price != null && formatPrice(item.price)])}
          </Text>
          <DietTags item={item} />
        </View>
        {hasAllergenWarning && <AllergenNotice item={item} />}
        <NutritionCard item={item}>
          {hasImplausibleCalories(item) && (
            <Notice icon={TriangleAlert} tone="warning">
              This looks too high for one serving.
            </Notice>
          )}
          {needsReview(item) && copyButton}
        </NutritionCard>
        {bodyControls}
        {!hasAllergenWarning && <AllergenNotice item={item} />}
        <ItemAvailability item={item} hallState={hallState} menus={menus} />
        {!needsReview(item) && copyButton}
      </ScrollBody>
    </Screen>
  );
}
