import { getPolicy } from '../../organizations/queries.js';
import * as queries from './queries.js';

export async function getOverview({ database }, { organizationId }) {
  const [summary, policy, users, devices, workspaces, storage, activity] = await Promise.all([
    queries.getOrganizationSummary(database, organizationId),
    getPolicy(database, organizationId),
    queries.countUsers(database, organizationId),
    queries.countDevices(database, organizationId),
    queries.countWorkspaces(database, organizationId),
    queries.measureStorage(database, organizationId),
    queries.listDailyActivity(database, organizationId),
  ]);
  return {
    ...summary,
    policy,
    users,
    devices,
    workspaces: { ...workspaces, ...storage },
    activity,
  };
}
