import { useAccount } from '../../data/account/accountHooks.js';

/** Returns the path of the first screen for the state of the account. */
export function useHomePath() {
  const { isSignedIn, isSessionExpired, user } = useAccount();
  if (isSignedIn && user.displayName) return '/';
  return isSignedIn && !isSessionExpired ? '/welcome' : '/sign-in';
}
