import type { Fetch } from '../../../../apps/mobile/src/api/http-client';
import { getPreviewSettings } from '../preview-settings';

const SAMPLE_PATHS = ['/v1/weather', '/v1/feed'];

/** Fails while the preview is set offline, and asks the development server for the samples of the preview's clock. */
export const fetchInPreview: Fetch = (address, init) => {
  const { isOffline, clockOffsetMs } = getPreviewSettings();
  if (isOffline) return Promise.reject(new TypeError('The preview is set offline'));

  const url = new URL(address);
  if (clockOffsetMs !== 0 && SAMPLE_PATHS.includes(url.pathname)) {
    url.searchParams.set('sampleTime', new Date(Date.now() + clockOffsetMs).toISOString());
  }
  return fetch(url, init);
};
