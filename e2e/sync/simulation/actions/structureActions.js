import { accentColors } from '@fieldstone/domain';

import {
  createField,
  deleteField,
  restoreField,
  updateField,
} from '../../../../src/data/tables/fieldCommands.js';
import {
  createTable,
  deleteTable,
  renameTable,
  restoreTable,
} from '../../../../src/data/tables/tableCommands.js';
import { listTables } from '../../../../src/data/tables/tableQueries.js';
import { updateWorkspace } from '../../../../src/data/workspaces/workspaceCommands.js';
import { pickDeletedId, pickRecords } from './pickRecords.js';

function createChoice({ takeNumber }, label) {
  return { id: `choice-${takeNumber()}`, label, color: accentColors[0] };
}

export function createListOptions(world) {
  const labels = ['Choice 0', 'Choice 1', 'Choice 2'];
  const choices = labels.map((label) => createChoice(world, label));
  return { choices, multiple: world.random.drawChance(0.3) };
}

function createDefinition(world) {
  const type = world.random.pick(['text', 'text', 'number', 'list', 'list', 'checkbox', 'date']);
  return { type, options: type === 'list' ? createListOptions(world) : {} };
}

/** Returns an action that applies `createChanges(field, world)` to a field of `type`, or any type. */
function createFieldAction({ weight, type }, createChanges) {
  return {
    weight,
    async run({ device }, world) {
      const { fields = [] } = await pickRecords(device, world);
      const field = world.random.pick(fields.filter((field) => !type || field.type === type));
      if (field) await device.run(updateField, { field, changes: createChanges(field, world) });
    },
  };
}

export const structureActions = {
  changeFieldType: createFieldAction({ weight: 6 }, (field, world) => createDefinition(world)),

  renameField: createFieldAction({ weight: 1 }, (field, { takeNumber }) => ({
    name: `Field ${takeNumber()}`,
  })),

  toggleRequired: createFieldAction({ weight: 1 }, (field) => ({ required: !field.required })),

  toggleMultiple: createFieldAction({ weight: 1, type: 'list' }, ({ options }) => ({
    options: { ...options, multiple: !options.multiple },
  })),

  addChoice: createFieldAction({ weight: 3, type: 'list' }, ({ options }, world) => {
    const choice = createChoice(world, `Choice ${world.random.getInteger(9)}`);
    return { options: { ...options, choices: [...options.choices, choice] } };
  }),

  renameChoice: createFieldAction({ weight: 2, type: 'list' }, ({ options }, { random }) => {
    const renamedChoice = random.pick(options.choices);
    const label = `Choice ${random.getInteger(9)}`;
    const choices = options.choices.map((choice) =>
      choice === renamedChoice ? { ...choice, label } : choice,
    );
    return { options: { ...options, choices } };
  }),

  removeChoice: createFieldAction({ weight: 4, type: 'list' }, ({ options }, { random }) => {
    const removedChoice = random.pick(options.choices);
    const choices = options.choices.filter((choice) => choice !== removedChoice);
    const replacement = random.drawChance(0.5) && random.pick(choices);
    const replacementIds = replacement ? { [removedChoice.id]: replacement.id } : {};
    return { options: { ...options, choices }, replacementIds };
  }),

  createField: {
    weight: 3,
    async run({ device }, world) {
      const { table } = await pickRecords(device, world);
      if (!table) return;
      const field = { name: `Field ${world.takeNumber()}`, ...createDefinition(world) };
      await device.run(createField, {
        workspaceId: world.workspaceId,
        tableId: table.id,
        ...field,
      });
    },
  },

  deleteField: {
    weight: 2,
    async run({ device }, world) {
      const { field } = await pickRecords(device, world);
      if (field)
        await device.run(deleteField, { workspaceId: world.workspaceId, fieldId: field.id });
    },
  },

  restoreField: {
    weight: 2,
    async run({ device }, world) {
      const fieldId = await pickDeletedId(device, world, 'field');
      if (fieldId) await device.run(restoreField, { workspaceId: world.workspaceId, fieldId });
    },
  },

  createTable: {
    weight: 1,
    async run({ device }, world) {
      const fields = ['First', 'Second'].map((name) => ({ name, ...createDefinition(world) }));
      const name = `Table ${world.takeNumber()}`;
      await device.run(createTable, { workspaceId: world.workspaceId, name, fields });
    },
  },

  renameTable: {
    weight: 1,
    async run({ device }, world) {
      const { table } = await pickRecords(device, world);
      if (!table) return;
      const name = `Table ${world.takeNumber()}`;
      await device.run(renameTable, { workspaceId: world.workspaceId, tableId: table.id, name });
    },
  },

  deleteTable: {
    weight: 1,
    async run({ device }, world) {
      const { workspaceId, random } = world;
      const tables = await device.read(listTables, workspaceId);
      // Without a table, most other actions would do nothing.
      if (tables.length < 2) return;
      await device.run(deleteTable, { workspaceId, tableId: random.pick(tables).id });
    },
  },

  restoreTable: {
    weight: 2,
    async run({ device }, world) {
      const tableId = await pickDeletedId(device, world, 'table');
      if (tableId) await device.run(restoreTable, { workspaceId: world.workspaceId, tableId });
    },
  },

  renameWorkspace: {
    weight: 1,
    run: ({ device }, { workspaceId, takeNumber }) =>
      device.run(updateWorkspace, { workspaceId, name: `Workspace ${takeNumber()}` }),
  },
};
