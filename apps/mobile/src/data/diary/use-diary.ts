import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters';
import type { UserDatabase } from '../../database/user-database';
import { useStores } from '../stores';
import { useClockValue } from '../use-clock';
import { readEntries } from './entry-repository';
import { findGoal, readGoals } from './goal-repository';
import { getCurrentMeal, type Meal } from './meals';
import { sumNutrient, type Total } from './totals';

const DIARY_QUERY_KEY = 'diary';

/** Reads from the diary, and again after every write to it. `key` must contain every input of `read`. */
export function useDiaryQuery<Value>(key: string[], read: (database: UserDatabase) => Promise<Value>) {
  const { userDatabase } = useStores();
  return useQuery({ queryKey: [DIARY_QUERY_KEY, ...key], queryFn: () => read(userDatabase) });
}

/** Changes the diary and refreshes its queries. `DataProvider` reports a failure to the user. */
export function useDiaryMutation<Input, Result>(write: (database: UserDatabase, input: Input) => Promise<Result>) {
  const { userDatabase } = useStores();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(userDatabase, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [DIARY_QUERY_KEY] }),
  });
}

/** Returns a function that runs `write` as a diary mutation, and resolves to whether it succeeded. */
export function useDiaryWrite<Input = void>(
  write: (database: UserDatabase, input: Input) => Promise<void>,
): (input: Input) => Promise<boolean> {
  const { mutateAsync } = useDiaryMutation(write);
  return (input) =>
    mutateAsync(input).then(
      () => true,
      () => false,
    );
}

/** Reads the entries from `startDate` through `endDate`, and the goals. */
export function useDiaryPeriod(startDate: string, endDate: string) {
  return useDiaryQuery(['period', startDate, endDate], async (database) => {
    const [entries, goals] = await Promise.all([readEntries(database, startDate, endDate), readGoals(database)]);
    return { entries, goals };
  });
}

/** Returns null while nothing is logged on `date`, and while the diary is loading or unreadable. */
export function useDayCalories(date: string): { total: Total; calorieGoal: number } | null {
  const { data } = useDiaryPeriod(date, date);
  if (!data || data.entries.length === 0) return null;
  return { total: sumNutrient(data.entries, 'calories'), calorieGoal: findGoal(data.goals, date).calories };
}

export function useCurrentMeal(): Meal {
  const { clock } = useAdapters();
  return useClockValue((nowMs) => getCurrentMeal(nowMs, clock.getTimeZone()));
}
