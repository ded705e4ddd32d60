import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

interface ProgressBarProps {
  /** 1 fills the bar, and so does any larger value. */
  fraction: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

export function ProgressBar({ fraction, label, color = 'accent', trackColor = 'fill', height = 10 }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="overflow-hidden rounded-full"
      style={{ height, backgroundColor: colors[trackColor] }}
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
