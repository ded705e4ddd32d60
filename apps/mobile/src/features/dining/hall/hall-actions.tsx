import type { Hall } from '@campus-helper/core/content/schema';
import { parsePhoneNumber } from '@campus-helper/core/phone/phone-number';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { View } from 'react-native';
import { useCallPhone } from '../../../components/use-call-phone';
import { Icon, type LucideIcon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { Touchable, type TouchableProps } from '../../../ui/touchable';

function ActionTile({ icon, label, ...props }: { icon: LucideIcon; label: string } & Omit<TouchableProps, 'role'>) {
  return (
    <Touchable
      role="button"
      className="min-w-[24%] grow items-center gap-1 rounded-button bg-surface px-1 py-2.5"
      {...props}
    >
      <Icon icon={icon} color="accent" />
      <Text variant="caption" weight="semibold" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

export const HallActions = memo(function HallActions({ hall }: { hall: Hall }) {
  const callPhone = useCallPhone();
  const phoneNumber = hall.phone ? parsePhoneNumber(hall.phone) : null;
  const params = { hallId: hall.id };
  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionTile icon={MapPin} label="Show on map" onPress={() => router.navigate({ pathname: '/map', params })} />
      <ActionTile
        icon={Footprints}
        label="Directions"
        onPress={() => router.navigate({ pathname: '/directions', params })}
      />
      {phoneNumber && (
        <ActionTile
          icon={Phone}
          label={phoneNumber.displayText}
          aria-label={`Call ${phoneNumber.displayText}`}
          onPress={() => callPhone(phoneNumber)}
        />
      )}
    </View>
  );
});
