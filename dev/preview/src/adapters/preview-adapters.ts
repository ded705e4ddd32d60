import type { Adapters } from '../../../../apps/mobile/src/adapters/adapters';
import { createHttpClient } from '../../../../apps/mobile/src/api/http-client';
import { createHttpServices } from '../../../../apps/mobile/src/api/http-services';
import { getApiUrl } from '../preview-backend';
import { getPreviewSettings, subscribeToPreviewSettings } from '../preview-settings';
import { databaseFiles } from './database-files';
import { DatePicker } from './date-picker';
import { fileSharing } from './file-sharing';
import { locationProvider } from './location-provider';
import { fetchInPreview } from './preview-fetch';

export function createPreviewAdapters(): Adapters {
  // The controls reload the app when they set the clock.
  const { clockOffsetMs, timeZone } = getPreviewSettings();
  return {
    ...createHttpServices(createHttpClient(getApiUrl(), fetchInPreview)),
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
    systemInterface: {
      isScreenReaderEnabled: () => Promise.resolve(false),
      setAppearance(appearance) {
        document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
      },
    },
  };
}
