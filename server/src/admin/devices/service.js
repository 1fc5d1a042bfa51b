import { describeDevice, describePerson, recordAuditEntry } from '../../audit/recordAuditEntry.js';
import { readPage } from '../../database/paging.js';
import { ApiError } from '../../errors.js';
import { runAdminAction } from '../runAdminAction.js';
import * as queries from './queries.js';

export async function listDevices({ database }, { organizationId }, query) {
  const { records: devices, nextCursor } = await readPage(query, (range) =>
    queries.listDevices(database, { ...query, ...range, organizationId }),
  );
  return { devices, nextCursor };
}

/** The device's next request gets session_revoked, which makes it erase its data. */
export function eraseDevice(context, admin, deviceId) {
  const { organizationId } = admin;
  return runAdminAction(context, admin, async (transaction) => {
    const device = await queries.findDevice(transaction, { organizationId, deviceId });
    if (!device) throw new ApiError('not_found');
    if (device.signedOutAt) return;

    await queries.revokeSession(transaction, deviceId);
    await recordAuditEntry(transaction, {
      ...admin,
      action: 'device.erase',
      target: { id: device.user.id, name: describePerson(device.user) },
      details: { device: describeDevice(device) },
    });
    transaction.afterCommit(() => context.realtime.disconnectSession(deviceId));
  });
}
