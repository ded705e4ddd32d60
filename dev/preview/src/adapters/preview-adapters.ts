import type { Adapters } from '../../../../apps/mobile/src/adapters/adapters';
import { createHttpClient } from '../../../../apps/mobile/src/api/http-client';
import { createHttpServices } from '../../../../apps/mobile/src/api/http-services';
import { BottomSheet } from '../../../../apps/mobile/src/native/bottom-sheet';
import { fixedRoutingService } from '../../../fakes/fixed-routing-service';
import { getApiUrl } from '../preview-backend';
import { getPreviewSettings, subscribeToPreviewSettings } from '../preview-settings';
import { databaseFiles } from './database-files';
import { DatePicker } from './date-picker';
import { fileSharing } from './file-sharing';
import { locationProvider } from './location-provider';
import { fetchInPreview } from './preview-fetch';
import { MapView } from './map-view';
import { offlineMapFiles } from './offline-map-files';

export function createPreviewAdapters(): Adapters {
  // The controls reload the app when they set the clock.
  const { clockOffsetMs, timeZone } = getPreviewSettings();
  const services = createHttpServices(createHttpClient(getApiUrl(), fetchInPreview));
  const getRoutingService = () => (getPreviewSettings().isRouteFixed ? fixedRoutingService : services.routingService);
  return {
    ...services,
    BottomSheet,
    clock: { getTimeMs: () => Date.now() + clockOffsetMs, getTimeZone: () => timeZone },
    confirmAction: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
    connectivity: {
      subscribe(listener) {
        const reportState = () => listener(!getPreviewSettings().isOffline);
        reportState();
        return subscribeToPreviewSettings(reportState);
      },
    },
    databaseFiles,
    DatePicker,
    deviceCalendar: {
      addEvent({ title, startDate, endDate }) {
        const isSaved = window.confirm(`A phone would offer to add "${title}", ${startDate} through ${endDate}`);
        return Promise.resolve(isSaved ? 'saved' : 'closed');
      },
    },
    dialer: {
      dial: (telUrl) =>
        Promise.resolve(!getPreviewSettings().isDialingDisabled && window.confirm(`A phone would open ${telUrl}`)),
    },
    fileSharing,
    locationProvider,
    MapView,
    offlineMapFiles,
    routingService: { fetchRoute: (request, timeoutMs) => getRoutingService().fetchRoute(request, timeoutMs) },
    systemInterface: {
      // A browser has no such button.
      interceptBackButton: () => () => undefined,
      isScreenReaderEnabled: () => Promise.resolve(false),
      setAppearance(appearance) {
        document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
      },
    },
  };
}
