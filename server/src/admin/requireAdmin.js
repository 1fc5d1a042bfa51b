import { ApiError } from '../errors.js';

export function createAdminRequiredError() {
  return new ApiError('forbidden', { message: 'Only an admin can do this.' });
}

/** Middleware after the session guard. Sets `request.admin` to `{actor, organizationId}`. */
export function requireAdmin(request, response, next) {
  const { user } = request.session;
  if (!user.isAdmin) throw createAdminRequiredError();
  request.admin = { actor: user, organizationId: user.organization.id };
  next();
}
