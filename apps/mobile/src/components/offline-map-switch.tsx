import type { MapInfo } from '@campus-helper/core/api/map';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { View } from 'react-native';
import { getServiceFailure } from '../adapters/service-error';
import { useMapInfo } from '../data/map/use-map-info';
import { useDownloadPercent, useOfflineMapSync } from '../data/offline-map/use-offline-map-sync';
import { useStoredMap } from '../data/offline-map/use-stored-map';
import { useSetting, useUpdateSettings } from '../data/settings/use-settings';
import { useIsOnline } from '../data/use-is-online';
import { formatDecimal } from '../format/numbers';
import { Card } from '../ui/card';
import { SwitchRow } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';

const BYTES_PER_MEGABYTE = 1_000_000;

function formatDownloadSize({ offline }: MapInfo): string {
  const megabytes = Math.max(0.1, offline.sizeBytes / BYTES_PER_MEGABYTE);
  return `${offline.isSizeEstimated ? 'about ' : ''}${formatDecimal(megabytes)} MB`;
}

function describeFailure(error: Error, isOnline: boolean, hasPreviousMap: boolean): string {
  const outcome = hasPreviousMap ? 'The update stopped, and your saved map still works.' : 'The download stopped.';
  if (!getServiceFailure(error)) return `${outcome} Your phone may be out of storage.`;
  return `${outcome} ${isOnline ? 'The server didn’t answer.' : 'It continues when you’re back online.'}`;
}

function DownloadProgress() {
  const percent = useDownloadPercent();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-4">
      <View className="flex-1">
        <ProgressBar fraction={percent / 100} label="Download progress" height={6} />
      </View>
      <Text variant="secondary" weight="semibold" color="textSecondary" isTabular className="min-w-9 text-right">
        {percent}%
      </Text>
    </View>
  );
}

/** A card with the switch, the download's size, and its progress or failure. */
export function OfflineMapSwitch() {
  const isEnabled = useSetting('isOfflineMapEnabled');
  const updateSettings = useUpdateSettings();
  const isOnline = useIsOnline();
  const storedMap = useStoredMap();
  const mapInfo = useMapInfo(true).entry?.value ?? storedMap;
  const { isSyncing, error, retry } = useOfflineMapSync();

  const isCurrent = isEnabled && storedMap != null && storedMap.mapVersion === mapInfo?.mapVersion;
  const isDownloading = isEnabled && isSyncing && !isCurrent;

  function getStatusText(): string {
    if (isCurrent) return 'Saved on this phone';
    if (isDownloading) return storedMap ? 'Updating' : 'Downloading';
    if (isEnabled) return storedMap ? 'Update waiting' : 'Not saved yet';
    return 'Works with no signal';
  }

  return (
    <Card>
      <SwitchRow
        icon={isCurrent ? CloudCheck : CloudDownload}
        title="Offline map and directions"
        subtitle={mapInfo ? `${getStatusText()} · ${formatDownloadSize(mapInfo)}` : getStatusText()}
        isOn={isEnabled}
        onChange={(isOfflineMapEnabled) => updateSettings({ isOfflineMapEnabled })}
      />
      {isDownloading && <DownloadProgress />}
      {isEnabled && !isCurrent && !isSyncing && error && (
        <View className="px-3 pb-3">
          <Notice
            icon={CircleAlert}
            tone="warning"
            action={isOnline ? { label: 'Try again', onPress: retry } : undefined}
          >
            {describeFailure(error, isOnline, Boolean(storedMap))}
          </Notice>
        </View>
      )}
    </Card>
  );
}
