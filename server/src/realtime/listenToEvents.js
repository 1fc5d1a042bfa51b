import { isPlainObject } from '@fieldstone/domain';
import pLimit from 'p-limit';
import { authenticateToken } from '../auth/sessions.js';
import { ApiError } from '../errors.js';
import { messageEventHandlers } from '../messages/socketEvents.js';

const MAXIMUM_PENDING_EVENT_COUNT = 500;

/** Each is called with `(context, {session, payload})` and resolves to the acknowledgement. */
const eventHandlers = { ...messageEventHandlers };

/** Never rejects. A fault that is not the payload's is `retry`, so the device keeps its message. */
async function handleEvent(context, { socket, event, payload, acknowledge }) {
  try {
    // The session can have ended since the handshake.
    const session = await authenticateToken(context, socket.handshake.auth.token);
    acknowledge(await eventHandlers[event](context, { session, payload }));
  } catch (error) {
    if (!(error instanceof ApiError)) context.logger.error({ err: error, event }, 'Event failed');
    acknowledge({ status: 'retry', retryAfterSeconds: error.retryAfterSeconds });
    if (error.status === 401) socket.disconnect(true);
  }
}

/** Handles the events of one socket one at a time, so that its messages keep their order. */
export function listenToEvents(context, socket) {
  const queue = pLimit(1);
  for (const event of Object.keys(eventHandlers)) {
    socket.on(event, (...parameters) => {
      const payload = isPlainObject(parameters[0]) ? parameters[0] : {};
      const acknowledge = typeof parameters.at(-1) === 'function' ? parameters.at(-1) : () => {};
      if (queue.pendingCount >= MAXIMUM_PENDING_EVENT_COUNT) acknowledge({ status: 'retry' });
      else queue(handleEvent, context, { socket, event, payload, acknowledge });
    });
  }
}
