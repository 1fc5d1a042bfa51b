import { emptyDraft, isDraftEmpty, removeSentDraft } from './composerDraft.js';

const sentDraft = {
  ...emptyDraft,
  content: { text: 'On my way', mentions: [] },
  files: [{ id: 'photo' }],
  replyToId: 'question',
};

test('sending empties the draft', () => {
  expect(isDraftEmpty(removeSentDraft(sentDraft, sentDraft))).toBe(true);
});

test('text typed while the message is saved stays in the draft', () => {
  const draft = { ...sentDraft, content: { text: 'On my wayTen', mentions: [] } };
  expect(removeSentDraft(draft, sentDraft).content.text).toBe('Ten');
});

test('a file added while the message is saved stays in the draft', () => {
  const draft = { ...sentDraft, files: [...sentDraft.files, { id: 'plan' }] };
  expect(removeSentDraft(draft, sentDraft).files).toEqual([{ id: 'plan' }]);
});
