import { sendTransferMail } from '../admin/workspaces/transferMail.js';
import { sendKeyAccessMail } from '../apiKeys/keyAccessMail.js';
import { deleteAbandonedUploads, deleteAttachmentFiles } from '../attachments/storage.js';
import { deleteExpiredCodes } from '../auth/queries.js';
import { disconnectExpiredSessions } from '../auth/sessions.js';
import { deleteExpiredRateLimits } from '../http/rateLimits.js';
import { sendInvitationMail } from '../members/invitationMail.js';
import { sendMentionMail } from '../notifications/mentionMail.js';
import { deleteExpiredAttempts } from '../sso/queries.js';
import { deleteExpiredBatches } from '../sync/queries.js';

async function deleteExpiredRecords({ database, config }) {
  await deleteExpiredCodes(database);
  await deleteExpiredAttempts(database);
  await deleteExpiredRateLimits(database);
  await deleteExpiredBatches(database);
  await deleteAbandonedUploads(config);
}

/** Each task is called with `(context, payload, helpers)`. */
export const tasks = {
  deleteExpiredRecords,
  deleteAttachmentFiles,
  disconnectExpiredSessions,
  sendInvitationMail,
  sendKeyAccessMail,
  sendMentionMail,
  sendTransferMail,
};

/** Lines in graphile-worker's crontab format, in UTC. */
export const schedule = [
  '17 * * * * deleteExpiredRecords',
  '*/10 * * * * disconnectExpiredSessions',
];
