import { randomUUID } from 'node:crypto';

import { httpClient } from './httpClient.js';

/**
 * Adds a file to a row's file field as `user`, and returns `upload()`, which sends its content.
 * Until then other devices show a placeholder.
 */
export async function attachFileByApi({ server, user, row, fieldName }, { name, mime, bytes }) {
  const id = randomUUID();
  const { workspaceId, fields } = row.table;
  const fieldId = fields.find((field) => field.name === fieldName).id;
  await user.push(workspaceId, [
    { type: 'attachment.create', id, data: { name, mime, bytes: bytes.length } },
    { type: 'value.add', rowId: row.id, fieldId, data: id, updatedAt: new Date().toISOString() },
  ]);

  const headers = { Authorization: `Bearer ${user.token}` };
  return function upload() {
    const form = new FormData();
    form.append('id', id);
    form.append('workspaceId', workspaceId);
    form.append('file', new Blob([bytes]), name);
    return httpClient.post(`${server.url}/attachments`, form, { headers });
  };
}
