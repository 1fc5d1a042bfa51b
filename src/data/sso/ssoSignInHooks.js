import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useRuntime } from '../runtime/RuntimeContext.js';
import { useOperation } from '../runtime/useCommand.js';

const attemptKey = ['ssoAttempt'];

/** `data` is the started sign-in, `{ email, url }`, or null. */
export function useSsoAttempt() {
  const runtime = useRuntime();
  return useQuery({ queryKey: attemptKey, queryFn: runtime.sso.getAttempt });
}

/** `run({ email, forceLogin })` */
export function useStartSso() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useOperation(async (parameters) => {
    queryClient.setQueryData(attemptKey, await runtime.sso.start(parameters));
  });
}

/** `run(code)` */
export function useFinishSso() {
  return useOperation(useRuntime().sso.finish);
}
