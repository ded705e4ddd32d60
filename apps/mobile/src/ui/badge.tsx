import { View } from 'react-native';
import { Text } from './text';
import { TONES, type Tone } from './tones';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { className, color } = TONES[tone];
  return (
    <View className={`max-w-full rounded-field px-2.5 py-1 ${className}`}>
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}
