import { ApiError } from '../../api/ApiError.js';
import { inviteMembers } from './memberCommands.js';

const emails = ['a@example.com', 'b@example.com', 'c@example.com'];

/** The server refuses the second address with `errorCode`. */
function createSession(errorCode) {
  const inviteMember = jest.fn(async (workspaceId, { email }) => {
    if (email === emails[1]) throw new ApiError({ code: errorCode, message: 'Refused' });
    return { status: 'invited' };
  });
  return { api: { inviteMember }, requestSync: () => {} };
}

async function listStatuses(session) {
  const outcomes = await inviteMembers(session, { workspaceId: 'w', emails, role: 'editor' });
  return outcomes.map(({ status }) => status);
}

test('continues after an address that is already a member', async () => {
  const statuses = await listStatuses(createSession('already_member'));

  expect(statuses).toEqual(['invited', 'existing', 'invited']);
});

test('fails the remaining addresses without a request after a timeout', async () => {
  const session = createSession('timeout');

  expect(await listStatuses(session)).toEqual(['invited', 'failed', 'failed']);
  expect(session.api.inviteMember).toHaveBeenCalledTimes(2);
});
