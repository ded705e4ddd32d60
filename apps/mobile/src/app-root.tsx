import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AdaptersContext, type Adapters } from './adapters/adapters';

// The root layout hides the splash screen once the fonts and the appearance setting have loaded.
void preventAutoHideAsync();

const routes = require.context('./app');

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} />
    </AdaptersContext>
  );
}
