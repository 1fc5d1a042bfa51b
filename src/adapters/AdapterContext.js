import { createContext, useContext } from 'react';

export const AdapterContext = createContext(null);

/** Returns the adapters that the entry point passed to createApp; see nativeAdapters.js. */
export function useAdapters() {
  const adapters = useContext(AdapterContext);
  if (adapters === null) throw new Error('useAdapters requires an AdapterContext provider');
  return adapters;
}
