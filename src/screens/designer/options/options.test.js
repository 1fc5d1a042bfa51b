import { fieldTypes, limits, validateField } from '@fieldstone/domain';

import { getChoiceProblem, readPastedLabels } from './choices.js';
import { typeDesigns } from './index.js';

const locale = { decimalSeparator: ',' };
const choices = [{ id: 'open', label: 'Open' }];

function readForm(type, options, formChanges) {
  const design = typeDesigns[type];
  return design.readForm({ ...design.createForm(options, locale), ...formChanges }, locale);
}

test.each(Object.keys(fieldTypes))('an untouched %s form gives a valid field', (type) => {
  expect(validateField({ name: 'A', type, options: readForm(type, {}).options })).toBeNull();
});

describe('number', () => {
  test('keeps saved options, zeros included', () => {
    const options = { decimals: 0, min: 0, max: 1.204, unit: 'kg' };
    expect(readForm('number', options).options).toEqual(options);
  });

  test.each([
    [{ min: '10', max: '5' }, { min: 'The minimum is above the maximum' }],
    [{ max: 'many' }, { max: 'Enter a number, such as 12.5' }],
    [{ unit: 'kilowatt hours' }, { unit: 'Use at most 12 characters' }],
  ])('refuses %j', (formChanges, expectedErrors) => {
    expect(readForm('number', {}, formChanges).errors).toMatchObject(expectedErrors);
  });
});

describe('list', () => {
  test('includes a choice that is typed but not yet added', () => {
    const { options } = readForm('list', { choices }, { newChoice: { id: 'b', label: 'Done ' } });
    expect(options.choices.map((choice) => choice.label)).toEqual(['Open', 'Done']);
  });

  test('refuses a label that differs only in case', () => {
    expect(getChoiceProblem(' OPEN', choices)).toBe('“Open” is already a choice');
  });

  test('reads pasted lines and cells without blanks and repeats', () => {
    expect(readPastedLabels('Done\r\n\n open\nA, B\tdone', choices)).toEqual({
      labels: ['Done', 'A, B'],
      duplicateCount: 2,
      problem: null,
    });
  });

  test('says how many pasted choices are over the limit', () => {
    const text = Array.from({ length: limits.choicesPerList }, (_, index) => index).join('\n');
    expect(readPastedLabels(text, choices).problem).toMatch(/Leave out 1\.$/);
  });
});
