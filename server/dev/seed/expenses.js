import { expensesMessages } from './conversations.js';
import {
  colors,
  defineCheckbox,
  defineDate,
  defineList,
  defineNumber,
  defineText,
  getDay,
} from './definitions.js';

const { blue, teal, orange, red, purple, slate } = colors;
const today = new Date();

/** Returns a day of this month, `fraction` of the way from its first day to today. */
const getDayOfMonth = (fraction) => getDay(-Math.round((today.getDate() - 1) * (1 - fraction)));

const definePayer = (name) =>
  defineList(name, { 'Tom Becker': teal, 'Lena Fischer': purple, 'Anna Weber': blue });

export const expenses = {
  name: `${today.toLocaleString('en', { month: 'long' })} expenses`,
  kind: 'activity',
  color: orange,
  templateKey: 'expenses',
  members: { anna: 'owner', tom: 'editor', lena: 'editor' },
  idleHours: 22,
  messages: expensesMessages,
  tables: [
    {
      name: 'Expenses',
      groupBy: 'Status',
      fields: [
        defineText('Vendor', { required: true }),
        defineDate('Date'),
        defineNumber('Amount', { decimals: 2, min: 0, unit: '€' }),
        defineList('Category', {
          Materials: blue,
          Fuel: orange,
          Meals: teal,
          Travel: purple,
          Tools: slate,
        }),
        defineList('Status', { Submitted: blue, Approved: teal, Rejected: red, Paid: slate }),
        definePayer('Paid by'),
        defineCheckbox('Billable'),
      ],
      rows: [
        ['Brandt Hardware', getDayOfMonth(1), 86.4, 'Materials', 'Submitted', 'Tom Becker', true],
        ['Ring Road Fuel', getDayOfMonth(0.9), 71.15, 'Fuel', 'Submitted', 'Lena Fischer', false],
        ['Café Linde', getDayOfMonth(0.8), 23.8, 'Meals', 'Approved', 'Anna Weber', false],
        [
          'Volt Electrical Supply',
          getDayOfMonth(0.7),
          312.9,
          'Materials',
          'Approved',
          'Tom Becker',
          true,
        ],
        ['City Rail', getDayOfMonth(0.6), 48, 'Travel', 'Approved', 'Lena Fischer', false],
        ['Lift & Ladder Hire', getDayOfMonth(0.5), 190, 'Tools', 'Paid', 'Tom Becker', true],
        ['Airport parking', getDayOfMonth(0.4), 36, 'Travel', 'Rejected', 'Tom Becker', false],
        ['Ring Road Fuel', getDayOfMonth(0.3), 68.72, 'Fuel', 'Paid', 'Tom Becker', false],
        [
          'Pipeline Plumbing Trade',
          getDayOfMonth(0.2),
          142.35,
          'Materials',
          'Paid',
          'Lena Fischer',
          true,
        ],
        ['Westfield bakery', getDayOfMonth(0.1), 17.6, 'Meals', 'Paid', 'Anna Weber', false],
      ],
    },
    {
      name: 'Mileage',
      fields: [
        defineText('Route', { required: true }),
        defineDate('Date'),
        defineNumber('Distance', { decimals: 1, min: 0, unit: 'km' }),
        definePayer('Driver'),
        defineCheckbox('Reimbursed'),
      ],
      rows: [
        ['Office to Hilltop reservoir', getDayOfMonth(0.9), 42.6, 'Tom Becker', false],
        ['North depot to Airport cold store', getDayOfMonth(0.7), 27.3, 'Lena Fischer', false],
        ['Office to East Quay', getDayOfMonth(0.4), 11.8, 'Anna Weber', true],
        ['Quarry Lane to St Mary’s school', getDayOfMonth(0.2), 16.1, 'Tom Becker', true],
      ],
    },
  ],
};
