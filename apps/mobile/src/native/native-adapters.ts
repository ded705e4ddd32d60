import { createHttpClient } from '../api/http-client';
import { createHttpServices } from '../api/http-services';
import type { Adapters } from '../adapters/adapters';
import { getApiUrl } from './api-url';
import { BottomSheet } from './bottom-sheet';
import { connectivity } from './connectivity';
import { databaseFiles } from './database-files';
import { DatePicker } from './date-picker';
import { deviceCalendar } from './device-calendar';
import { fileSharing } from './file-sharing';
import { locationProvider } from './location-provider';
import { MapView } from './map-view';
import { offlineMapFiles } from './offline-map-files';
import { confirmAction, dialer, systemInterface } from './system';

export function createNativeAdapters(): Adapters {
  return {
    ...createHttpServices(createHttpClient(getApiUrl(), fetch)),
    BottomSheet,
    clock: { getTimeMs: Date.now, getTimeZone: () => 'system' },
    confirmAction,
    connectivity,
    databaseFiles,
    DatePicker,
    deviceCalendar,
    dialer,
    fileSharing,
    locationProvider,
    MapView,
    offlineMapFiles,
    systemInterface,
  };
}
