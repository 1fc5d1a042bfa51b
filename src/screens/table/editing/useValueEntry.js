import { isEmptyValue, validateValue } from '@fieldstone/domain';
import { useState } from 'react';

/** Holds one value that is being entered. A problem is shown only once the user tries to save. */
export function useValueEntry(field, initialData = null) {
  const [entry, setEntry] = useState({ data: initialData });
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  function changeValue(data, { problem } = {}) {
    setEntry({ data, problem });
    setErrorMessage(null);
  }

  /** Calls `saveData(data)`, which resolves to a command's outcome, if the value is valid. */
  async function submitValue(saveData, { data, problem } = entry) {
    if (isSaving) return;
    const message = problem ?? validateValue(field, data)?.reason;
    setErrorMessage(message ?? null);
    if (message) return;
    setIsSaving(true);
    const outcome = await saveData(data !== false && isEmptyValue(data) ? null : data);
    setIsSaving(false);
    setErrorMessage(outcome.errorMessage ?? null);
  }

  return { ...entry, errorMessage, isSaving, changeValue, submitValue };
}
