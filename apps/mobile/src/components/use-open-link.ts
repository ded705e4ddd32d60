import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { useColors } from '../ui/theme';
import { useToasts } from '../ui/toast-store';

const HTTP_URL_PATTERN = /^https?:\/\/\S+$/i;

/** "system" lets the operating system choose, which opens the site's own app when that is installed. */
export type LinkTarget = 'in-app-browser' | 'system';

/** Returns a function that opens an HTTP(S) URL. Any other scheme could start a call or another app, and is refused. */
export function useOpenLink(): (url: string, target?: LinkTarget) => void {
  const { showToast } = useToasts();
  const { accent } = useColors();

  function reportFailure(): void {
    showToast({ message: 'This link can’t be opened.' });
  }

  return (url, target = 'in-app-browser') => {
    if (!HTTP_URL_PATTERN.test(url)) reportFailure();
    else if (target === 'system') Linking.openURL(url).catch(reportFailure);
    else openBrowserAsync(url, { controlsColor: accent }).catch(reportFailure);
  };
}
