import { depotRenovationMessages } from './conversations.js';
import {
  colors,
  defineCheckbox,
  defineDate,
  defineList,
  defineNumber,
  defineStatus,
  defineText,
  getDay,
} from './definitions.js';

const { blue, teal, orange, purple, slate } = colors;

export const depotRenovation = {
  name: 'Depot renovation',
  kind: 'project',
  color: purple,
  templateKey: 'projects',
  members: { lena: 'owner', marco: 'editor', omar: 'editor', anna: 'owner' },
  idleHours: 70,
  messages: depotRenovationMessages,
  tables: [
    {
      name: 'Tasks',
      groupBy: 'Status',
      fields: [
        defineText('Task', { required: true }),
        defineStatus(),
        defineList('Assignee', {
          'Lena Fischer': purple,
          'Marco Rossi': orange,
          'Omar Haddad': slate,
        }),
        defineDate('Due'),
        defineNumber('Budget', { decimals: 0, min: 0, unit: '€' }),
        defineList(
          'Trades',
          { Roofing: orange, Electrical: purple, Plumbing: blue, Building: teal },
          { multiple: true },
        ),
      ],
      rows: [
        ['Roof survey', 'Done', 'Lena Fischer', getDay(-3), 1800, ['Roofing']],
        ['Clear the east bay', 'Done', 'Omar Haddad', getDay(-10), 950, ['Building']],
        ['Replace roof membrane', 'In progress', 'Marco Rossi', getDay(18), 38500, ['Roofing']],
        ['Rewire the workshop', 'In progress', 'Omar Haddad', getDay(24), 14200, ['Electrical']],
        ['New loading ramp', 'Blocked', 'Lena Fischer', getDay(31), 21000, ['Building']],
        ['Staff showers', 'Open', 'Marco Rossi', getDay(45), 9800, ['Plumbing', 'Building']],
        [
          'Van charging points',
          'Open',
          'Omar Haddad',
          getDay(52),
          12600,
          ['Electrical', 'Building'],
        ],
        ['Gutters and downpipes', 'Open', 'Marco Rossi', getDay(27), 4300, ['Roofing', 'Plumbing']],
        ['Final inspection', 'Open', 'Lena Fischer', getDay(74), 600, null],
      ],
    },
    {
      name: 'Milestones',
      fields: [
        defineText('Milestone', { required: true }),
        defineDate('Date'),
        defineCheckbox('Reached'),
      ],
      rows: [
        ['Budget approved', getDay(-40), true],
        ['Site handed over', getDay(-14), true],
        ['Roof watertight', getDay(28), false],
        ['Workshop reopens', getDay(56), false],
        ['Project complete', getDay(77), false],
      ],
    },
  ],
};
