import { ApiError } from '../../api/ApiError.js';

/** A command that was refused before it wrote anything. `message` is user text. */
export class CommandError extends Error {
  /** @param {import('@fieldstone/domain').Failure} failure */
  constructor({ code, reason }, { fieldId = null } = {}) {
    super(reason);
    this.name = 'CommandError';
    this.code = code;
    this.fieldId = fieldId;
  }
}

export function throwIfFailure(failure, details) {
  if (failure) throw new CommandError(failure, details);
}

/** Returns user text for any error from a command or a query. */
export function getErrorMessage(error) {
  if (error instanceof CommandError || error instanceof ApiError) return error.message;
  return 'Fieldstone couldn’t use its storage on this device. Check that there is free space and try again.';
}
