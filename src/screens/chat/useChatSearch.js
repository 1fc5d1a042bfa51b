import { useState } from 'react';
import { useMessageSearch } from '../../data/chat/chatHooks.js';

const pageSize = 50;
const closedSearch = { isOpen: false, text: '', limit: pageSize, selectedId: null };

/** The search's text, its results, newest first, and the selected one, which `onSelect` shows. */
export function useChatSearch(workspaceId, onSelect) {
  const [state, setState] = useState(closedSearch);
  const search = state.text.trim();
  const { data, error, refetch } = useMessageSearch({ workspaceId, search, limit: state.limit });
  const results = search === '' ? [] : data?.messages;
  const hasMore = search !== '' && Boolean(data?.hasMore);
  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));

  function loadMore() {
    if (hasMore) updateState({ limit: results.length + pageSize });
  }

  return {
    ...state,
    search,
    /** Undefined while the first results are read. */
    results,
    hasMore,
    error,
    refetch,
    loadMore,
    open: () => updateState({ isOpen: true }),
    close: () => setState(closedSearch),
    setText: (text) => setState({ ...closedSearch, isOpen: true, text }),
    clearSelection: () => updateState({ selectedId: null }),
    select(messageId) {
      updateState({ selectedId: messageId });
      if (messageId === results.at(-1).id) loadMore();
      onSelect(messageId);
    },
  };
}
