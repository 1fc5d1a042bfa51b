import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useBackHandler } from '../../../components/ui/index.js';

/** Holds the selected rows. `rowIds` is a Set while the user is selecting, and otherwise null. */
export function useRowSelection({ isAllowed }) {
  const [rowIds, setRowIds] = useState(null);
  const isActive = isAllowed && rowIds !== null;
  const stop = () => setRowIds(null);
  useBackHandler(useIsFocused() && isActive, stop);

  function toggleRow(rowId) {
    setRowIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(rowId)) nextIds.add(rowId);
      return nextIds;
    });
  }

  return {
    isActive,
    rowIds: isActive ? rowIds : null,
    setRowIds: (ids) => setRowIds(new Set(ids)),
    toggleRow,
    stop,
  };
}
