import { useLocalSearchParams } from 'expo-router';
import { usePortionParams } from '../../components/use-portion-params';
import { ItemScreen } from '../../features/dining/item-screen';

export default function ItemRoute() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <ItemScreen itemId={itemId} initialChoice={usePortionParams()} />;
}
