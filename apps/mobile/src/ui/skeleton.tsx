import { View } from 'react-native';
import { RowCard } from './card';

const ROW_WIDTH_CLASSES = ['w-2/5', 'w-3/5', 'w-1/3', 'w-1/2', 'w-2/5', 'w-3/5'];

export function ListSkeleton() {
  return (
    <RowCard accessible role="progressbar" aria-label="Loading">
      {ROW_WIDTH_CLASSES.map((widthClassName, index) => (
        <View key={index} className="gap-2.5 p-4">
          <View className={`h-4 rounded-full bg-fill ${widthClassName}`} />
          <View className="h-3 w-4/5 rounded-full bg-fill" />
        </View>
      ))}
    </RowCard>
  );
}
