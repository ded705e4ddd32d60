import { MAX_BACKUP_SIZE_MB, type BackupProblem } from '../../data/diary/backup-file';
import type { DiaryData } from '../../data/diary/diary-data';
import { formatCount, formatInteger } from '../../format/numbers';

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
      return 'That backup’s version, entries or goals are missing or damaged.';
    case 'invalid-record':
      return `${problem.list === 'entries' ? 'Entry' : 'Goal'} ${formatInteger(problem.index + 1)} in that backup is damaged.`;
  }
}

export function describeBackupProblem(problem: BackupProblem): string {
  return `${describeCause(problem)} Your diary is unchanged.`;
}

export function describeRestoredData({ entries, goals }: DiaryData): string {
  const counts = [];
  if (entries.length > 0) counts.push(formatCount(entries.length, 'entry', 'entries'));
  if (goals.length > 0) counts.push(formatCount(goals.length, 'goal'));
  return counts.length > 0 ? `Restored ${counts.join(' and ')}` : 'Your diary already has everything in that backup';
}
