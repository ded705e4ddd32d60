import { MAX_BACKUP_SIZE_MB, type BackupProblem } from '../../data/diary/backup-file';
import type { Backup } from '../../data/diary/backup-repository';
import { countActiveFilters } from '../../data/diet/diet-filter';
import { formatCount, formatInteger } from '../../format/numbers';

const RECORD_NAMES = { entries: 'Entry', goals: 'Goal', favorites: 'Favorite' };

function describeCause(problem: BackupProblem): string {
  switch (problem.kind) {
    case 'too-large':
      return `That file is over the ${MAX_BACKUP_SIZE_MB} MB limit for a backup.`;
    case 'unreadable':
      return 'That file couldn’t be read as text. Choose the .json file from “Back up diary”.';
    case 'empty':
      return 'That file is empty.';
    case 'incomplete':
      return 'That backup is cut off or damaged. Try another copy.';
    case 'foreign':
      return 'That file isn’t a Campus Helper backup. Choose the .json file from “Back up diary”.';
    case 'newer-version':
      return 'That backup is from a newer version of Campus Helper. Update the app to restore it.';
    case 'invalid-content':
      return 'Part of that backup is missing or damaged.';
    case 'invalid-record':
      return `${RECORD_NAMES[problem.list]} ${formatInteger(problem.index + 1)} in that backup is damaged.`;
  }
}

export function describeBackupProblem(problem: BackupProblem): string {
  return `${describeCause(problem)} Your diary is unchanged.`;
}

/** Returns "3 entries", "1 goal" and so on, for each part of `backup` that is not empty. */
export function listBackupCounts({ entries, goals, favorites, dietFilter }: Backup): string[] {
  const filterCount = countActiveFilters(dietFilter);
  const counts = [];
  if (entries.length > 0) counts.push(formatCount(entries.length, 'entry', 'entries'));
  if (goals.length > 0) counts.push(formatCount(goals.length, 'goal'));
  if (favorites.length > 0) counts.push(formatCount(favorites.length, 'favorite'));
  if (filterCount > 0) counts.push(formatCount(filterCount, 'food filter'));
  return counts;
}

export function describeRestoredData(additions: Backup): string {
  const counts = listBackupCounts(additions);
  const lastCount = counts.pop();
  if (!lastCount) return 'Your diary already has everything in that backup';
  return counts.length > 0 ? `Restored ${counts.join(', ')} and ${lastCount}` : `Restored ${lastCount}`;
}
