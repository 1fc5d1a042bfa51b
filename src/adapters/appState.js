import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isActive)` on each change, not on subscription. Returns the unsubscriber. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
