import { describePerson } from '../../audit/recordAuditEntry.js';
import { enqueueJobs } from '../../jobs/queries.js';
import { renderMail } from '../../mail/renderMail.js';
import { listAccessibleWorkspaces } from '../../workspaces/queries.js';

export function scheduleTransferMail(transaction, { userIds, workspaceId, actor, owner }) {
  const names = { adminName: describePerson(actor), ownerName: describePerson(owner) };
  const payloads = userIds.map((userId) => ({
    ...names,
    userId,
    workspaceId,
    isNewOwner: userId === owner.id,
  }));
  return enqueueJobs(transaction, 'sendTransferMail', payloads);
}

/** Job: tells one previous or new owner, unless they have lost access to the workspace. */
export async function sendTransferMail({ database, mailer }, payload) {
  const { userId, workspaceId, adminName, ownerName, isNewOwner } = payload;
  const workspaceIds = [workspaceId];
  const [workspace] = await listAccessibleWorkspaces(database, { userId, workspaceIds });
  if (!workspace) return;

  const { name, memberEmail } = workspace;
  const subject = isNewOwner ? `You now own ${name}` : `${name} has a new owner`;
  const mail = renderMail({
    subject,
    heading: subject,
    paragraphs: [
      `${adminName}, an admin, transferred this workspace to ${isNewOwner ? 'you' : ownerName}.`,
      isNewOwner
        ? 'As its owner you can edit everything and manage members.'
        : 'You are now an editor in it.',
    ],
    footer: 'Owners are always told when an admin gives someone access to their workspace.',
  });
  await mailer.sendMail({ to: memberEmail, ...mail });
}
