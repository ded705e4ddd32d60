import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { LucideIcon } from '../ui/icon';

export interface RefreshProblem {
  icon: LucideIcon;
  label: string;
  /** Offline, a retry is useless: the download starts by itself when the connection returns. */
  canRetry: boolean;
}

/** Returns why a screen shows its cached copy, or null when nothing prevents a refresh. */
export function getRefreshProblem(isOnline: boolean, downloadError: Error | null): RefreshProblem | null {
  if (!isOnline) return { icon: WifiOff, label: 'Offline', canRetry: false };
  return downloadError && { icon: CloudOff, label: 'Couldn’t refresh', canRetry: true };
}
