import { createFieldItem, createValueItem } from './items.js';

// The /v1 cases of authorization.test.js. A session token is not a key, so every user gets 401.
const forKeys = { noToken: 401, nonMember: 401, viewer: 401, apiKey: 200, otherWorkspaceKey: 404 };
const forReaders = { ...forKeys, readOnlyKey: 200 };
const forWriters = { ...forKeys, readOnlyKey: 403 };

const getRequest = (fixture) => ({ params: fixture });

const createWriteCase = (getBody) => ({
  expected: forWriters,
  getRequest: (fixture) => ({ params: fixture, body: getBody(fixture) }),
});

async function addRowFile({ owner, workspaceId, tableId, rowId }) {
  const { id: attachmentId } = await owner.uploadFile(workspaceId);
  const field = createFieldItem(tableId, { name: 'Files', type: 'file' });
  await owner.apply(workspaceId, [field, createValueItem(rowId, field.id, [attachmentId])]);
  return { params: { workspaceId, attachmentId } };
}

const values = { Site: 'North depot' };

export const integrationCases = {
  listKeyWorkspaces: { expected: { ...forReaders, otherWorkspaceKey: 200 } },
  listKeyTables: { expected: forReaders, getRequest },
  listKeyFields: { expected: forReaders, getRequest },
  listRows: { expected: forReaders, getRequest },
  getRow: { expected: forReaders, getRequest },
  listRowChanges: { expected: forReaders, getRequest },
  createRows: createWriteCase(() => ({ rows: [{ values }] })),
  updateRows: createWriteCase(({ rowId }) => ({ rows: [{ id: rowId, values }] })),
  upsertRows: createWriteCase(() => ({ keyField: 'Site', rows: [{ values }] })),
  deleteRows: createWriteCase(({ rowId }) => ({ ids: [rowId] })),
  uploadKeyAttachment: {
    expected: forWriters,
    getRequest: (fixture) => ({ params: fixture, fields: { name: 'notes.txt' } }),
  },
  getKeyAttachment: { expected: forReaders, getRequest: addRowFile },
  downloadKeyAttachment: { expected: forReaders, getRequest: addRowFile },
};
