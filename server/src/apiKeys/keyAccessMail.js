import { describePerson } from '../audit/recordAuditEntry.js';
import { enqueueJob, enqueueJobs } from '../jobs/queries.js';
import { renderMail } from '../mail/renderMail.js';
import { listAccessibleWorkspaces } from '../workspaces/queries.js';
import { listOrganizationWideKeys, listWorkspaceOwners } from './queries.js';

const LISTED_WORKSPACE_COUNT = 20;

function describeKey({ label, isReadOnly, createdBy }) {
  const access = isReadOnly ? 'read' : 'read and change';
  return `The API key “${label}”, created by ${describePerson(createdBy)}, can ${access} the rows and files.`;
}

function listNames(workspaces) {
  const names = workspaces.slice(0, LISTED_WORKSPACE_COUNT).map(({ name }) => name);
  const unlistedCount = workspaces.length - names.length;
  if (unlistedCount > 0) names.push(`${unlistedCount} more`);
  return new Intl.ListFormat('en').format(names);
}

/** Schedules one mail for each owner of a workspace that a new key reaches. */
export async function scheduleNewKeyMail(transaction, { organizationId, workspaceIds, apiKey }) {
  const owners = await listWorkspaceOwners(transaction, { organizationId, workspaceIds });
  const payloads = owners.map((owner) => ({ ...owner, keyDescriptions: [describeKey(apiKey)] }));
  await enqueueJobs(transaction, 'sendKeyAccessMail', payloads);
}

/** Schedules a mail to the creator of a workspace that existing keys reach. */
export async function scheduleNewWorkspaceMail(
  transaction,
  { organizationId, workspaceId, userId },
) {
  const apiKeys = await listOrganizationWideKeys(transaction, organizationId);
  if (apiKeys.length === 0) return;
  await enqueueJob(transaction, 'sendKeyAccessMail', {
    userId,
    workspaceIds: [workspaceId],
    keyDescriptions: apiKeys.map(describeKey),
  });
}

/** Job: tells one owner, about the workspaces that they can still open. */
export async function sendKeyAccessMail({ database, mailer }, payload) {
  const { userId, workspaceIds, keyDescriptions } = payload;
  const workspaces = await listAccessibleWorkspaces(database, { userId, workspaceIds });
  if (workspaces.length === 0) return;

  const [{ name, memberEmail }] = workspaces;
  const scope = workspaces.length === 1 ? name : `${workspaces.length} of your workspaces`;
  const subject = `An integration has access to ${scope}`;
  const mail = renderMail({
    subject,
    heading: subject,
    paragraphs: [
      `An admin gave another system access to ${listNames(workspaces)}.`,
      ...keyDescriptions,
    ],
    footer:
      'Owners are always told when an API key reaches their workspace. An admin can revoke it.',
  });
  await mailer.sendMail({ to: memberEmail, ...mail });
}
