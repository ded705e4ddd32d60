import { View } from 'react-native';
import { Text } from '../../../ui/text';

export function PickerTitle({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View>
      <Text role="heading" weight="semibold" isScaleLimited className="text-center">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" isScaleLimited className="text-center">
        {subtitle}
      </Text>
    </View>
  );
}
