import type { DiaryEntry } from './entry';
import type { DatedGoal } from './goal-repository';

/** The whole diary, or a period of it. */
export interface DiaryData {
  entries: DiaryEntry[];
  goals: DatedGoal[];
}
