import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';

interface FavoriteNameProps {
  name: string;
  isFavorite: boolean;
  weight: 'medium' | 'semibold';
}

/** A row's name, with a heart when it is a favorite. */
export function FavoriteName({ name, isFavorite, weight }: FavoriteNameProps) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Text weight={weight} className="shrink">
        {name}
      </Text>
      {isFavorite && <Icon icon={Heart} color="accent" size={14} isFilled />}
    </View>
  );
}
