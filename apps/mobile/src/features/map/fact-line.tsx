import { View } from 'react-native';
import { Icon, type LucideIcon } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/tokens';

interface FactLineProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

export function FactLine({ icon, text, color = 'textSecondary' }: FactLineProps) {
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <Icon icon={icon} color={color} size={16} />
      <Text variant="secondary" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
