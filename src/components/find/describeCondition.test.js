import { formatValue } from '../values/formatValue.js';
import { describeCondition } from './describeCondition.js';

const choices = ['Open', 'Done', 'Blocked'].map((label) => ({ id: label.toLowerCase(), label }));
const fields = {
  Site: { type: 'text', options: {} },
  Cost: { type: 'number', options: { decimals: 0, unit: 'kg' } },
  Due: { type: 'date', options: { includeTime: true } },
  Status: { type: 'list', options: { choices } },
  Paid: { type: 'checkbox', options: {} },
};

function describeIn(timeZone, [name, operator, value]) {
  const formatInZone = (field, data) =>
    formatValue(field, data, { languageTag: 'en-US', timeZone });
  return describeCondition({ operator, value }, { ...fields[name], name }, formatInZone);
}

test.each([
  [['Site', 'contains', 'depot '], 'Site contains “depot”'],
  [['Cost', 'isAtLeast', 1204.5], 'Cost is at least 1,204.5 kg'],
  [['Due', 'isWithin', 'last7Days'], 'Due: Last 7 days'],
  [['Status', 'isNoneOf', ['done']], 'Status: not Done'],
  [['Status', 'isAnyOf', ['open', 'done', 'blocked']], 'Status: Open, Done +1'],
  [['Paid', 'isNotChecked', null], 'Paid is not checked'],
])('%j reads %s', (condition, expectedText) => {
  expect(describeIn('UTC', condition)).toBe(expectedText);
});

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('a day reads the same in %s', (timeZone) => {
  expect(describeIn(timeZone, ['Due', 'isOn', '2024-05-21'])).toBe('Due is on May 21, 2024');
});

test('a long field name is shortened so that the value stays visible', () => {
  const field = { ...fields.Status, name: 'Outcome of the annual safety inspection' };

  const text = describeCondition({ operator: 'isAnyOf', value: ['done'] }, field);

  expect(text).toBe('Outcome of the annual s…: Done');
});
