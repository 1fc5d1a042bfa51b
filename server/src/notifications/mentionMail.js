import { formatMessageBody } from '@fieldstone/domain';
import { enqueueJob } from '../jobs/queries.js';
import { renderMail } from '../mail/renderMail.js';
import { findMailRecipient, listUserNames } from '../users/queries.js';
import { listUnmailedMentions, lockMentionMail, markMentionsMailed } from './queries.js';

const MAIL_DELAY_MS = 10 * 60_000;
const LISTED_MENTION_COUNT = 20;
const EXCERPT_LENGTH = 300;

function createExcerpt(text) {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const ellipsis = characters.length > EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, EXCERPT_LENGTH).join('') + ellipsis;
}

function describeMention({ authorId, workspaceName, rowId, body, mentions }, names) {
  // A token can hold any user's id. Only those that the server accepted as members get a name.
  const getName = (userId) => (mentions.includes(userId) ? names.get(userId) : 'someone');
  const location = rowId ? `a comment in ${workspaceName}` : workspaceName;
  return `${names.get(authorId)} in ${location}: ${createExcerpt(formatMessageBody(body, getName))}`;
}

async function composeMail(database, { publicUrl, email, mentions }) {
  const listedMentions = mentions.slice(0, LISTED_MENTION_COUNT);
  const userIds = listedMentions.flatMap((mention) => [mention.authorId, ...mention.mentions]);
  const users = await listUserNames(database, userIds);
  const names = new Map(users.map(({ id, name }) => [id, name]));

  const paragraphs = listedMentions.map((mention) => describeMention(mention, names));
  const unlistedCount = mentions.length - listedMentions.length;
  if (unlistedCount > 0) paragraphs.push(`And ${unlistedCount} more in the app.`);

  const [{ authorId, workspaceName }] = mentions;
  const subject =
    mentions.length === 1
      ? `${names.get(authorId)} mentioned you in ${workspaceName}`
      : `You have ${mentions.length} unread mentions`;
  return renderMail({
    subject,
    heading: subject,
    paragraphs,
    link: {
      label: 'Open Fieldstone',
      url: `${publicUrl}/join?email=${encodeURIComponent(email)}`,
    },
    footer: 'You can turn these e-mails off in the app, under Account.',
  });
}

export function scheduleMentionMail(transaction, { userIds, notifiedAt }) {
  const runAt = new Date(Date.parse(notifiedAt) + MAIL_DELAY_MS);
  return enqueueJob(transaction, 'sendMentionMail', { userIds, notifiedAt }, { runAt });
}

/** Mentions are marked after the send, so a killed process can repeat a mail but not lose it. */
async function mailUser({ database, mailer, config }, { userId, notifiedAt }) {
  const email = await findMailRecipient(database, userId);
  if (!email) return;
  await database.runTransaction(async (transaction) => {
    await lockMentionMail(transaction, userId);
    const mentions = await listUnmailedMentions(transaction, { userId, notifiedAt });
    if (mentions.length === 0) return;
    const mail = await composeMail(transaction, { publicUrl: config.publicUrl, email, mentions });
    await mailer.sendMail({ to: email, ...mail });
    await markMentionsMailed(
      transaction,
      mentions.map(({ id }) => id),
    );
  });
}

/**
 * Job: mails each user who has not read a mention from `notifiedAt` or earlier. The mail includes
 * their later unread mentions too. A rejection makes the queue retry, for the failed users only.
 */
export async function sendMentionMail(context, { userIds, notifiedAt }) {
  const errors = [];
  for (const userId of userIds) {
    await mailUser(context, { userId, notifiedAt }).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
