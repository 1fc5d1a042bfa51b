import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDraftStore } from '../../data/drafts/draftHooks.js';
import {
  applyInput,
  getChangedValues,
  getFilledValues,
  rebaseFileEdits,
  reconcileEdits,
  removeSavedEdits,
} from './rowEdits.js';

const noEdits = {};
const noFields = [];

/**
 * Holds the user's edits of one row, as its draft.
 *
 * @param {import('./useRowSource.js').RowSource} source
 * @param {Record<string, unknown>} [initialValues] What a new row starts with.
 */
export function useRowForm(source, initialValues) {
  const { workspaceId, draftId, storedDraft, table, fields, row, isNew, canWrite } = source;
  const draft = useDraftStore({ workspaceId, draftId, initialData: storedDraft });
  const { store } = draft;
  const [restoredPresets, setRestoredPresets] = useState(storedDraft?.presetValues);
  const [isRestored, setIsRestored] = useState(storedDraft !== null);
  const [discardCount, setDiscardCount] = useState(0);

  const isEditable = canWrite && table !== null && (isNew || row !== null);
  const editableFields = isEditable ? fields : noFields;
  const presetValues = useMemo(
    () => ({ ...restoredPresets, ...initialValues }),
    [restoredPresets, initialValues],
  );
  const rowValues = useMemo(
    () => row?.values ?? getFilledValues(fields, presetValues),
    [row, fields, presetValues],
  );

  const updateEdits = useCallback(
    (update) => {
      const edits = update(store.getState().data?.edits ?? noEdits);
      const hasEdits = Object.keys(edits).length > 0;
      store.setData(hasEdits ? { edits, presetValues } : null);
      if (!hasEdits) setIsRestored(false);
    },
    [store, presetValues],
  );

  const changeField = useCallback(
    (input) => updateEdits((edits) => applyInput(edits, input)),
    [updateEdits],
  );

  /** Reads the store, so it is current also before the next render. */
  function getSnapshot() {
    const edits = store.getState().data?.edits ?? noEdits;
    const { activeEdits: fittedEdits, orphanedEdits } = reconcileEdits(edits, editableFields);
    const activeEdits = rebaseFileEdits(fittedEdits, rowValues);
    const changedValues = getChangedValues(activeEdits, rowValues);
    const hasChanges = Object.keys(changedValues).length > 0;
    const hasUnsavedInput = hasChanges || orphanedEdits.length > 0;
    return {
      edits,
      activeEdits,
      orphanedEdits,
      rowValues,
      changedValues,
      hasChanges,
      hasUnsavedInput,
    };
  }

  /** Removes what a save of `snapshot` wrote, and returns the remaining draft or null. */
  function completeSave({ edits, orphanedEdits }) {
    const savedEntries = Object.entries(edits).filter(([, edit]) => !orphanedEdits.includes(edit));
    updateEdits((currentEdits) => removeSavedEdits(currentEdits, Object.fromEntries(savedEntries)));
    setIsRestored(false);
    return store.getState().data;
  }

  function discardEdits(discardedEdits) {
    updateEdits((edits) =>
      Object.fromEntries(
        Object.entries(edits).filter(([, edit]) => !discardedEdits.includes(edit)),
      ),
    );
  }

  function discardDraft() {
    if (store.getState().data === null) return;
    store.setData(null);
    setRestoredPresets(undefined);
    setIsRestored(false);
    setDiscardCount((count) => count + 1);
  }

  // A draft can hold no change, as when a colleague has entered the same value.
  const discardUnchangedDraft = useEffectEvent(() => {
    if (!getSnapshot().hasUnsavedInput) store.setData(null);
  });
  useEffect(() => () => discardUnchangedDraft(), []);

  return {
    ...getSnapshot(),
    isEditable,
    isRestored,
    discardCount,
    draftError: draft.error,
    getSnapshot,
    changeField,
    completeSave,
    discardEdits,
    discardDraft,
  };
}
