import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { LucideIcon } from '../../../ui/icon';

// Each campus names its own categories, so the icon is chosen by keyword.
const ICONS_BY_KEYWORD: [RegExp, LucideIcon][] = [
  [/academ|class|research/i, GraduationCap],
  [/residen|hous|dorm/i, BedDouble],
  [/dining|food/i, Utensils],
  [/athlet|sport|recreation/i, Dumbbell],
  [/librar/i, Library],
  [/health|safety|medic/i, HeartPulse],
  [/admin|service/i, Landmark],
  [/student/i, Users],
];

export function getCategoryIcon(category: string): LucideIcon {
  return ICONS_BY_KEYWORD.find(([keyword]) => keyword.test(category))?.[1] ?? Building;
}
