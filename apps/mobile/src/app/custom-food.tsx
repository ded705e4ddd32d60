import { useLocalSearchParams } from 'expo-router';
import { usePortionParams } from '../components/use-portion-params';
import { CustomFoodScreen } from '../features/diary/entry/custom-food-screen';

export default function CustomFoodRoute() {
  const { copyItemId, copyEntryId, name } = useLocalSearchParams();
  return (
    <CustomFoodScreen
      initialChoice={usePortionParams()}
      copyItemId={copyItemId?.toString()}
      copyEntryId={copyEntryId?.toString()}
      name={name?.toString()}
    />
  );
}
