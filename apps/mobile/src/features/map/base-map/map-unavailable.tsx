import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { ScrollView, View } from 'react-native';
import type { MapInsets } from '../../../adapters/map-view';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';

export function MapUnavailable({ insets, onRetry }: { insets: MapInsets; onRetry: (() => void) | null }) {
  return (
    <View className="absolute inset-x-0" style={insets}>
      <ScrollView contentContainerClassName="grow items-center justify-center px-8 py-1">
        <View className="size-14 items-center justify-center rounded-full bg-accentSurface">
          <Icon icon={MapPinOff} color="accent" size={28} strokeWidth={1.75} />
        </View>
        <Text variant="title" role="heading" className="mt-3 text-center">
          Map unavailable
        </Text>
        <Text color="textSecondary" className="mt-1 max-w-[300px] text-center">
          You can still find buildings and read directions.
        </Text>
        {onRetry && <Button variant="plain" label="Reload map" className="mt-1" onPress={onRetry} />}
      </ScrollView>
    </View>
  );
}
