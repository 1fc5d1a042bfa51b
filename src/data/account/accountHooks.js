import { useDispatch, useSelector } from 'react-redux';

import { appearanceChanged } from '../../store/preferencesSlice.js';
import { useRuntime, useSession } from '../runtime/RuntimeContext.js';
import { useOperation } from '../runtime/useCommand.js';
import { changeServer } from './accountCommands.js';

/**
 * With `isSessionExpired` the user is still signed in to local data, and sync waits for a sign-in.
 * `signOutMessage` is the server's explanation when it ended the last session.
 */
export function useAccount() {
  const runtime = useRuntime();
  const session = useSession();
  const user = useSelector((state) => state.account.user);
  return {
    isSignedIn: session !== null && user !== null,
    user,
    serverUrl: useSelector(runtime.getServerUrl),
    isSessionExpired: useSelector((state) => state.account.isSessionExpired),
    signOutMessage: useSelector((state) => state.account.signOutMessage),
  };
}

/** Returns `[appearance, setAppearance]`, where appearance is `system`, `light` or `dark`. */
export function useAppearance() {
  const dispatch = useDispatch();
  const appearance = useSelector((state) => state.preferences.appearance);
  return [appearance, (value) => dispatch(appearanceChanged(value))];
}

/** `run(email)` */
export function useRequestCode() {
  const runtime = useRuntime();
  return useOperation((email) => runtime.requestCode(email));
}

/** `run({ email, code })` */
export function useSignIn() {
  const runtime = useRuntime();
  return useOperation((credentials) => runtime.signIn(credentials));
}

/** `run({ discardUnsent })` */
export function useSignOut() {
  const runtime = useRuntime();
  return useOperation((options) => runtime.signOut(options));
}

/** `run(address)` */
export function useChangeServer() {
  const runtime = useRuntime();
  return useOperation((address) => changeServer(runtime, address));
}
