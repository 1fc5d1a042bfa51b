import { ApiError } from '../errors.js';
import { renderMail } from '../mail/renderMail.js';
import { parseEmailAddress } from '../users/emailAddress.js';
import { addUserPermissions, registerUser } from '../users/service.js';
import { getSignInStatus, redeemCode, saveCode } from './queries.js';
import { generateCode, hashCode } from './secrets.js';
import { createSession } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;
const ATTEMPTS_PER_CODE = 5;

function canUseCode(status, { signUpPolicy }) {
  const { isDeactivated, isSsoRequired, isAdmin, isInOrganization, isInvited } = status;
  if (isDeactivated || (isSsoRequired && !isAdmin)) return false;
  return signUpPolicy === 'open' || isInOrganization || isInvited;
}

function renderCodeMail(code) {
  return renderMail({
    subject: `${code} is your Fieldstone sign-in code`,
    heading: 'Your sign-in code',
    paragraphs: [
      `Enter this code in the app. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    ],
    code,
    footer: 'If you did not ask for this code, you can ignore this e-mail. Never share the code.',
  });
}

function renderSsoMail() {
  return renderMail({
    subject: 'Sign in to Fieldstone with single sign-on',
    heading: 'Use your company account',
    paragraphs: [
      'Your organization does not use sign-in codes. In the app, choose “Continue with SSO”.',
    ],
    footer: 'If you did not try to sign in, you can ignore this e-mail.',
  });
}

async function issueCode({ database, config }, email) {
  const code = generateCode();
  const codeHash = hashCode({ secretKey: config.secretKey, email, code });
  await saveCode(database, { email, codeHash, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  return code;
}

/** Returns `{isSsoRequired}`, which is the same for an organization's admins and other members. */
export async function requestCode(context, { email: input, ipAddress }) {
  const { database, config, mailer, rateLimiters } = context;
  const email = parseEmailAddress(input);
  await rateLimiters.codeRequestsPerIp.consume(ipAddress);
  await rateLimiters.codeRequestsPerEmail.consume(email);

  const status = await getSignInStatus(database, email);
  const { isSsoRequired } = status;
  const code = canUseCode(status, config) ? await issueCode(context, email) : null;
  try {
    if (code) await mailer.sendMail({ to: email, ...renderCodeMail(code) });
    // Also a mail, so that the response time does not reveal who is an admin.
    else if (isSsoRequired) await mailer.sendMail({ to: email, ...renderSsoMail() });
    // Contact the SMTP server either way, so that an outage does not reveal who may sign in.
    else await mailer.verifyConnection();
  } catch (cause) {
    await rateLimiters.codeRequestsPerEmail.refund(email);
    throw new ApiError('mail_unavailable', { cause });
  }
  return { isSsoRequired };
}

export async function verifyCode(context, { email: input, code, device, ipAddress }) {
  const { database, config, rateLimiters } = context;
  const email = parseEmailAddress(input);
  await rateLimiters.codeAttemptsPerIp.consume(ipAddress);
  // Counted first and refunded on success, so that parallel attempts cannot exceed the limit.
  await rateLimiters.failedCodeAttemptsPerEmail.consume(email);

  const codeHash = hashCode({ secretKey: config.secretKey, email, code: code.trim() });
  // A refusal returns null instead of throwing, because the attempt count has to commit.
  const result = await database.runTransaction(async (transaction) => {
    const attempt = { email, codeHash, maximumAttempts: ATTEMPTS_PER_CODE };
    if (!(await redeemCode(transaction, attempt))) return null;
    if (!canUseCode(await getSignInStatus(transaction, email), config)) return null;
    const user = await registerUser(context, transaction, email);
    const token = await createSession(transaction, { userId: user.id, device });
    return { token, user: addUserPermissions(user, config) };
  });
  if (!result) throw new ApiError('invalid_code');

  await rateLimiters.failedCodeAttemptsPerEmail.refund(email);
  return result;
}
