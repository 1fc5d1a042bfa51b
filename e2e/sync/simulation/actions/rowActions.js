import {
  createRow,
  deleteRows,
  restoreRows,
  updateRow,
} from '../../../../src/data/rows/rowCommands.js';
import { enqueueItems } from '../../../../src/sync/enqueueItems.js';
import { pickDeletedId, pickRecords } from './pickRecords.js';

/** Values are unique where the type allows, so that a lost one cannot hide behind an equal one. */
const dataGenerators = {
  text: (field, { random, takeNumber }) =>
    random.pick([`Note ${takeNumber()}`, `${takeNumber()}`, `Choice ${random.getInteger(9)}`]),
  number: (field, { takeNumber }) => takeNumber() / 4,
  checkbox: (field, { random }) => random.drawChance(0.5),
  date: (field, { takeNumber }) =>
    new Date(Date.UTC(2024, 0, takeNumber())).toISOString().slice(0, 10),
  list({ options }, { random }) {
    const choiceId = random.pick(options.choices)?.id ?? null;
    return options.multiple && choiceId ? [choiceId] : choiceId;
  },
};

function createValues(fields, world) {
  const { random } = world;
  const requiredField = random.pick(fields);
  const editedFields = fields.filter((field) => field === requiredField || random.drawChance(0.3));
  return Object.fromEntries(
    editedFields.map((field) => [
      field.id,
      random.drawChance(0.1) ? null : dataGenerators[field.type](field, world),
    ]),
  );
}

const malformedProperties = [
  { data: 'NUL \u0000' },
  { data: 'Unpaired surrogate \ud800' },
  { data: { unexpected: 'object' } },
  { data: 'Malformed id', fieldId: 'not-a-uuid' },
];

export const rowActions = {
  createRow: {
    weight: 12,
    async run({ device }, world) {
      const { table, fields } = await pickRecords(device, world);
      if (!table) return;
      const values = createValues(fields, world);
      await device.run(createRow, { workspaceId: world.workspaceId, tableId: table.id, values });
    },
  },

  updateRow: {
    weight: 40,
    async run({ device }, world) {
      const { rowId, fields } = await pickRecords(device, world);
      if (!rowId) return;
      const values = createValues(fields, world);
      await device.run(updateRow, { workspaceId: world.workspaceId, rowId, values });
    },
  },

  deleteRow: {
    weight: 4,
    async run({ device }, world) {
      const { rowId } = await pickRecords(device, world);
      if (rowId) await device.run(deleteRows, { workspaceId: world.workspaceId, rowIds: [rowId] });
    },
  },

  restoreRow: {
    weight: 3,
    async run({ device }, world) {
      const rowId = await pickDeletedId(device, world, 'row');
      if (rowId) await device.run(restoreRows, { workspaceId: world.workspaceId, rowIds: [rowId] });
    },
  },

  /** Queues an invalid value between two valid saves, as a faulty version of the app could. */
  saveMalformedItem: {
    weight: 2,
    async run({ device, ledger }, world) {
      const { table, field, rowId } = await pickRecords(device, world);
      if (!field || !rowId) return;
      const { database, createId, getServerTime } = device.runtime.getSession();
      const now = new Date(getServerTime()).toISOString();
      const data = { tableId: table.id, createdAt: now };
      const createRowItem = () => ({ type: 'row.create', id: createId(), data });
      const malformedItem = {
        ...{ type: 'value.set', rowId, fieldId: field.id, updatedAt: now },
        ...world.random.pick(malformedProperties),
      };
      ledger.malformedItems.push(malformedItem);
      const items = [createRowItem(), malformedItem, createRowItem()];
      await database.write((transaction) => enqueueItems(transaction, world.workspaceId, items));
    },
  },
};
