import type { UserDatabase } from '../../database/user-database';
import { goals } from '../../database/user-schema';

export type DatedGoal = typeof goals.$inferSelect;
export type Goal = Omit<DatedGoal, 'startDate'>;

const DEFAULT_GOAL: Goal = { calories: 2000, proteinG: null, carbsG: null, fatG: null };

/** Returns every goal, the oldest first. */
export async function readGoals({ orm }: UserDatabase): Promise<DatedGoal[]> {
  return orm.select().from(goals).orderBy(goals.startDate);
}

export async function writeGoal({ orm, write }: UserDatabase, goal: DatedGoal): Promise<void> {
  await write([orm.insert(goals).values(goal).onConflictDoUpdate({ target: goals.startDate, set: goal })]);
}

/** `datedGoals` must be ordered by `startDate`. */
export function findGoal(datedGoals: DatedGoal[], date: string): Goal {
  return datedGoals.filter((goal) => goal.startDate <= date).at(-1) ?? DEFAULT_GOAL;
}
