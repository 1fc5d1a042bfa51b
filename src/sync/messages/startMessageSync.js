import { messageSendRequested } from '../../store/syncSlice.js';
import { runMessageLoop } from '../syncSaga.js';
import { createMessageRunner } from './createMessageRunner.js';
import { receiveChatEvents } from './receiveChatEvents.js';

// A change to the table queue may release a message that waited for its workspace or row.
const wakingTopics = ['messageEnqueued', 'outbox'];

/** Sends the message queue and stores the records that socket events carry. */
export function startMessageSync({ session, runSaga, timing }) {
  const { database, dispatch } = session;
  const runner = createMessageRunner(session, timing);
  const task = runSaga(runMessageLoop, { runner, timing });
  receiveChatEvents(session);

  const unsubscribe = database.subscribe((changes) => {
    if (changes.some(({ topic }) => wakingTopics.includes(topic))) dispatch(messageSendRequested());
    if (changes.some(({ topic }) => topic === 'deletedContent')) {
      database.truncateLog().catch((error) => console.error('Truncating the log failed', error));
    }
  });

  return {
    abortRequest: runner.abortRequest,
    async stop() {
      task.cancel();
      await runner.stop();
      unsubscribe();
    },
  };
}
