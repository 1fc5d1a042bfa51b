import { ExpoRoot } from 'expo-router';

import { AdapterContext } from './adapters/AdapterContext.js';
import { routeContext } from './routeContext.js';

/** Returns the root component, which reaches the device only through `adapters`. */
export function createApp(adapters) {
  return function App() {
    return (
      <AdapterContext value={adapters}>
        <ExpoRoot context={routeContext} />
      </AdapterContext>
    );
  };
}
