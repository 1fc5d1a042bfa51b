import { useMemo, useState } from 'react';

import { useAdapters } from '../../../adapters/AdapterContext.js';
import {
  blankField,
  createDraft,
  getChanges,
  getFieldNameProblem,
  readDraft,
} from './fieldDraft.js';

/**
 * The editor's input for `field`, which is null for a new one. It follows the saved field until the
 * first edit, and from then on a remote change never replaces it. Each edit calls `onEdit`.
 */
export function useFieldForm({ field, fields, onEdit }) {
  const adapters = useAdapters();
  const locale = useMemo(() => adapters.locale.getLocale(), [adapters]);
  const [edit, setEdit] = useState(null);
  const baseField = edit?.baseField ?? field ?? blankField;
  const baseDraft = createDraft(baseField, locale);
  const draft = edit?.draft ?? baseDraft;

  const { values, optionErrors } = readDraft(draft, locale);
  const changes = getChanges(readDraft(baseDraft, locale).values, values);
  const hasOptionErrors = Object.values(optionErrors).some(Boolean);
  const otherFields = fields.filter(({ id }) => id !== field?.id);
  // Two devices can give two fields one name offline; that must not block other edits.
  const nameError =
    !field || 'name' in changes ? getFieldNameProblem(values.name, otherFields) : null;

  const isEdited = hasOptionErrors || Object.keys(changes).length > 0;
  // After every edit was taken back, the form follows the saved field again.
  if (!isEdited && field && field !== baseField) setEdit(null);

  function updateDraft(getDraftChanges) {
    onEdit();
    setEdit((currentEdit) => {
      const currentDraft = currentEdit?.draft ?? baseDraft;
      return { baseField, draft: { ...currentDraft, ...getDraftChanges(currentDraft) } };
    });
  }

  return {
    draft,
    values,
    changes,
    nameError,
    optionErrors,
    isValid: !nameError && !hasOptionErrors,
    isEdited,
    isOutdated: Boolean(field) && (field.revisionId ?? null) !== (baseField.revisionId ?? null),
    changeDraft: (draftChanges) => updateDraft(() => draftChanges),
    changeOptions: (formChanges) =>
      updateDraft(({ type, formsByType }) => ({
        formsByType: { ...formsByType, [type]: { ...formsByType[type], ...formChanges } },
      })),
    discardEdits: () => setEdit(null),
  };
}
