import { ApiError } from '../errors.js';

/** Middleware after the session guard. Sets `request.admin` to `{actor, organizationId}`. */
export function requireAdmin(request, response, next) {
  const { user } = request.session;
  if (!user.isAdmin) throw new ApiError('forbidden', { message: 'Only an admin can do this.' });
  request.admin = { actor: user, organizationId: user.organization.id };
  next();
}
