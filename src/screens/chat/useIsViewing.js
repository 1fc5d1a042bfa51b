import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/AdapterContext.js';

/** Returns true while this screen is the focused one and the app is in the foreground. */
export function useIsViewing() {
  const { appState } = useAdapters();
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);
  useEffect(() => appState.subscribe(setIsAppActive), [appState]);
  return isFocused && isAppActive;
}
