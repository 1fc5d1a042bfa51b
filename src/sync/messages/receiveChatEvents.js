import { syncRequested } from '../../store/syncSlice.js';
import { chatEventNames, storeChatEvents } from './storeChatRecords.js';

/** Stores the records of socket events. Those that arrive while the database is busy share one commit. */
export function receiveChatEvents({ socket, database, dispatch }) {
  let openGroup = null;

  async function storeGroup(events) {
    const closeGroup = () => {
      if (openGroup === events) openGroup = null;
    };
    try {
      await database.write((transaction) => {
        closeGroup();
        return storeChatEvents(transaction, events);
      });
    } catch {
      closeGroup();
      // A pull brings the same records, and shows the user a storage fault that lasts.
      dispatch(syncRequested({ refreshList: true }));
    }
  }

  for (const name of chatEventNames) {
    socket.on(name, (payload) => {
      if (openGroup) {
        openGroup.push({ name, payload });
        return;
      }
      openGroup = [{ name, payload }];
      storeGroup(openGroup);
    });
  }
}
