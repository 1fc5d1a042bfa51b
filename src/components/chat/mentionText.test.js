import {
  applyTextChange,
  convertFromBody,
  convertToMessage,
  findMentionQuery,
  getCursorAfterChange,
  insertMention,
} from './mentionText.js';

const marco = { userId: '11111111-1111-4111-8111-111111111111', name: 'Marco Rossi' };
const tom = { userId: '22222222-2222-4222-8222-222222222222', name: 'Tom Becker' };
const getName = (userId) => [marco, tom].find((person) => person.userId === userId).name;
const marcoToken = `<@${marco.userId}>`;
const tomToken = `<@${tom.userId}>`;

const createContent = (body) => convertFromBody(body, getName);
const editBody = (body, text) => convertToMessage(applyTextChange(createContent(body), text)).body;
const findQueryAtEnd = (text) => findMentionQuery({ text, mentions: [] }, text.length);

describe('conversion', () => {
  test('a body is edited with names in place of tokens', () => {
    expect(createContent(`Ask ${marcoToken} or ${tomToken}`).text).toBe(
      'Ask @Marco Rossi or @Tom Becker',
    );
  });

  test('a person mentioned twice is listed once', () => {
    const body = `${marcoToken} ${marcoToken}`;
    expect(convertToMessage(createContent(body))).toEqual({ body, mentions: [marco.userId] });
  });

  test('a name typed without the list mentions nobody', () => {
    expect(convertToMessage({ text: '@Marco Rossi', mentions: [] }).mentions).toEqual([]);
  });
});

describe('editing', () => {
  test.each([
    ['typing before it', 'Hi @Marco Rossi now', `Hi ${marcoToken} now`],
    ['typing after it', '@Marco Rossi, now', `${marcoToken}, now`],
    ['typing "@" directly before it', '@@Marco Rossi now', `@${marcoToken} now`],
    ['deleting the text after it', '@Marco Rossi', marcoToken],
  ])('a mention survives %s', (_, text, expectedBody) => {
    expect(editBody(`${marcoToken} now`, text)).toBe(expectedBody);
  });

  test('an edit inside a mention turns it into text', () => {
    expect(editBody(`${marcoToken} ${tomToken}`, '@Marco Ross @Tom Becker')).toBe(
      `@Marco Ross ${tomToken}`,
    );
  });

  test('deleting the first of two mentions keeps the second', () => {
    expect(editBody(`${marcoToken} ${tomToken}`, '@Tom Becker')).toBe(tomToken);
  });

  test('deleting one of two equal mentions leaves one', () => {
    expect(editBody(`${marcoToken} ${marcoToken}`, '@Marco Rossi')).toBe(marcoToken);
  });

  test('the cursor follows text inserted in the middle', () => {
    expect(getCursorAfterChange('Ask  today', 'Ask @m today')).toBe(6);
  });
});

describe('query', () => {
  test.each([
    ['@', ''],
    ['Ask @mr', 'mr'],
    ['(@Marco R', 'Marco R'],
  ])('%j searches for %j', (text, expectedSearch) => {
    expect(findQueryAtEnd(text).search).toBe(expectedSearch);
  });

  test.each(['', 'anna@north', 'meet @ noon', '@mr\nnext'])('%j has none', (text) => {
    expect(findQueryAtEnd(text)).toBeNull();
  });

  test('a finished mention has none', () => {
    const content = createContent(`${marcoToken} `);
    expect(findMentionQuery(content, content.text.length)).toBeNull();
  });
});

describe('insertion', () => {
  test('replaces the query and keeps a later mention', () => {
    const content = createContent(`Ask @mr and ${tomToken}`);
    const result = insertMention(content, findMentionQuery(content, 7), marco);
    expect(convertToMessage(result.content).body).toBe(`Ask ${marcoToken} and ${tomToken}`);
  });

  test('puts the cursor after the following space', () => {
    const result = insertMention(createContent('@mr'), findQueryAtEnd('@mr'), marco);
    expect([result.content.text, result.cursor]).toEqual(['@Marco Rossi ', 13]);
  });
});
