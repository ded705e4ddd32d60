import type { Maneuver } from '@campus-helper/core/api/route';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bike from 'lucide-react-native/icons/bike';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Stairs from 'lucide-react-native/icons/stairs-arrow-up-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { LucideIcon } from '../../../ui/icon';

export const MANEUVER_ICONS: Record<Maneuver, LucideIcon> = {
  depart: ArrowUp,
  straight: ArrowUp,
  'slight-left': ArrowUpLeft,
  left: CornerUpLeft,
  'sharp-left': ArrowDownLeft,
  'slight-right': ArrowUpRight,
  right: CornerUpRight,
  'sharp-right': ArrowDownRight,
  'u-turn': Undo2,
  cross: ChevronsUp,
  stairs: Stairs,
  dismount: Footprints,
  remount: Bike,
  arrive: MapPin,
};
