import fc from 'fast-check';

import { canApplyItem, validateItem } from './items.js';

const id = '0190a1b2-0000-7000-8000-000000000001';
const valueItem = {
  type: 'value.set',
  rowId: id,
  fieldId: id,
  data: null,
  updatedAt: '2024-05-21T09:30:00.000Z',
};

function createFieldItem(data) {
  const field = {
    tableId: id,
    name: 'Site',
    type: 'text',
    required: false,
    options: {},
    position: 0,
  };
  return { type: 'field.create', id, data: { ...field, ...data } };
}

test.each([
  valueItem,
  createFieldItem({}),
  { type: 'workspace.create', data: { name: 'Visits', kind: 'activity', color: '#007e76' } },
  { type: 'table.update', id, data: { name: 'Sites' } },
  { type: 'row.delete', id },
])('accepts a $type item', (item) => {
  expect(validateItem(item)).toBeNull();
});

test.each([
  ['an unknown type', { type: 'row.update', id, data: {} }],
  ['a value without data', { ...valueItem, data: undefined }],
  ['a value without a time zone', { ...valueItem, updatedAt: '2024-05-21T09:30:00' }],
  ['an id that is not a UUID', { type: 'row.delete', id: '1' }],
  ['a create without a required property', { type: 'table.create', id, data: { name: 'Sites' } }],
  ['an update that moves a field', { type: 'field.update', id, data: { tableId: id } }],
  ['a blank name', createFieldItem({ name: ' ' })],
  ['options of another type', createFieldItem({ options: { decimals: 2 } })],
  ['a minimum above the maximum', createFieldItem({ type: 'number', options: { min: 2, max: 1 } })],
])('refuses %s', (_description, item) => {
  expect(validateItem(item)).toMatchObject({ code: 'invalid_item' });
});

test('refuses any JSON value that is not an item, without throwing', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (item) => {
      expect(validateItem(item)).toMatchObject({ code: 'invalid_item' });
    }),
  );
});

test.each([
  ['owner', 'field.create', true],
  ['editor', 'field.create', false],
  ['editor', 'value.set', true],
  ['viewer', 'value.set', false],
  ['viewer', 'row.delete', false],
  [undefined, 'row.create', false],
])('canApplyItem for %s and %s is %s', (role, type, expected) => {
  expect(canApplyItem(role, { type })).toBe(expected);
});
