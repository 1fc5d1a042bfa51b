import { colors, defineText } from '../definitions.js';
import { definePerson } from '../people.js';

const memberNames = [
  'Aisha Rahman',
  'Ben Carter',
  'Camille Moreau',
  'Chen Wei',
  'Clara Jansen',
  'Daniel Novak',
  'Diego Santos',
  'Elena Petrova',
  'Emeka Okafor',
  'Erik Berg',
  'Fatima Kaya',
  'Felix Wolf',
  'Grace Murphy',
  'Hana Sato',
  'Henrik Olsen',
  'Ines Costa',
  'Ingrid Dahl',
  'Ivan Horvat',
  'Julia Brandt',
  'Kofi Mensah',
  'Laura Bianchi',
  'Leo Martin',
  'Lucas Silva',
  'Maya Cohen',
  'Mei Lin',
  'Nadia Aziz',
  'Niklas Vogel',
  'Noor Hassan',
  'Olivia Hughes',
  'Pavel Marek',
  'Rafael Ortega',
  'Rosa Almeida',
  'Sam Whitaker',
  'Sanjay Patel',
  'Sara Nilsson',
  'Tariq Mahmoud',
  'Ursula Frank',
  'Victor Dumont',
  'Wanda Kowalska',
  'Yuki Tanaka',
  'Zoe Papadaki',
];

/** The people who appear only in the admin console, by display name. */
export const staff = Object.fromEntries([
  ...memberNames.map((name) => [name, definePerson(name)]),
  ...['Ada Lindqvist', 'Paul Renner'].map((name) => [
    name,
    definePerson(name, { domain: 'cityworks.example' }),
  ]),
  ...['Irene Walsh', 'Mateo Ruiz'].map((name) => [
    name,
    definePerson(name, { domain: 'brightclean.example' }),
  ]),
]);

export const DEACTIVATED_MEMBER_NAME = 'Henrik Olsen';

function defineWorkspace({ name, kind, color, owner, guests = [], table, rowCount }, index) {
  const editors = memberNames.filter((member, memberIndex) => memberIndex % 7 === index);
  const roles = [...editors, ...guests].map((member) => [member, 'editor']);
  const members = Object.fromEntries([[owner, 'owner'], ...roles.filter(([key]) => key !== owner)]);
  return {
    name,
    kind,
    color,
    templateKey: null,
    members,
    idleHours: owner === DEACTIVATED_MEMBER_NAME ? 14 * 24 : 1 + index * index * 2,
    tables: [
      {
        name: `${table}s`,
        fields: [defineText('Name')],
        rows: Array.from({ length: rowCount }, (_, rowIndex) => [`${table} ${rowIndex + 1}`]),
      },
    ],
    messages: [],
  };
}

/** The workspaces of other teams. No test login is a member of them. */
export const staffWorkspaces = [
  {
    name: 'Fleet maintenance',
    kind: 'activity',
    color: colors.blue,
    owner: 'Diego Santos',
    table: 'Vehicle',
    rowCount: 64,
  },
  {
    name: 'Fire safety checks',
    kind: 'activity',
    color: colors.red,
    owner: 'Grace Murphy',
    table: 'Inspection',
    rowCount: 112,
  },
  {
    name: 'City Works contract',
    kind: 'client',
    color: colors.purple,
    owner: 'Camille Moreau',
    guests: ['Ada Lindqvist', 'Paul Renner'],
    table: 'Work order',
    rowCount: 87,
  },
  {
    name: 'Cleaning rota',
    kind: 'activity',
    color: colors.teal,
    owner: 'Rosa Almeida',
    guests: ['Irene Walsh', 'Mateo Ruiz'],
    table: 'Shift',
    rowCount: 45,
  },
  {
    name: 'Solar roof pilot',
    kind: 'project',
    color: colors.orange,
    owner: 'Yuki Tanaka',
    table: 'Task',
    rowCount: 23,
  },
  {
    name: 'Supplier reviews',
    kind: 'other',
    color: colors.slate,
    owner: DEACTIVATED_MEMBER_NAME,
    table: 'Supplier',
    rowCount: 31,
  },
].map(defineWorkspace);
