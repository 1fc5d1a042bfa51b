import { limits } from './limits.js';
import {
  applyReactionItem,
  formatMentionToken,
  formatMessageBody,
  splitMessageBody,
  validateMessage,
} from './messages.js';

const userId = '0b9f6c1e-5d0a-4c7b-9a31-2f6e8d4c7a10';
const token = formatMentionToken(userId);

describe('splitMessageBody', () => {
  test('separates text and mentions in order', () => {
    expect(splitMessageBody(`Ask ${token} today`)).toEqual([
      { text: 'Ask ' },
      { userId },
      { text: ' today' },
    ]);
  });

  test('puts no empty text around adjacent mentions', () => {
    expect(splitMessageBody(token + token)).toEqual([{ userId }, { userId }]);
  });

  test('keeps a token without a user id as text', () => {
    expect(splitMessageBody('<@marco>')).toEqual([{ text: '<@marco>' }]);
  });
});

test('formatMessageBody shows the current name of a mentioned user', () => {
  expect(formatMessageBody(`Thanks ${token}`, () => 'Marco Rossi')).toBe('Thanks @Marco Rossi');
});

describe('validateMessage', () => {
  test('accepts a file without a caption', () => {
    expect(validateMessage({ body: '', attachmentIds: [userId] })).toBeNull();
  });

  test('accepts a body at the length limit', () => {
    expect(validateMessage({ body: 'a'.repeat(limits.textLength), attachmentIds: [] })).toBeNull();
  });

  test.each([
    ['blank', ' \n'],
    ['too long', 'a'.repeat(limits.textLength + 1)],
    ['not storable', 'a\ud800'],
  ])('refuses a body that is %s', (description, body) => {
    expect(validateMessage({ body, attachmentIds: [] })).toMatchObject({ code: 'invalid_item' });
  });
});

describe('applyReactionItem', () => {
  const addition = { type: 'reaction.add', data: { emoji: '👍' } };
  const removal = { ...addition, type: 'reaction.remove' };

  test('appends the user to those who reacted earlier', () => {
    expect(applyReactionItem({ '👍': ['a'] }, addition, 'b')).toEqual({ '👍': ['a', 'b'] });
  });

  test('counts a user once', () => {
    expect(applyReactionItem({ '👍': ['a'] }, addition, 'a')).toEqual({ '👍': ['a'] });
  });

  test('drops an emoji with its last user', () => {
    expect(applyReactionItem({ '👍': ['a'], '✅': ['a'] }, removal, 'a')).toEqual({ '✅': ['a'] });
  });
});
