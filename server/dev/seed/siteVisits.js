import { siteVisitsMessages } from './conversations.js';
import {
  colors,
  defineCheckbox,
  defineDate,
  defineFile,
  defineList,
  defineNumber,
  defineStatus,
  defineText,
  getDay,
} from './definitions.js';

const { blue, teal, orange, red, purple, slate } = colors;
const VISIT_COUNT = 248;

// Name, address, type, area, contact, key on file, latest meter reading.
const sites = [
  ['North depot', '14 Foundry Road', 'Depot', 4200, 'Karl Brandt', true, 4812.5],
  ['Harbor warehouse 3', 'Pier 3, East Quay', 'Warehouse', 9800, 'Maria Duarte', true, 1204],
  ['Mill Street substation', '88 Mill Street', 'Utility', 310, 'Ines Vogel', true, 388.2],
  ['Riverside pump house', '2 Weir Lane', 'Utility', 180, 'Ines Vogel', false, 1630.8],
  ['Airport cold store', 'Cargo Way, Gate 6', 'Warehouse', 6400, 'Daniel Okafor', false, 9051.7],
  ['Eastgate offices', '120 Eastgate', 'Office', 5100, 'Helen Marsh', true, 5240.3],
  ['Quarry Lane yard', '7 Quarry Lane', 'Depot', 2750, 'Karl Brandt', true, 742.9],
  ['St Mary’s school', '31 Chapel Row', 'Public', 3900, 'Ruth Adler', false, 2310.4],
  ['Canal Road garage', '56 Canal Road', 'Depot', 860, 'Yusuf Demir', true, 158],
  ['Hilltop reservoir', 'Beacon Hill', 'Utility', 240, 'Ines Vogel', true, 921.6],
  ['Westfield bakery', '9 Market Square', 'Retail', 420, 'Claire Dubois', false, 3377.1],
  ['Old Town library', '1 Guildhall Street', 'Public', 1850, 'Peter Novak', true, 1488.9],
  ['Southbank clinic', '40 Linden Avenue', 'Public', 2300, 'Amira Saleh', false, 6712.2],
  ['Harbor gatehouse', 'East Quay entrance', 'Office', 95, 'Jonas Keller', true, 204.7],
  ['Parkside sports hall', '18 Meadow Drive', 'Public', 3100, 'Nils Berg', true, 4095.5],
  ['Station Road market', '73 Station Road', 'Retail', 1600, 'Elena Costa', false, 2876],
];

// Status, day offset and notes of the newest visit to each of the first sites.
const currentVisits = [
  ['In progress', 0, 'Roof drain is blocked again. Needs the long ladder.'],
  ['Open', 0, 'Sign in at the gatehouse first.'],
  ['Blocked', 1, 'Waiting for the grid operator’s access permit.'],
  ['Open', 1, null],
  ['In progress', 2, 'Compressor 2 is running warm. Monitor for a week.'],
  ['Open', 3, null],
  ['Done', -3, 'Gate motor greased and limit switch adjusted.'],
  ['Done', -3, 'Boiler serviced outside lesson hours.'],
  ['Done', -4, null],
  ['Open', 4, 'Access track is icy. Take the 4×4.'],
  ['In progress', 4, 'Extractor hood cleaned. Filter on order.'],
  ['Open', 7, null],
];

const photosByVisitIndex = {
  0: ['Solar panels.jpg', 'Pressure gauge.jpg', 'North depot.jpg'],
  1: ['East Quay.jpg'],
  2: ['Switchboard.jpg'],
  3: ['Inlet valve.jpg'],
  9: ['Hilltop reservoir.jpg'],
};

const pastNotes = [
  'All checks passed.',
  null,
  'Replaced two emergency light batteries.',
  'Small leak at the inlet valve, tightened on site.',
  null,
  'Filters changed. Next change in three months.',
  'Fire door closer adjusted.',
];
const technicians = ['Marco Rossi', 'Priya Nair', 'Anna Weber'];
const workTypes = [
  ['Inspection'],
  ['Inspection', 'Meter reading'],
  ['Repair'],
  ['Cleaning', 'Safety check'],
  ['Meter reading'],
];

