import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { fetchFile } from '../../../src/data/attachments/attachmentCommands.js';
import { getAttachments } from '../../../src/data/attachments/attachmentQueries.js';
import { prepareFile } from '../../../src/data/attachments/prepareFile.js';
import { updateRow } from '../../../src/data/rows/rowCommands.js';
import { getRows } from '../../../src/database/rows.js';
import { waitUntil } from '../../support/waitUntil.js';
import { setUpScenarios } from './setUpScenarios.js';

/** Adds commands for the file field of the scenario's row, and for the device's files. */
function addFileCommands(device, { workspaceId, row, fieldId }) {
  const getDocumentPath = (...segments) => path.join(device.documentDirectory, ...segments);

  return Object.assign(device, {
    getDocumentPath,
    getAttachment: async ({ id }) => (await device.read(getAttachments, [id]))[0],
    getFileIds: async () =>
      (await device.read(getRows, [row.id])).get(row.id).values[fieldId]?.data,

    pickFile({ name = 'Roof plan.pdf', bytes = `%PDF-1.4 ${name}`, kind = 'document' } = {}) {
      const filePath = path.join(device.directory, randomUUID());
      writeFileSync(filePath, bytes);
      return device.run(prepareFile, { source: { uri: pathToFileURL(filePath).href, name }, kind });
    },

    setFiles: (files, parameters) =>
      device.run(updateRow, {
        workspaceId,
        rowId: row.id,
        values: { [fieldId]: files.map((file) => file.id) },
        ...parameters,
      }),

    async attachFile(options) {
      const file = await device.pickFile(options);
      const ids = (await device.getFileIds()) ?? [];
      await device.setFiles([...ids.map((id) => ({ id })), file]);
      return file;
    },

    waitForState: (file, state) =>
      waitUntil(async () => (await device.getAttachment(file)).state === state),

    /** Resolves to the bytes of a file, which the device downloads unless it has it. */
    async readFile(file, variant) {
      await device.waitForState(file, 'available');
      const attachment = await device.getAttachment(file);
      return readFileSync(getDocumentPath(await device.run(fetchFile, { attachment, variant })));
    },

    listFileNames() {
      if (!existsSync(getDocumentPath())) return [];
      return readdirSync(getDocumentPath(), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => entry.name)
        .sort();
    },
  });
}

/** Like `setUpScenarios`, with a file field in the table and file commands on each device. */
export function setUpFileScenarios() {
  const createScenario = setUpScenarios();

  return async function createFileScenario(options) {
    const scenario = await createScenario(options);
    const { owner, workspaceId, table, device } = scenario;
    const fieldId = randomUUID();
    const data = { tableId: table.id, name: 'Photos', type: 'file', options: {}, position: 9 };
    await owner.push(workspaceId, [
      { type: 'field.create', id: fieldId, data: { ...data, required: false } },
    ]);
    await device.synchronize();

    const target = { ...scenario, fieldId };
    addFileCommands(device, target);
    const addDevice = async (user) => addFileCommands(await scenario.addDevice(user), target);
    return { ...target, addDevice };
  };
}
