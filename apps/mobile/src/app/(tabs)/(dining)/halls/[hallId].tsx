import { useLocalSearchParams } from 'expo-router';
import { HallScreen } from '../../../../features/dining/hall-screen';

export default function HallRoute() {
  const { hallId } = useLocalSearchParams<{ hallId: string }>();
  return <HallScreen hallId={hallId} />;
}
