import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UserDatabase } from '../../database/user-database';
import { useStores } from '../stores';
import { DEFAULT_SETTINGS, readSettings, writeSettings, type Settings } from './settings-repository';

export const SETTINGS_QUERY_KEY = 'settings';

function getSettingsQuery(userDatabase: UserDatabase) {
  return queryOptions({
    queryKey: [SETTINGS_QUERY_KEY],
    queryFn: () => readSettings(userDatabase),
    retryOnMount: false,
  });
}

/** The first read of user.db, so its error is the reason why the user's data cannot be opened. */
export function useSettingsStatus(): { isPending: boolean; error: Error | null } {
  const { isPending, error } = useQuery(getSettingsQuery(useStores().userDatabase));
  return { isPending, error };
}

/** Returns the setting's default while user.db cannot be read. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const { data } = useQuery({ ...getSettingsQuery(useStores().userDatabase), select: (settings) => settings[key] });
  return data ?? DEFAULT_SETTINGS[key];
}

/** Applies changes at once, and reverts them when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { userDatabase } = useStores();
  const queryClient = useQueryClient();
  const { queryKey } = getSettingsQuery(userDatabase);
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => writeSettings(userDatabase, changes),
    onMutate: (changes) => queryClient.setQueryData(queryKey, (settings) => settings && { ...settings, ...changes }),
    onError: () => queryClient.invalidateQueries({ queryKey }),
  }).mutate;
}
