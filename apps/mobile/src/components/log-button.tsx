import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '../ui/icon-button';

interface LogButtonProps {
  foodName: string;
  /** For a list that mixes halls, where the same dish can appear twice. */
  hallName?: string | null;
  onPress: () => void;
}

/** The plus at the end of a food's row. */
export function LogButton({ foodName, hallName, onPress }: LogButtonProps) {
  const label = hallName ? `Log ${foodName} from ${hallName}` : `Log ${foodName}`;
  return <IconButton icon={Plus} label={label} variant="accent" onPress={onPress} />;
}
