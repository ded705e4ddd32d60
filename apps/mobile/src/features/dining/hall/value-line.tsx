import { View } from 'react-native';
import { Text, type TextProps } from '../../../ui/text';

interface ValueLineProps extends Pick<TextProps, 'variant' | 'weight'> {
  label: string;
  values: string[];
}

/** A label on the left and its values on the right, which move below it when they do not fit. */
export function ValueLine({ label, values, ...textProps }: ValueLineProps) {
  return (
    <View className="shrink grow flex-row flex-wrap items-center justify-between gap-x-3">
      <Text className="shrink" {...textProps}>
        {label}
      </Text>
      <View className="shrink grow">
        {values.map((value) => (
          <Text key={value} color="textSecondary" className="text-right" {...textProps}>
            {value}
          </Text>
        ))}
      </View>
    </View>
  );
}
