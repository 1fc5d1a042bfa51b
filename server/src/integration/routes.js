import { Router } from 'express';
import pLimit from 'p-limit';
import { receiveUpload, sendAttachment } from '../attachments/routes.js';
import { fileNames } from '../attachments/storage.js';
import { authorizeKeyUpload, formatAttachment, requireKeyAttachment } from './attachments.js';
import { listChanges } from './listChanges.js';
import { planCreations, planDeletions, planUpdates, planUpserts } from './planWrites.js';
import { getRow, listRows } from './readRows.js';
import { listFields, listTables, listWorkspaces } from './structure.js';
import { writeRows } from './writeRows.js';

// Each bulk call holds a database connection. The rest of the pool stays free for devices.
const CONCURRENT_BULK_CALL_COUNT = 4;

const workspacePath = '/v1/workspaces/:workspaceId';
const tablePath = `${workspacePath}/tables/:tableId`;
const attachmentPath = `${workspacePath}/attachments/:attachmentId`;

const getTarget = ({ apiKey, params }) => ({ ...params, apiKey });

export function createIntegrationUploadRoutes(context) {
  return Router().post(`${workspacePath}/attachments`, async (request, response) => {
    const authorize = (fields) => authorizeKeyUpload(context, getTarget(request), fields);
    const attachment = await receiveUpload(context, { request, response, authorize });
    response.json(formatAttachment(attachment));
  });
}

export function createIntegrationRoutes(context) {
  const router = Router();
  const runBulkCall = pLimit(CONCURRENT_BULK_CALL_COUNT);

  function createReadHandler(read) {
    return async (request, response) => {
      response.json(await runBulkCall(() => read(context, getTarget(request), request.query)));
    };
  }

  function createWriteHandler(planWrites) {
    return async (request, response) => {
      const { ids, keyField, rows = ids.map((id) => ({ id })) } = request.body;
      const write = { planWrites, rows, keyField };
      response.json(await runBulkCall(() => writeRows(context, getTarget(request), write)));
    };
  }

  router.get('/v1/workspaces', async ({ apiKey }, response) => {
    response.json({ workspaces: await listWorkspaces(context, apiKey) });
  });
  router.get(`${workspacePath}/tables`, async (request, response) => {
    response.json({ tables: await listTables(context, getTarget(request)) });
  });
  router.get(`${tablePath}/fields`, async (request, response) => {
    response.json({ fields: await listFields(context, getTarget(request)) });
  });

  router
    .route(`${tablePath}/rows`)
    .get(createReadHandler(listRows))
    .post(createWriteHandler(planCreations))
    .patch(createWriteHandler(planUpdates))
    .put(createWriteHandler(planUpserts));
  router.post(`${tablePath}/deletions`, createWriteHandler(planDeletions));
  router.get(`${tablePath}/changes`, createReadHandler(listChanges));
  router.get(`${tablePath}/rows/:rowId`, async (request, response) => {
    response.json(await getRow(context, getTarget(request), request.query));
  });

  router.get(attachmentPath, async (request, response) => {
    response.json(formatAttachment(await requireKeyAttachment(context, getTarget(request))));
  });
  router.get(`${attachmentPath}/content`, async (request, response) => {
    const attachment = await requireKeyAttachment(context, getTarget(request));
    await sendAttachment(context, { response, attachment, fileName: fileNames.original });
  });

  return router;
}
