import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useStores } from '../stores';
import { addFavorite, readFavoriteIds, removeFavorite, type FavoriteKind } from './favorites-repository';

export const FAVORITES_QUERY_KEY = 'favorites';

const NO_IDS: string[] = [];

export function useFavoriteIds(kind: FavoriteKind): string[] {
  const { userDatabase } = useStores();
  const { data } = useQuery({
    queryKey: [FAVORITES_QUERY_KEY, kind],
    queryFn: () => readFavoriteIds(userDatabase, kind),
    gcTime: Infinity,
  });
  return data ?? NO_IDS;
}

export function useSetFavorite(kind: FavoriteKind, targetId: string): (isFavorite: boolean) => void {
  const { userDatabase } = useStores();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isFavorite: boolean) => (isFavorite ? addFavorite : removeFavorite)(userDatabase, { kind, targetId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [FAVORITES_QUERY_KEY, kind] }),
  }).mutate;
}
