import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from './CommandError.js';
import { useSession } from './RuntimeContext.js';

/**
 * Binds a command `(session, parameters) => Promise` to the current session.
 *
 * `run(parameters)` never rejects. It resolves to `{ isOk: true, result }` or
 * `{ isOk: false, error, errorMessage }`, and the caller must show `errorMessage`.
 */
export function useCommand(command) {
  const session = useSession();
  return useOperation((parameters) => command(session, parameters));
}

/** Like `useCommand`, for an async function that needs no session. */
export function useOperation(operation) {
  const { mutateAsync, data, isPending, error, reset } = useMutation({ mutationFn: operation });

  async function run(parameters) {
    try {
      return { isOk: true, result: await mutateAsync(parameters) };
    } catch (runError) {
      return { isOk: false, error: runError, errorMessage: getErrorMessage(runError) };
    }
  }

  return {
    run,
    result: data,
    isRunning: isPending,
    error,
    errorMessage: error && getErrorMessage(error),
    reset,
  };
}
