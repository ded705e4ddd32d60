import { BuildingLinkScreen } from '../../features/map/building-link-screen';
import { useTargetParameters } from '../../features/map/use-target-parameters';

export default function BuildingRoute() {
  return <BuildingLinkScreen buildingId={useTargetParameters().buildingId} />;
}