const pickItem = (items, index) => items[index % items.length];

function createVisit(index) {
  const site = pickItem(sites, index);
  const pastVisit = ['Done', -Math.ceil(index * 0.7), pickItem(pastNotes, index)];
  const [status, dayOffset, notes] = currentVisits[index] ?? pastVisit;
  // Meters only count up, so each earlier round of visits reads less.
  const round = Math.floor(index / sites.length);
  const reading = Math.round(site.at(-1) * (1 - round * 0.037) * 10) / 10;
  const hasReading = status !== 'Open' || index === 1;
  return [
    site[0],
    status,
    getDay(dayOffset),
    hasReading ? reading : null,
    photosByVisitIndex[index] ?? null,
    pickItem(technicians, index),
    pickItem(workTypes, index),
    status === 'Blocked' || index % 9 === 0,
    notes,
  ];
}

const equipmentModels = [
  ['Gas boiler', 'Heating', 'BLR'],
  ['Air handling unit', 'Ventilation', 'AHU'],
  ['Backup generator', 'Electrical', 'GEN'],
  ['Booster pump', 'Plumbing', 'PMP'],
  ['Fire alarm panel', 'Safety', 'FAP'],
];

function createEquipment(index) {
  const [name, category, prefix] = pickItem(equipmentModels, index);
  const needsRepair = index % 11 === 4;
  return [
    `${name} ${Math.floor(index / equipmentModels.length) + 1}`,
    pickItem(sites, index)[0],
    category,
    needsRepair ? 'Needs repair' : pickItem(['Good', 'Good', 'Worn'], index),
    `${prefix}-${20417 + index * 373}`,
    getDay(6 + ((index * 23) % 170)),
    index % 4 === 0,
  ];
}

export const siteVisits = {
  name: 'Site visits',
  kind: 'activity',
  color: teal,
  templateKey: 'field_operations',
  members: { anna: 'owner', marco: 'editor', priya: 'editor', tom: 'viewer' },
  idleHours: 0.3,
  messages: siteVisitsMessages,
  tables: [
    {
      name: 'Visits',
      groupBy: 'Status',
      fields: [
        defineText('Site', { required: true }),
        defineStatus(),
        defineDate('Visit date'),
        defineNumber('Meter reading', { decimals: 1, min: 0 }),
        defineFile('Photos'),
        defineList('Technician', { 'Marco Rossi': orange, 'Priya Nair': red, 'Anna Weber': blue }),
        defineList(
          'Work',
          {
            Inspection: blue,
            'Meter reading': slate,
            Repair: orange,
            Cleaning: teal,
            'Safety check': purple,
          },
          { multiple: true },
        ),
        defineCheckbox('Follow-up needed'),
        defineText('Notes', { multiline: true }),
      ],
      rows: Array.from({ length: VISIT_COUNT }, (_, index) => createVisit(index)),
    },
    {
      name: 'Sites',
      groupBy: 'Type',
      fields: [
        defineText('Name', { required: true }),
        defineText('Address'),
        defineList('Type', {
          Depot: orange,
          Warehouse: blue,
          Utility: slate,
          Office: purple,
          Public: teal,
          Retail: red,
        }),
        defineNumber('Area', { decimals: 0, min: 0, unit: 'm²' }),
        defineText('Contact'),
        defineCheckbox('Key on file'),
      ],
      rows: sites.map((site) => site.slice(0, -1)),
    },
    {
      name: 'Equipment',
      groupBy: 'Condition',
      fields: [
        defineText('Name', { required: true }),
        defineText('Site'),
        defineList('Category', {
          Heating: orange,
          Ventilation: blue,
          Electrical: purple,
          Plumbing: slate,
          Safety: red,
        }),
        defineList('Condition', { Good: teal, Worn: orange, 'Needs repair': red }),
        defineText('Serial number'),
        defineDate('Next service'),
        defineCheckbox('Under warranty'),
      ],
      rows: Array.from({ length: 35 }, (_, index) => createEquipment(index)),
    },
  ],
};
