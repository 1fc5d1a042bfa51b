import { randomUUID } from 'node:crypto';

import { applyInput, rebaseFileEdits } from './rowEdits.js';

const field = { id: 'photos', name: 'Photos', type: 'file', options: {} };
const [roof, gauge, own, remote] = Array.from({ length: 4 }, () => randomUUID());

const getShownIds = (edits, rowData) => rebaseFileEdits(edits, { photos: rowData }).photos.data;

test('the form shows a colleague’s new file beside the user’s changes', () => {
  const edits = applyInput({}, { field, data: [gauge, own], rowData: [roof, gauge] });

  expect(getShownIds(edits, [roof, gauge, remote])).toEqual([gauge, remote, own]);
});

test('a file that a colleague removes does not come back', () => {
  const edits = applyInput({}, { field, data: [roof, own], rowData: [roof] });

  expect(getShownIds(edits, null)).toEqual([own]);
});

test('the user can remove a file that arrived during the edit', () => {
  const firstEdits = applyInput({}, { field, data: [own], rowData: null });
  const edits = applyInput(firstEdits, { field, data: [own], rowData: [remote] });

  expect(getShownIds(edits, [remote])).toEqual([own]);
});
