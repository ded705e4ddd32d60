import DoorClosed from 'lucide-react-native/icons/door-closed';
import { Notice } from '../../../ui/notice';
import type { HallState } from '../hours/hall-state';
import { useCampusClockValue } from '../hours/use-hall-states';
import { listClosedVenues } from './meal-periods';

/** Nothing ties an item to a venue, so an open hall's menu can list food from a counter that has closed. */
export function ClosedVenuesNotice({ hallState: { rules, status } }: { hallState: HallState }) {
  const venueNames = useCampusClockValue((clock) => listClosedVenues(rules, status.serviceDate, clock).join(', '));
  if (status.kind !== 'open' || !venueNames) return null;
  return <Notice icon={DoorClosed}>Already closed: {venueNames}</Notice>;
}
