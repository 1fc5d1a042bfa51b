import { IS_OWN_WORKSPACE } from '../admin/sqlFragments.js';

/** Defines a key's access. $1 is its organization's id and $2 its `workspaceIds`. */
const IS_KEY_WORKSPACE = `${IS_OWN_WORKSPACE} AND ($2::uuid[] IS NULL OR workspaces.id = ANY($2))`;

export function listKeyWorkspaces(database, { organizationId, workspaceIds }) {
  return database.queryRows(
    `SELECT id, name, kind FROM workspaces WHERE ${IS_KEY_WORKSPACE} ORDER BY lower(name), id`,
    [organizationId, workspaceIds],
  );
}
