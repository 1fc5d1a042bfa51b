import { createInvalidValueFailure, validateDisplayName } from '@fieldstone/domain';

import { normalizeServerUrl } from '../../api/serverUrl.js';
import { serverChanged, userUpdated } from '../../store/accountSlice.js';
import { CommandError, throwIfFailure } from '../runtime/CommandError.js';

export { normalizeServerUrl };

/** Needs a connection. */
export async function updateDisplayName(session, { displayName }) {
  throwIfFailure(validateDisplayName(displayName));
  const { user } = await session.api.updateProfile({ displayName: displayName.trim() });
  session.dispatch(userUpdated(user));
  session.requestSync({ refreshList: true });
}

/** Sets whether the server e-mails notifications that stay unread. Needs a connection. */
export async function setEmailsNotifications(session, { emailsNotifications }) {
  const { user } = await session.api.updateProfile({ emailsNotifications });
  session.dispatch(userUpdated(user));
}

/** Switches to the server at a typed address once it answers. Nobody may be signed in. */
export async function changeServer(runtime, address) {
  if (runtime.getSession()) {
    throw new CommandError(createInvalidValueFailure('Sign out before you change the server'));
  }
  const serverUrl = normalizeServerUrl(address);
  if (!serverUrl) {
    throw new CommandError(createInvalidValueFailure('Enter an address, such as app.example.com'));
  }
  await runtime.checkServer(serverUrl);
  runtime.store.dispatch(serverChanged(serverUrl));
}
