import { DirectionsScreen } from '../features/map/directions/directions-screen';
import { useTargetParameters } from '../features/map/use-target-parameters';

export default function DirectionsRoute() {
  return <DirectionsScreen {...useTargetParameters()} />;
}
