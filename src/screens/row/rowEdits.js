import {
  applyValueItem,
  areValuesEqual,
  convertValue,
  findChoice,
  isEmptyValue,
  listFileChanges,
  validateValue,
} from '@fieldstone/domain';

/**
 * The user's unsaved input for one field. `edits` maps field ids to these. A field without an edit
 * shows the row's value, and so follows remote changes.
 *
 * @typedef {object} Edit
 * @property {object} field The definition at the time of the input.
 * @property {unknown} data
 * @property {unknown} baseData The row's value when the user began to edit.
 * @property {string} [text] Typed text that is not a value. `data` is then null.
 * @property {string} [problem] Why `text` is not a value.
 */

export const newRowId = 'new';

export function getRowDraftId(tableId, rowId) {
  return `row:${tableId}:${rowId}`;
}

/** Returns `edits` after one input. Returning to the row's value, `rowData`, removes the edit. */
export function applyInput(edits, { field, data, text, problem, rowData = null }) {
  const { [field.id]: previousEdit, ...otherEdits } = edits;
  const isBlankText = typeof data === 'string' && isEmptyValue(data);
  if (!problem && !isBlankText && areValuesEquivalent(data, rowData)) return otherEdits;

  // A file input shows the edit rebased on the row's value; see `rebaseFileEdits`.
  const baseData = previousEdit && field.type !== 'file' ? previousEdit.baseData : rowData;
  const edit = { field: copyDefinition(field, data), data, baseData, text, problem };
  return { ...otherEdits, [field.id]: edit };
}

/** A list can have 1,000 choices, and a draft is written on every keystroke. */
function copyDefinition(field, data) {
  const { id, name, type, options } = field;
  if (type !== 'list') return { id, name, type, options };
  const choices = [data].flat().flatMap((choiceId) => findChoice(field, choiceId) ?? []);
  return { id, name, type, options: { ...options, choices } };
}

function areValuesEquivalent(first, second) {
  return areValuesEqual(first, second) || (isEmptyValue(first) && isEmptyValue(second));
}

/**
 * Fits `edits` to the current `fields`. An edit whose field was deleted, or changed so that the
 * input does not convert, is an orphan: it cannot be saved, and stays readable until discarded.
 *
 * @returns {{ activeEdits: Record<string, Edit>, orphanedEdits: Edit[] }}
 */
export function reconcileEdits(edits, fields) {
  const fieldsById = new Map(fields.map((field) => [field.id, field]));
  const activeEdits = {};
  const orphanedEdits = [];
  for (const [fieldId, edit] of Object.entries(edits)) {
    const convertedEdit = fieldsById.has(fieldId) && convertEdit(edit, fieldsById.get(fieldId));
    if (convertedEdit) activeEdits[fieldId] = convertedEdit;
    else if (hasContent(edit)) orphanedEdits.push(edit);
  }
  return { activeEdits, orphanedEdits };
}

function hasContent(edit) {
  return !isEmptyValue(edit.text ?? edit.data);
}

function convertEdit(edit, field) {
  if (edit.problem && edit.field.type === field.type) return edit;
  const data = convertValue(field, edit.text ?? edit.data);
  if (data === null && hasContent(edit)) return null;
  if (data === edit.data && !edit.problem) return edit;
  return { field: copyDefinition(field, data), data, baseData: edit.baseData };
}

/** Applies the files that the user added and removed to the row's current ones, so both stay. */
export function rebaseFileEdits(edits, rowValues) {
  return Object.fromEntries(
    Object.entries(edits).map(([fieldId, edit]) => {
      const rowData = rowValues[fieldId] ?? null;
      if (edit.field.type !== 'file' || areValuesEqual(edit.baseData, rowData)) {
        return [fieldId, edit];
      }
      const changes = listFileChanges(convertValue(edit.field, edit.baseData), edit.data);
      const data = changes.reduce(applyValueItem, rowData);
      return [fieldId, { ...edit, data, baseData: rowData }];
    }),
  );
}

/** Returns the values that Save writes: the edited ones that differ from `rowValues`. */
export function getChangedValues(edits, rowValues) {
  return Object.fromEntries(
    Object.entries(edits)
      .filter(([fieldId, edit]) => isChange(edit, rowValues[fieldId]))
      .map(([fieldId, { data }]) => [fieldId, data !== false && isEmptyValue(data) ? null : data]),
  );
}

function isChange(edit, rowData) {
  return Boolean(edit.problem) || !areValuesEquivalent(edit.data, rowData);
}

/** Returns true when the row's value has changed under `edit`, so that Save would replace it. */
export function hasRemoteChange(field, edit, rowData) {
  const baseData = convertValue(field, edit.baseData);
  return isChange(edit, rowData) && !areValuesEquivalent(baseData, rowData);
}

/**
 * Returns user text for what blocks Save in one field, or null. An untouched value is checked only
 * for being required, because an older value may lie outside a range that was narrowed later.
 */
export function getFieldError(field, edit, rowData) {
  if (edit?.problem) return edit.problem;
  const data = edit ? edit.data : rowData;
  if (isEmptyValue(data)) return validateValue(field, null)?.reason ?? null;
  return edit && isChange(edit, rowData) ? (validateValue(field, data)?.reason ?? null) : null;
}

/** Returns the fields that block Save, in form order. */
export function listInvalidFields(fields, edits, rowValues) {
  return fields.filter((field) => getFieldError(field, edits[field.id], rowValues[field.id]));
}

/** Returns `edits` without `savedEdits`. Input made while the save was running stays. */
export function removeSavedEdits(edits, savedEdits) {
  return Object.fromEntries(
    Object.entries(edits).flatMap(([fieldId, edit]) => {
      const savedEdit = savedEdits[fieldId];
      if (!savedEdit) return [[fieldId, edit]];
      return edit === savedEdit ? [] : [[fieldId, { ...edit, baseData: savedEdit.data }]];
    }),
  );
}

/** Returns the values for a copy of a row, or for a new row: the non-empty ones of `fields`. */
export function getFilledValues(fields, values) {
  return Object.fromEntries(
    fields
      .map((field) => [field.id, convertValue(field, values[field.id])])
      .filter(([, data]) => !isEmptyValue(data)),
  );
}
