import type { MapInfo } from '@campus-helper/core/api/map';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters';
import { useMapInfo } from '../map/use-map-info';
import { useSetting, useSettingsStatus } from '../settings/use-settings';
import { deleteMapsExcept } from './stored-map';
import { updateStoredMap } from './update-stored-map';
import { getStoredMapQuery } from './use-stored-map';

const PROGRESS_QUERY_KEY = ['offline-map', 'progress'];

export interface OfflineMapSync {
  isSyncing: boolean;
  /** The failure of the last attempt. It is repeated on reconnection and on return to the foreground. */
  error: Error | null;
  retry: () => void;
}

/** Makes the stored map match the switch: the backend's current version while it is on, and none while it is off. */
export function useOfflineMapSync(): OfflineMapSync {
  const { mapService, offlineMapFiles: files } = useAdapters();
  const queryClient = useQueryClient();
  const isEnabled = useSetting('isOfflineMapEnabled');
  const settingsStatus = useSettingsStatus();
  const mapInfoResource = useMapInfo(isEnabled);
  const targetMap = isEnabled ? mapInfoResource.entry?.value : null;

  async function syncFiles(mapInfo: MapInfo | null, signal: AbortSignal): Promise<null> {
    const onProgress = (percent: number) => void queryClient.setQueryData(PROGRESS_QUERY_KEY, percent);
    onProgress(0);
    if (mapInfo) await updateStoredMap({ files, mapService, mapInfo, signal, onProgress });
    else await deleteMapsExcept(files, []);
    await queryClient.invalidateQueries(getStoredMapQuery(files));
    return null;
  }

  // The switch reads as off while the settings are unread or unreadable, which must not delete the download.
  const isTargetKnown = !settingsStatus.isPending && !settingsStatus.error && targetMap !== undefined;
  const syncQuery = useQuery({
    // A change of the key aborts the previous target's download.
    queryKey: ['offline-map', 'sync', isEnabled, targetMap?.mapVersion],
    queryFn: isTargetKnown ? ({ signal }) => syncFiles(targetMap, signal) : skipToken,
    gcTime: 0,
    refetchOnReconnect: true,
  });

  async function retrySync(): Promise<void> {
    // The failure may have been a map update, so the version is checked first.
    if ((await mapInfoResource.refresh()) && targetMap) await syncQuery.refetch({ cancelRefetch: false });
  }

  return {
    isSyncing: syncQuery.isFetching || (isEnabled && mapInfoResource.isLoading),
    error: targetMap === undefined ? mapInfoResource.error : syncQuery.error,
    retry: () => void retrySync(),
  };
}

/** Returns the progress of the running download, from 0 to 99. */
export function useDownloadPercent(): number {
  return useQuery<number>({ queryKey: PROGRESS_QUERY_KEY, queryFn: skipToken }).data ?? 0;
}
