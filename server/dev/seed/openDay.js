import { openDayMessages } from './conversations.js';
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

const { blue, teal, orange, red, purple, slate } = colors;

export const openDay = {
  name: 'Spring open day',
  kind: 'project',
  color: red,
  templateKey: 'events',
  members: { omar: 'owner', priya: 'editor', anna: 'owner' },
  idleHours: 95,
  messages: openDayMessages,
  tables: [
    {
      name: 'Guests',
      groupBy: 'Reply',
      fields: [
        defineText('Name', { required: true }),
        defineText('Company'),
        defineList('Reply', { Invited: blue, Coming: teal, Maybe: orange, Declined: red }),
        defineNumber('Party size', { decimals: 0, min: 1, max: 20 }),
        defineList(
          'Diet',
          { Vegetarian: teal, Vegan: purple, 'Gluten-free': orange, Halal: slate },
          { multiple: true },
        ),
        defineCheckbox('Checked in'),
      ],
      rows: [
        ['Maria Duarte', 'Harbor Logistics', 'Coming', 4, ['Vegetarian'], false],
        ['Helen Marsh', 'Eastgate offices', 'Coming', 2, null, false],
        ['Daniel Okafor', 'Airport cold store', 'Maybe', 3, null, false],
        ['Ruth Adler', 'St Mary’s school', 'Coming', 12, ['Vegetarian', 'Gluten-free'], false],
        ['Claire Dubois', 'Westfield bakery', 'Invited', 2, null, false],
        ['Amira Saleh', 'Southbank clinic', 'Coming', 2, ['Halal'], false],
        ['Peter Novak', 'Old Town library', 'Declined', 1, null, false],
        ['Nils Berg', 'Parkside sports hall', 'Invited', 5, ['Vegan'], false],
      ],
    },
    {
      name: 'To do',
      groupBy: 'Status',
      fields: [defineText('Task', { required: true }), defineStatus(), defineDate('Due')],
      rows: [
        ['Confirm the caterer for 120', 'Done', getDay(-4)],
        ['Send invitations', 'In progress', getDay(5)],
        ['Plan the depot tour', 'Open', getDay(30)],
        ['Street closure permit', 'Blocked', getDay(21)],
        ['Print badges and signs', 'Open', getDay(58)],
      ],
    },
    {
      name: 'Suppliers',
      fields: [
        defineText('Supplier', { required: true }),
        defineText('Provides'),
        defineNumber('Quote', { decimals: 2, min: 0, unit: '€' }),
        defineCheckbox('Booked'),
      ],
      rows: [
        ['Linde Catering', 'Lunch and coffee for 120', 2940, true],
        ['Canopy & Co', 'Marquee, tables and chairs', 1380, true],
        ['Clear Sound', 'Stage and microphones', 640, false],
        ['Inkwell Print', 'Badges and signs', 215.5, false],
      ],
    },
  ],
};
