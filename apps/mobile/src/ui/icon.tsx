import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** An icon is decoration: the text or the control around it carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 20, strokeWidth = 2, isFilled = false }: IconProps) {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={colorValue} size={size} strokeWidth={strokeWidth} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}
