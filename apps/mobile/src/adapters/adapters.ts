import { createContext, use } from 'react';
import type { BottomSheetComponent } from './bottom-sheet';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DatabaseFiles } from './database';
import type { DatePickerComponent } from './date-picker';
import type { DeviceCalendar } from './device-calendar';
import type { FileSharing } from './file-sharing';
import type { LocationProvider } from './location';
import type { MapViewComponent } from './map-view';
import type { OfflineMapFiles } from './offline-map-files';
import type { Services } from './services';
import type { ConfirmAction, Dialer, SystemInterface } from './system';

/** Everything that differs between a phone, the browser preview and a test. An entry point supplies it. */
export interface Adapters extends Services {
  BottomSheet: BottomSheetComponent;
  clock: Clock;
  confirmAction: ConfirmAction;
  connectivity: Connectivity;
  databaseFiles: DatabaseFiles;
  DatePicker: DatePickerComponent;
  deviceCalendar: DeviceCalendar;
  dialer: Dialer;
  fileSharing: FileSharing;
  locationProvider: LocationProvider;
  /** Null in a build that cannot show a map. */
  MapView: MapViewComponent | null;
  offlineMapFiles: OfflineMapFiles;
  systemInterface: SystemInterface;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext above the component');
  return adapters;
}
