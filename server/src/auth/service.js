import { ApiError } from '../errors.js';
import { renderMail } from '../mail/renderMail.js';
import { parseEmailAddress } from '../users/emailAddress.js';
import { addUserPermissions, registerUser } from '../users/service.js';
import { getSignInStatus, redeemCode, saveCode } from './queries.js';
import { generateCode, hashCode } from './secrets.js';
import { createSession } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;
const ATTEMPTS_PER_CODE = 5;

async function canSignIn(database, { email, signUpPolicy }) {
  const { isDeactivated, isInOrganization, isInvited } = await getSignInStatus(database, email);
  if (isDeactivated) return false;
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

async function issueCode({ database, config }, email) {
  const code = generateCode();
  const codeHash = hashCode({ secretKey: config.secretKey, email, code });
  await saveCode(database, { email, codeHash, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  return code;
}

export async function requestCode(context, { email: input, ipAddress }) {
  const { database, config, mailer, rateLimiters } = context;
  const email = parseEmailAddress(input);
  await rateLimiters.codeRequestsPerIp.consume(ipAddress);
  await rateLimiters.codeRequestsPerEmail.consume(email);

  const isAllowed = await canSignIn(database, { email, signUpPolicy: config.signUpPolicy });
  const code = isAllowed ? await issueCode(context, email) : null;
  try {
    if (code) await mailer.sendMail({ to: email, ...renderCodeMail(code) });
    // Contact the SMTP server either way, so that an outage does not reveal who may sign in.
    else await mailer.verifyConnection();
  } catch (cause) {
    await rateLimiters.codeRequestsPerEmail.refund(email);
    throw new ApiError('mail_unavailable', { cause });
  }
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
    if (!(await canSignIn(transaction, { email, signUpPolicy: config.signUpPolicy }))) return null;
    const user = await registerUser(context, transaction, email);
    const token = await createSession(transaction, { userId: user.id, device });
    return { token, user: addUserPermissions(user, config) };
  });
  if (!result) throw new ApiError('invalid_code');

  await rateLimiters.failedCodeAttemptsPerEmail.refund(email);
  return result;
}
