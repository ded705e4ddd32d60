export { ErrorScreen as ErrorBoundary } from '../shell/error-screen';
export { RootLayout as default } from '../shell/root-layout';

// A deep link opens above the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
