import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { MAX_BACKUP_SIZE_MB } from '../../data/diary/backup-file';
import { RowCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useColors } from '../../ui/theme';
import { useDiaryDataActions } from './use-diary-data-actions';

export function DiaryDataCard() {
  const colors = useColors();
  const actions = useDiaryDataActions();
  const [runningAction, setRunningAction] = useState<keyof typeof actions | null>(null);

  function getActionProps(name: keyof typeof actions) {
    return {
      disabled: runningAction !== null,
      trailing: runningAction === name ? <ActivityIndicator aria-label="Working" color={colors.text} /> : null,
      onPress() {
        setRunningAction(name);
        void actions[name]().finally(() => setRunningAction(null));
      },
    };
  }

  return (
    <RowCard>
      <ListRow
        icon={Sheet}
        title="Export as CSV"
        subtitle="For Excel or Google Sheets"
        {...getActionProps('exportCsv')}
      />
      <ListRow
        icon={Share}
        title="Back up diary"
        subtitle="With your goals, favorites and filters"
        {...getActionProps('exportBackup')}
      />
      <ListRow
        icon={ArchiveRestore}
        title="Restore from backup"
        subtitle={`Never deletes entries · Up to ${MAX_BACKUP_SIZE_MB} MB`}
        {...getActionProps('restoreBackup')}
      />
      <ListRow icon={Trash} title="Delete all diary data" color="danger" {...getActionProps('deleteDiary')} />
    </RowCard>
  );
}
