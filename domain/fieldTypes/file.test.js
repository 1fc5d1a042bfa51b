import { randomUUID } from 'node:crypto';

import {
  applyValueItem,
  convertValue,
  createConversion,
  limits,
  listFileChanges,
  validateValue,
} from '../index.js';

const field = { type: 'file', options: {} };
const createIds = (count) => Array.from({ length: count }, () => randomUUID());

test('accepts attachment ids up to the limit', () => {
  expect(validateValue(field, createIds(limits.attachmentsPerValue))).toBeNull();
});

test.each([
  ['too many ids', createIds(51), 'A field can hold at most 50 files'],
  ['one id outside an array', randomUUID(), 'This field takes files'],
  ['a file name', ['plan.pdf'], 'This field takes files'],
  ['a repeated id', Array(2).fill(randomUUID()), 'A file is attached twice'],
])('refuses %s', (_description, data, reason) => {
  expect(validateValue(field, data).reason).toBe(reason);
});

test.each(['text', 'number', 'date', 'list', 'checkbox'])('converts to no %s value', (type) => {
  expect(convertValue({ type, options: {} }, createIds(2))).toBeNull();
});

test('does not take the choices of a former list for files', () => {
  const choiceIds = createIds(2);
  const choices = choiceIds.map((id) => ({ id, label: id }));
  const list = { type: 'list', options: { multiple: true, choices } };
  const conversion = createConversion(list, field, { decimalSeparator: '.', timeZone: 'UTC' });

  expect(convertValue({ ...field, conversion }, choiceIds)).toBeNull();
});

test.each([
  [1, 0, 1],
  [50, 49, 50],
  [50, 0, 50],
])('changing %i files, keeping %i, to %i stays valid at each step', (before, kept, after) => {
  const previousIds = createIds(before);
  const ids = [...previousIds.slice(0, kept), ...createIds(after - kept)];

  let data = previousIds;
  for (const change of listFileChanges(previousIds, ids)) {
    data = applyValueItem(data, change);
    expect(validateValue({ ...field, required: true }, data)).toBeNull();
  }
  expect(data).toEqual(ids);
});
