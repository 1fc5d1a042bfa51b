import {
  applyInput,
  getChangedValues,
  getFieldError,
  getFilledValues,
  hasRemoteChange,
  listInvalidFields,
  reconcileEdits,
  removeSavedEdits,
} from './rowEdits.js';

function createField(id, type, properties) {
  return { id, name: id, type, required: false, options: {}, ...properties };
}

const choices = [
  { id: 'open', label: 'Open' },
  { id: 'done', label: 'Done' },
];
const site = createField('site', 'text', { required: true });
const notes = createField('notes', 'text');
const reading = createField('reading', 'number', { options: { max: 100 } });
const status = createField('status', 'list', { options: { choices } });
const safe = createField('safe', 'checkbox');
const unreadableInput = { field: reading, data: null, text: '12x', problem: 'Enter a number' };

const createEdits = (...inputs) => inputs.reduce(applyInput, {});

describe('applyInput', () => {
  test('removes the edit when the input returns to the row’s value', () => {
    const edits = createEdits(
      { field: notes, data: 'Dry.', rowData: 'Dry' },
      { field: notes, data: 'Dry', rowData: 'Dry' },
    );

    expect(edits).toEqual({});
  });

  test('treats an unchecked checkbox as the empty value it started from', () => {
    expect(createEdits({ field: safe, data: true }, { field: safe, data: false })).toEqual({});
  });

  test('keeps a leading space typed into an empty field', () => {
    expect(createEdits({ field: notes, data: ' ' }).notes.data).toBe(' ');
  });

  test('keeps unreadable text typed into an empty field', () => {
    expect(createEdits(unreadableInput).reading.text).toBe('12x');
  });

  test('stores only the selected choices of a list', () => {
    const edits = createEdits({ field: status, data: 'done' });

    expect(edits.status.field.options.choices).toEqual([{ id: 'done', label: 'Done' }]);
  });
});

describe('getChangedValues', () => {
  test('holds only edited fields', () => {
    const edits = createEdits({ field: notes, data: 'Wet' });

    expect(getChangedValues(edits, { site: 'Depot', notes: null })).toEqual({ notes: 'Wet' });
  });

  test('leaves out an edit that a remote change has made equal', () => {
    const edits = createEdits({ field: reading, data: 7, rowData: 5 });

    expect(getChangedValues(edits, { reading: 7 })).toEqual({});
  });

  test('clears a value that was replaced by blank text', () => {
    const edits = createEdits({ field: notes, data: '  ', rowData: 'Dry' });

    expect(getChangedValues(edits, { notes: 'Dry' })).toEqual({ notes: null });
  });

  test('keeps zero as a value', () => {
    expect(getChangedValues(createEdits({ field: reading, data: 0 }), {})).toEqual({ reading: 0 });
  });
});

describe('reconcileEdits', () => {
  test('keeps the identity of an edit that fits its field', () => {
    const edits = createEdits({ field: notes, data: 'Wet' });

    expect(reconcileEdits(edits, [notes]).activeEdits.notes).toBe(edits.notes);
  });

  test('orphans the edit of a deleted field', () => {
    const edits = createEdits({ field: notes, data: 'Wet' });

    expect(reconcileEdits(edits, [site])).toEqual({
      activeEdits: {},
      orphanedEdits: [edits.notes],
    });
  });

  test('converts text when the field becomes a number', () => {
    const edits = createEdits({ field: notes, data: '1,5' });

    expect(reconcileEdits(edits, [{ ...notes, type: 'number' }]).activeEdits.notes.data).toBe(1.5);
  });

  test('orphans text that the new type cannot read', () => {
    const edits = createEdits({ field: notes, data: 'Wet' });

    const { orphanedEdits } = reconcileEdits(edits, [{ ...notes, type: 'number' }]);

    expect(orphanedEdits).toEqual([edits.notes]);
  });

  test('accepts unreadable number text when the field becomes text', () => {
    const textField = { ...reading, type: 'text', options: {} };

    const { activeEdits } = reconcileEdits(createEdits(unreadableInput), [textField]);

    expect(getFieldError(textField, activeEdits.reading, null)).toBeNull();
    expect(activeEdits.reading.data).toBe('12x');
  });

  test('orphans a choice that was removed', () => {
    const edits = createEdits({ field: status, data: 'done' });
    const changedField = { ...status, options: { choices: [choices[0]] } };

    expect(reconcileEdits(edits, [changedField]).orphanedEdits).toEqual([edits.status]);
  });
});

describe('validation', () => {
  test('lists a missing required field that the user never touched', () => {
    expect(listInvalidFields([site, notes], {}, {})).toEqual([site]);
  });

  test('refuses blank text in a required field', () => {
    const edits = createEdits({ field: site, data: ' ', rowData: 'Depot' });

    expect(getFieldError(site, edits.site, 'Depot')).toBe('This field is required');
  });

  test('refuses unreadable number text', () => {
    expect(getFieldError(reading, createEdits(unreadableInput).reading, 5)).toBe('Enter a number');
  });

  test('refuses a new number outside the range', () => {
    const edits = createEdits({ field: reading, data: 101 });

    expect(getFieldError(reading, edits.reading, null)).toBe('Must be at most 100');
  });

  test('accepts an untouched number outside the range', () => {
    expect(getFieldError(reading, undefined, 500)).toBeNull();
  });
});

test('detects a remote change under an edit, also after further typing', () => {
  const edits = createEdits(
    { field: notes, data: 'We', rowData: 'Dry' },
    { field: notes, data: 'Wet', rowData: 'Flooded' },
  );

  expect(hasRemoteChange(notes, edits.notes, 'Flooded')).toBe(true);
});

test('keeps input made while a save was running', () => {
  const savedEdits = createEdits({ field: notes, data: 'Wet' }, { field: reading, data: 7 });
  const laterEdits = applyInput(savedEdits, { field: notes, data: 'Wet floor' });

  expect(removeSavedEdits(laterEdits, savedEdits)).toEqual({
    notes: expect.objectContaining({ data: 'Wet floor', baseData: 'Wet' }),
  });
});

test('starts a new row only with values that fit its fields', () => {
  const values = { status: 'done', reading: 'many', notes: null, unknownField: 1 };

  expect(getFilledValues([status, reading, notes], values)).toEqual({ status: 'done' });
});
