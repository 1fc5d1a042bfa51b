import { createContext, useContext, useSyncExternalStore } from 'react';

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

/** @returns {import('./openSession.js').Session | null} Null while nobody is signed in. */
export function useSession() {
  const runtime = useRuntime();
  return useSyncExternalStore(runtime.subscribe, runtime.getSession);
}
