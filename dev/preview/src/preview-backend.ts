import { contentSchema, type Campus } from '@campus-helper/core/content/schema';
import { getPreviewSettings } from './preview-settings';

export function getApiUrl(): string {
  const configuredUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  const defaultUrl =
    typeof configuredUrl === 'string' && configuredUrl ? configuredUrl : `http://${location.hostname}:3000`;
  return getPreviewSettings().apiUrl ?? defaultUrl;
}

let campus: Promise<Campus> | undefined;

/** The campus gives the simulated phone its default position and time zone, also while it is set offline. */
export function fetchCampus(): Promise<Campus> {
  campus ??= fetch(`${getApiUrl()}/v1/content`).then(
    async (response) => contentSchema.pick({ campus: true }).parse(await response.json()).campus,
  );
  return campus;
}
