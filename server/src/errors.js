/** Every error that the API can answer with: code → [HTTP status, text for the user]. */
const catalogue = {
  invalid_request: [400, 'The server could not understand this request.'],
  invalid_code: [400, 'That code is wrong or has expired. Check it, or request a new one.'],
  sso_expired: [400, 'This sign-in has expired or was started on another device.'],
  sso_failed: [400, 'Single sign-on did not work. Try again.'],
  unauthenticated: [401, 'Sign in to continue.'],
  session_expired: [401, 'Your session has expired. Sign in again to continue.'],
  session_revoked: [401, 'This device was signed out. Sign in again to continue.'],
  account_deactivated: [401, 'Your account was deactivated. Contact your administrator.'],
  api_key_revoked: [401, 'This API key was revoked.'],
  guests_not_allowed: [403, 'Only an admin can invite people from outside your organization.'],
  forbidden: [403, 'You do not have permission to do this.'],
  not_found: [404, 'This no longer exists, or you do not have access to it.'],
  sso_not_configured: [404, 'Single sign-on is not set up for this address. Use an e-mail code.'],
  method_not_allowed: [405, 'The server does not support this request.'],
  already_member: [409, 'This person is already a member or has been invited.'],
  last_owner: [409, 'A workspace needs an owner. Make someone else an owner first.'],
  last_admin: [409, 'Your organization needs an admin. Make someone else an admin first.'],
  user_deactivated: [409, 'This person was deactivated. An admin can activate them again.'],
  domain_not_verified: [409, 'The record was not found yet. DNS changes can take a few hours.'],
  domain_taken: [409, 'Another organization on this server has this domain.'],
  cursor_expired: [409, 'This workspace has to be downloaded again.'],
  payload_too_large: [413, 'This is too large to send.'],
  unsupported_media_type: [415, 'The server does not accept this format.'],
  rate_limited: [429, 'Too many attempts. Try again later.'],
  internal_error: [500, 'Something went wrong on the server. Try again.'],
  mail_unavailable: [503, 'We could not send the e-mail. Try again in a moment.'],
  database_unavailable: [503, 'The server is not available right now. Try again in a moment.'],
};

export class ApiError extends Error {
  /**
   * @param {keyof catalogue} code
   * @param {object} [options]
   * @param {string} [options.message] Replaces the catalogue's text for the user.
   * @param {string} [options.detail] Technical explanation for the author of the client.
   * @param {number} [options.retryAfterSeconds]
   * @param {Error} [options.cause]
   */
  constructor(code, { message, detail, retryAfterSeconds, cause } = {}) {
    const [status, defaultMessage] = catalogue[code];
    super(message ?? defaultMessage, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.detail = detail;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
