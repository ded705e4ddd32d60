import { useQuery } from '@tanstack/react-query';
import { useStores } from '../stores';
import { readEntry } from './entry-repository';

/** Reads an entry once, as the initial values of a form. Its data is null when no entry has that id. */
export function useEntry(id: string) {
  const { userDatabase } = useStores();
  return useQuery({ queryKey: ['entry', id], queryFn: () => readEntry(userDatabase, id), gcTime: 0 });
}
