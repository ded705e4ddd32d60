import { MapScreen } from '../../features/map/map-screen';
import { useTargetParameters } from '../../features/map/use-target-parameters';

export default function MapRoute() {
  return <MapScreen {...useTargetParameters()} />;
}
