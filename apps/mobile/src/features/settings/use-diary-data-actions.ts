import { useAdapters } from '../../adapters/adapters';
import type { SharedFile } from '../../adapters/file-sharing';
import { formatBackup, readBackupFile } from '../../data/diary/backup-file';
import type { DiaryData } from '../../data/diary/diary-data';
import { deleteDiaryData, mergeDiaryData, readDiaryData } from '../../data/diary/backup-repository';
import { formatCsv } from '../../data/diary/csv-export';
import { useDiaryMutation, useDiaryWrite } from '../../data/diary/use-diary';
import { getStorageMessage } from '../../data/storage-message';
import { useStores } from '../../data/stores';
import { useToday } from '../../data/use-clock';
import { playHaptic } from '../../ui/haptics';
import { useToasts } from '../../ui/toast-store';
import { describeBackupProblem, describeRestoredData } from './restore-messages';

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
  const today = useToday();
  const mergeMutation = useDiaryMutation(mergeDiaryData);
  const deleteAll = useDiaryWrite(async (database) => {
    fileSharing.deleteSharedFiles();
    await deleteDiaryData(database);
  });

  async function shareDiary(buildFile: (data: DiaryData) => SharedFile): Promise<void> {
    try {
      const data = await readDiaryData(userDatabase);
      if (data.entries.length === 0) showToast({ message: 'Your diary has no entries yet' });
      else await fileSharing.shareFile(buildFile(data));
    } catch (error) {
      showToast({ message: `The file wasn’t created. ${getStorageMessage(error)}` });
    }
  }

  function exportCsv(): Promise<void> {
    return shareDiary(({ entries }) => ({
      name: `diary-${today}.csv`,
      mimeType: 'text/csv',
      text: formatCsv(entries),
    }));
  }

  function exportBackup(): Promise<void> {
    const name = `diary-backup-${today}.json`;
    return shareDiary((data) => ({ name, mimeType: 'application/json', text: formatBackup(data) }));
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
