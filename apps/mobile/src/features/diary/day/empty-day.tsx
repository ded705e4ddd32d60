import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Salad from 'lucide-react-native/icons/salad';
import { useWindowDimensions, View } from 'react-native';
import { ActionTile } from '../../../components/action-tile';
import { MEAL_LABELS, MEALS, type Meal } from '../../../data/diary/meals';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';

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
          <ActionTile
            key={meal}
            icon={Plus}
            label={MEAL_LABELS[meal]}
            aria-label={`Add to ${meal}`}
            onPress={() => onAddToMeal(meal)}
          />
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
