import type { Hall } from '@campus-helper/core/content/schema';
import { parsePhoneNumber } from '@campus-helper/core/phone/phone-number';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { View } from 'react-native';
import { ActionTile } from '../../../components/action-tile';
import { useCallPhone } from '../../../components/use-call-phone';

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
