import { ApiError } from '../errors.js';
import { findWorkspace } from './queries.js';

/**
 * Returns the workspace with the user's `role` and `membershipId`. An unknown workspace, a deleted
 * one and a non-member all get not_found. Before a change, call `lockWorkspace` first.
 */
export async function requireMembership(database, { workspaceId, userId }) {
  const workspace = await findWorkspace(database, { workspaceId, userId });
  if (!workspace?.role || workspace.deletedAt) throw new ApiError('not_found');
  return workspace;
}
