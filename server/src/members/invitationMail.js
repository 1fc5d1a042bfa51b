import { renderMail } from '../mail/renderMail.js';
import { findInvitationDetails } from './queries.js';

const roleDescriptions = {
  owner: 'As an owner you can edit everything and manage members.',
  editor: 'As an editor you can add and edit rows.',
  viewer: 'As a viewer you can read everything in it.',
};

/** Job: a rejection makes the queue retry, so an SMTP outage only delays the mail. */
export async function sendInvitationMail({ database, mailer, config }, { membershipId }) {
  const invitation = await findInvitationDetails(database, membershipId);
  if (!invitation) return;
  const { email, role, workspaceName, inviterName, inviterEmail } = invitation;
  const inviter = inviterName ? `${inviterName} (${inviterEmail})` : inviterEmail;

  const mail = renderMail({
    subject: `${inviterName ?? inviterEmail} invited you to ${workspaceName}`,
    heading: `Join ${workspaceName}`,
    paragraphs: [`${inviter} invited you to this workspace on Fieldstone.`, roleDescriptions[role]],
    link: {
      label: 'Open the workspace',
      url: `${config.publicUrl}/join?email=${encodeURIComponent(email)}`,
    },
    footer: `Open this e-mail on your phone or tablet, and sign in as ${email}.`,
  });
  await mailer.sendMail({ to: email, ...mail });
}
