import { useLocalSearchParams } from 'expo-router';
import { ItemScreen } from '../../features/dining/item-screen';

export default function ItemRoute() {
  const { itemId, ...portionParams } = useLocalSearchParams<{ itemId: string }>();
  return <ItemScreen itemId={itemId} portionParams={portionParams} />;
}
