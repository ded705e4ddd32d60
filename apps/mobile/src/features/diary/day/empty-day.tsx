import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Salad from 'lucide-react-native/icons/salad';
import { useWindowDimensions, View } from 'react-native';
import { MEAL_LABELS, MEALS, type Meal } from '../../../data/diary/meals';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';

/** In a shorter window, the message would push "Browse dining" off the screen. */
const MIN_WINDOW_HEIGHT_FOR_MESSAGE = 640;

interface EmptyDayProps {
  isToday: boolean;
  onAddToMeal: (meal: Meal) => void;
  onAddCustomFood: () => void;
}

export function EmptyDay({ isToday, onAddToMeal, onAddCustomFood }: EmptyDayProps) {
  const hasMessage = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_MESSAGE;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {MEALS.map((meal) => (
          <Touchable
            key={meal}
            role="button"
            aria-label={`Add to ${meal}`}
            className="min-w-[22%] grow items-center gap-1 rounded-button bg-surface px-1 py-2.5"
            onPress={() => onAddToMeal(meal)}
          >
            <Icon icon={Plus} color="accent" />
            <Text variant="caption" weight="semibold" color="accent">
              {MEAL_LABELS[meal]}
            </Text>
          </Touchable>
        ))}
      </View>

      <EmptyState
        icon={Salad}
        title={isToday ? 'Nothing logged today' : 'Nothing logged on this day'}
        message={hasMessage ? 'Pick something from a menu and it shows up here with your totals.' : undefined}
        action={{ label: 'Browse dining', onPress: () => router.dismissTo('/') }}
        secondaryAction={{ label: 'Add custom food', onPress: onAddCustomFood }}
      />

      <Card>
        <ListRow icon={ChartColumn} title="Trends" onPress={() => router.navigate('/trends')} />
      </Card>
    </>
  );
}
