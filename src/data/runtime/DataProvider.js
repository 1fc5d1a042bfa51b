import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useAdapters } from '../../adapters/AdapterContext.js';
import { acquireRuntime } from './acquireRuntime.js';
import { connectLiveQueries, createQueryClient } from './queryClient.js';
import { RuntimeContext } from './RuntimeContext.js';

/** Renders `children` once the stored state is loaded. A failure goes to the error boundary. */
export function DataProvider({ children }) {
  const adapters = useAdapters();
  const [queryClient] = useState(createQueryClient);
  const [{ runtime, error }, setStartup] = useState({});

  useEffect(() => {
    const startup = acquireRuntime(adapters).then(
      ({ runtime: startedRuntime, release }) => {
        const disconnect = connectLiveQueries(startedRuntime, queryClient);
        setStartup({ runtime: startedRuntime });
        return () => {
          disconnect();
          return release();
        };
      },
      (startupError) => setStartup({ error: startupError }),
    );
    return () => void startup.then((stop) => stop?.());
  }, [adapters, queryClient]);

  if (error) throw error;
  if (!runtime) return null;
  return (
    <RuntimeContext.Provider value={runtime}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </Provider>
    </RuntimeContext.Provider>
  );
}
