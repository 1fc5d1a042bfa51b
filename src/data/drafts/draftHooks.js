import { useId, useState, useSyncExternalStore } from 'react';

import { useSession } from '../runtime/RuntimeContext.js';
import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { createDraftStore } from './createDraftStore.js';
import { getDraft } from './drafts.js';

/** Reads a draft once per mount. `data` is null when there is none. */
export function useStoredDraft(draftId) {
  const mountId = useId();
  return useLiveQuery({
    key: ['draft', draftId, mountId],
    topics: [],
    read: (reader) => getDraft(reader, draftId),
  });
}

/** Returns `{ data, error, store }` of a `createDraftStore`. `options` are read once per mount. */
export function useDraftStore(options) {
  const session = useSession();
  const [store] = useState(() => createDraftStore(session, options));
  return { ...useSyncExternalStore(store.subscribe, store.getState), store };
}
