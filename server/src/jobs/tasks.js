import { deleteExpiredCodes } from '../auth/queries.js';
import { deleteExpiredRateLimits } from '../http/rateLimits.js';
import { sendInvitationMail } from '../members/invitationMail.js';
import { deleteExpiredBatches } from '../sync/queries.js';

async function deleteExpiredRecords({ database }) {
  await deleteExpiredCodes(database);
  await deleteExpiredRateLimits(database);
  await deleteExpiredBatches(database);
}

/** Each task is called with `(context, payload, helpers)`. */
export const tasks = { deleteExpiredRecords, sendInvitationMail };

/** Lines in graphile-worker's crontab format, in UTC. */
export const schedule = ['17 * * * * deleteExpiredRecords'];
