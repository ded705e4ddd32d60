import { useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters';
import type { SharedFile } from '../../adapters/file-sharing';
import { formatBackup, readBackupFile } from '../../data/diary/backup-file';
import { deleteDiaryData, mergeBackup, readBackup, type Backup } from '../../data/diary/backup-repository';
import { formatCsv } from '../../data/diary/csv-export';
import { useDiaryMutation, useDiaryWrite } from '../../data/diary/use-diary';
import { FAVORITES_QUERY_KEY } from '../../data/favorites/use-favorites';
import { SETTINGS_QUERY_KEY } from '../../data/settings/use-settings';
import { getStorageMessage } from '../../data/storage-message';
import { useStores } from '../../data/stores';
import { useToday } from '../../data/use-clock';
import { playHaptic } from '../../ui/haptics';
import { useToasts } from '../../ui/toast-store';
import { describeBackupProblem, describeRestoredData, listBackupCounts } from './restore-messages';

const DELETE_CONFIRMATION = {
  title: 'Delete all diary data?',
  message: 'This removes every entry and your goals from this phone. Only a backup can bring them back.',
  confirmLabel: 'Delete all',
};

/** Each action reports its own result to the user, and never rejects. */
export function useDiaryDataActions() {
  const { confirmAction, fileSharing } = useAdapters();
  const { userDatabase } = useStores();
  const { showToast } = useToasts();
  const queryClient = useQueryClient();
  const today = useToday();
  const mergeMutation = useDiaryMutation(mergeBackup);
  const deleteAll = useDiaryWrite(async (database) => {
    fileSharing.deleteSharedFiles();
    await deleteDiaryData(database);
  });

  /** `buildFile` returns null when the file would be empty. */
  async function shareData(buildFile: (backup: Backup) => SharedFile | null): Promise<void> {
    try {
      const file = buildFile(await readBackup(userDatabase));
      if (file) await fileSharing.shareFile(file);
      else showToast({ message: 'Your diary has no entries yet' });
    } catch (error) {
      showToast({ message: `The file wasn’t created. ${getStorageMessage(error)}` });
    }
  }

  function exportCsv(): Promise<void> {
    return shareData(({ entries }) => {
      if (entries.length === 0) return null;
      return { name: `diary-${today}.csv`, mimeType: 'text/csv', text: formatCsv(entries) };
    });
  }

  function exportBackup(): Promise<void> {
    return shareData((backup) => {
      if (listBackupCounts(backup).length === 0) return null;
      return { name: `diary-backup-${today}.json`, mimeType: 'application/json', text: formatBackup(backup) };
    });
  }

  async function restoreBackup(): Promise<void> {
    const result = await fileSharing.pickFile().then(
      (file) => file && readBackupFile(file),
      () => ({ kind: 'unreadable' }) as const,
    );
    if (!result) return;
    if (result.kind !== 'valid') return showToast({ message: describeBackupProblem(result), isPersistent: true });

    const restoredData = await mergeMutation.mutateAsync(result.data).catch(() => null);
    if (!restoredData) return;
    await queryClient.invalidateQueries({ queryKey: [FAVORITES_QUERY_KEY] });
    await queryClient.invalidateQueries({ queryKey: [SETTINGS_QUERY_KEY] });
    playHaptic('success');
    showToast({ message: describeRestoredData(restoredData) });
  }

  async function deleteDiary(): Promise<void> {
    if (!(await confirmAction(DELETE_CONFIRMATION)) || !(await deleteAll())) return;
    playHaptic('impact');
    showToast({ message: 'All diary data deleted' });
  }

  return { exportCsv, exportBackup, restoreBackup, deleteDiary };
}
