import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAdapters } from '../../../adapters/adapters';
import { useContentRefresh } from '../../../data/content/use-content-refresh';
import { useSettingsStatus } from '../../../data/settings/use-settings';
import { getStorageMessage } from '../../../data/storage-message';
import { useToday } from '../../../data/use-clock';
import { formatPastTime } from '../../../format/dates';
import { Notice } from '../../../ui/notice';
import { isCheckOutdated } from '../hours/last-check';
import { useCampusClockValue } from '../hours/use-hall-states';
import { useRefreshHours } from '../hours/use-refresh-hours';

export function StorageNotice() {
  const { error } = useSettingsStatus();
  if (!error) return null;
  return (
    <Notice icon={TriangleAlert} tone="danger">
      {getStorageMessage(error)} Your diary, favorites and allergen filters are unavailable.
    </Notice>
  );
}

export function LastCheckNotice() {
  const { clock } = useAdapters();
  const { entry, isDownloading } = useContentRefresh();
  const refreshHours = useRefreshHours();
  const today = useToday();
  const isOutdated = useCampusClockValue((campusClock) => !!entry && isCheckOutdated(entry.fetchedAtMs, campusClock));
  if (!entry || !isOutdated) return null;
  return (
    <Notice
      icon={History}
      action={{ label: isDownloading ? 'Checking…' : 'Refresh', onPress: () => void refreshHours() }}
    >
      Hours last checked {formatPastTime(entry.fetchedAtMs, today, clock.getTimeZone())}
    </Notice>
  );
}
