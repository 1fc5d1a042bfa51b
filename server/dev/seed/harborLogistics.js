import { harborLogisticsMessages } from './conversations.js';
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

export const harborLogistics = {
  name: 'Harbor Logistics',
  kind: 'client',
  color: blue,
  templateKey: 'crm',
  members: { anna: 'owner', maria: 'editor', jonas: 'viewer' },
  idleHours: 1.7,
  messages: harborLogisticsMessages,
  tables: [
    {
      name: 'Contracts',
      groupBy: 'Stage',
      fields: [
        defineText('Contract', { required: true }),
        defineList('Stage', { Proposed: blue, 'In review': orange, Signed: teal, Declined: red }),
        defineNumber('Annual value', { decimals: 0, min: 0, unit: '€' }),
        defineDate('Start date'),
        defineList(
          'Services',
          { Maintenance: blue, Cleaning: teal, Security: purple, Energy: orange },
          { multiple: true },
        ),
      ],
      rows: [
        ['Warehouse 3 maintenance', 'Signed', 84000, getDay(21), ['Maintenance', 'Energy']],
        ['Gatehouse night cover', 'In review', 46500, getDay(49), ['Security']],
        ['Dock leveller servicing', 'Signed', 12800, getDay(-120), ['Maintenance']],
        ['Office cleaning, East Quay', 'Proposed', 22400, getDay(80), ['Cleaning']],
        ['LED lighting retrofit', 'In review', 31900, getDay(35), ['Energy', 'Maintenance']],
        ['Winter yard clearing', 'Signed', 9600, getDay(-70), ['Cleaning']],
        ['Solar roof monitoring', 'Proposed', 7200, getDay(110), ['Energy']],
        ['Perimeter camera upkeep', 'Declined', 15000, null, ['Security', 'Maintenance']],
      ],
    },
    {
      name: 'Requests',
      groupBy: 'Status',
      fields: [
        defineText('Request', { required: true }),
        defineStatus(),
        defineList('Priority', { Low: slate, Normal: blue, Urgent: red }),
        defineDate('Due'),
        defineText('Details', { multiline: true }),
      ],
      rows: [
        [
          'Dock door 4 will not close',
          'In progress',
          'Urgent',
          getDay(0),
          'Stops 30 cm above the floor.',
        ],
        [
          'Heating in the drivers’ room',
          'Open',
          'Normal',
          getDay(2),
          'Radiators stay cold until noon.',
        ],
        [
          'Repaint forklift lanes',
          'Blocked',
          'Normal',
          getDay(12),
          'Needs an empty aisle over a weekend.',
        ],
        ['Extra bins for pallet wrap', 'Open', 'Low', getDay(9), null],
        ['Sprinkler test certificate', 'Done', 'Normal', getDay(-5), 'Sent to the insurer.'],
        ['Flickering light at Pier 3', 'Done', 'Low', getDay(-9), null],
      ],
    },
    {
      name: 'Contacts',
      fields: [
        defineText('Name', { required: true }),
        defineText('Role'),
        defineText('E-mail'),
        defineCheckbox('Approves orders'),
      ],
      rows: [
        ['Maria Duarte', 'Head of operations', 'maria.duarte@harbor.example', true],
        ['Jonas Keller', 'Site manager', 'jonas.keller@harbor.example', false],
        ['Beatriz Lima', 'Purchasing', 'beatriz.lima@harbor.example', true],
        ['Henrik Dahl', 'Night shift lead', 'henrik.dahl@harbor.example', false],
        ['Noor Rahman', 'Health and safety', 'noor.rahman@harbor.example', false],
      ],
    },
  ],
};
