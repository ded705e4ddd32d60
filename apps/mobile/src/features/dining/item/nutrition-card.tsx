import type { MenuItem } from '@campus-helper/core/content/schema';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { formatDecimal, formatInteger } from '../../../format/numbers';
import { Card, RowCard } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { formatCalories, hasNutrition } from '../food/food-text';

/** A row without `colorClassName` is a part of the row above it. */
const NUTRIENT_ROWS = [
  { key: 'proteinG', label: 'Protein', colorClassName: 'bg-protein' },
  { key: 'carbsG', label: 'Carbohydrate', colorClassName: 'bg-carbs' },
  { key: 'sugarG', label: 'Sugar', colorClassName: null },
  { key: 'fatG', label: 'Fat', colorClassName: 'bg-fat' },
  { key: 'satFatG', label: 'Saturated fat', colorClassName: null },
  { key: 'sodiumMg', label: 'Sodium', colorClassName: 'bg-textSecondary' },
] as const;

const MACRONUTRIENTS = [
  { key: 'proteinG', kcalPerG: 4, colorClassName: 'bg-protein' },
  { key: 'carbsG', kcalPerG: 4, colorClassName: 'bg-carbs' },
  { key: 'fatG', kcalPerG: 9, colorClassName: 'bg-fat' },
] as const;

/** Shows each macronutrient's share of the energy. With one of them unknown, the shares are unknown too. */
function EnergyBar({ item }: { item: MenuItem }) {
  const presentNutrients = MACRONUTRIENTS.filter(({ key }) => item[key]);
  if (presentNutrients.length === 0 || MACRONUTRIENTS.some(({ key }) => item[key] == null)) return null;
  return (
    <View aria-hidden className="h-2 flex-row gap-[3px]">
      {presentNutrients.map(({ key, kcalPerG, colorClassName }) => (
        <View
          key={key}
          className={`min-w-2 rounded-full ${colorClassName}`}
          style={{ flexGrow: Math.ceil((item[key] ?? 0) * kcalPerG) }}
        />
      ))}
    </View>
  );
}

function NutrientRow({ item, row }: { item: MenuItem; row: (typeof NUTRIENT_ROWS)[number] }) {
  const { key, label, colorClassName } = row;
  const amount = item[key];
  return (
    <View accessible className="flex-row items-center gap-2 px-4 py-2.5">
      <View className={`size-1.5 rounded-full ${colorClassName ?? ''}`} />
      <Text variant="secondary" color={colorClassName ? 'text' : 'textSecondary'} className="flex-1">
        {label}
      </Text>
      {amount == null ? (
        <Text variant="secondary" color="textSecondary">
          Not listed
        </Text>
      ) : (
        <Text variant="secondary" weight="semibold" isTabular>
          {key === 'sodiumMg' ? `${formatInteger(amount)} mg` : `${formatDecimal(amount)} g`}
        </Text>
      )}
    </View>
  );
}

/** `children` follow the calories, which they comment on. */
export function NutritionCard({ item, children }: PropsWithChildren<{ item: MenuItem }>) {
  return (
    <Card>
      <View className={`gap-2 px-4 pt-3.5 ${hasNutrition(item) ? 'pb-1.5' : 'pb-3.5'}`}>
        <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          {item.calories == null ? (
            <Text variant="title" className="shrink">
              {formatCalories(item)}
            </Text>
          ) : (
            <Text variant="display">
              {formatInteger(item.calories)}
              <Text color="textSecondary" className="tracking-normal">
                {' '}
                kcal
              </Text>
            </Text>
          )}
          <Text variant="secondary" color="textSecondary" className="shrink">
            per {item.servingText || 'serving'}
          </Text>
        </View>
        {children}
        <EnergyBar item={item} />
      </View>
      {hasNutrition(item) && (
        <RowCard>
          {NUTRIENT_ROWS.map((row) => (
            <NutrientRow key={row.key} item={item} row={row} />
          ))}
        </RowCard>
      )}
    </Card>
  );
}
