import Heart from 'lucide-react-native/icons/heart';
import type { FavoriteKind } from '../data/favorites/favorites-repository';
import { useFavoriteIds, useSetFavorite } from '../data/favorites/use-favorites';
import { playHaptic } from '../ui/haptics';
import { IconButton } from '../ui/icon-button';

interface FavoriteButtonProps {
  kind: FavoriteKind;
  targetId: string;
  variant?: 'surface' | 'fill';
}

export function FavoriteButton({ kind, targetId, variant }: FavoriteButtonProps) {
  const isFavorite = useFavoriteIds(kind).includes(targetId);
  const setFavorite = useSetFavorite(kind, targetId);
  return (
    <IconButton
      icon={Heart}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      variant={variant}
      color={isFavorite ? 'accent' : 'text'}
      isFilled={isFavorite}
      onPress={() => {
        playHaptic('select');
        setFavorite(!isFavorite);
      }}
    />
  );
}
