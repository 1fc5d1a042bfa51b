const quote = (name) => `“${name}”`;
const describeRole = (role) => (role === 'viewer' ? 'a viewer' : `an ${role}`);
const describeField = ({ target, table, workspace }) =>
  `the field ${quote(target)} of ${quote(table)} in ${quote(workspace)}`;
const describeTable = ({ target, workspace }) =>
  `the table ${quote(target)} in ${quote(workspace)}`;

/**
 * category → action → function that completes the sentence after the actor's name. It receives the
 * entry's `details`, with the names of its `target` and `workspace`.
 */
const actionsByCategory = {
  signIn: {
    'session.create': ({ target, method }) => `signed in on ${target} with ${method}`,
    'session.end': ({ target }) => `signed out on ${target}`,
  },
  membership: {
    'member.invite': ({ target, workspace, role, isGuest }) =>
      `invited ${isGuest ? 'the guest ' : ''}${target} to ${quote(workspace)} as ${describeRole(role)}`,
    'member.join': ({ workspace }) => `joined ${quote(workspace)}`,
    'member.changeRole': ({ target, workspace, role }) =>
      `made ${target} ${describeRole(role)} of ${quote(workspace)}`,
    'member.remove': ({ target, workspace }) => `removed ${target} from ${quote(workspace)}`,
    'member.leave': ({ workspace }) => `left ${quote(workspace)}`,
  },
  structure: {
    'workspace.create': ({ target }) => `created the workspace ${quote(target)}`,
    'workspace.rename': ({ target, previousName }) =>
      `renamed the workspace ${quote(previousName)} to ${quote(target)}`,
    'workspace.delete': ({ target }) => `deleted the workspace ${quote(target)}`,
    'workspace.restore': ({ target }) => `restored the workspace ${quote(target)}`,
    'table.create': (details) => `created ${describeTable(details)}`,
    'table.rename': ({ target, previousName, workspace }) =>
      `renamed the table ${quote(previousName)} to ${quote(target)} in ${quote(workspace)}`,
    'table.delete': (details) => `deleted ${describeTable(details)}`,
    'table.restore': (details) => `restored ${describeTable(details)}`,
    'field.create': ({ target, table, workspace }) =>
      `added the field ${quote(target)} to ${quote(table)} in ${quote(workspace)}`,
    'field.update': (details) => `changed ${describeField(details)}: ${details.changes.join(', ')}`,
    'field.delete': (details) => `deleted ${describeField(details)}`,
    'field.restore': (details) => `restored ${describeField(details)}`,
  },
  apiKeys: {
    'key.create': ({ target, isReadOnly, workspaces }) => {
      const access = isReadOnly ? 'read-only' : 'read and write';
      const scope = workspaces?.map(({ name }) => quote(name)).join(', ') ?? 'all workspaces';
      return `created the API key ${quote(target)} with ${access} access to ${scope}`;
    },
    'key.revoke': ({ target }) => `revoked the API key ${quote(target)}`,
    'key.useRevoked': ({ ipAddress }) =>
      `was used${ipAddress ? ` from ${ipAddress}` : ''} after it was revoked, and was refused`,
  },
  singleSignOn: {
    'sso.update': ({ target, issuer, clientId }) =>
      `set single sign-on for ${target} to ${issuer}, with the client ${quote(clientId)} and a new secret`,
    'sso.remove': ({ target }) => `turned off single sign-on for ${target}`,
    'sso.require': ({ target, isRequired }) =>
      `made single sign-on ${isRequired ? 'required' : 'optional'} for ${target}`,
    'sso.test': ({ target, isOk }) =>
      `tested the connection to ${target}, which ${isOk ? 'worked' : 'failed'}`,
    'domain.claim': ({ domain }) => `started to verify the domain ${domain}`,
    'domain.cancel': ({ domain }) => `stopped verifying the domain ${domain}`,
    'domain.verify': ({ target, domain }) =>
      `verified the domain ${domain}, which replaces ${target}`,
  },
  administration: {
    'organization.create': ({ target, domain, adminEmail }) =>
      `created the organization ${quote(target)} for ${domain}, with ${adminEmail} as admin`,
    'user.deactivate': ({ target, isGuest }) =>
      `deactivated ${isGuest ? 'the guest ' : ''}${target}`,
    'user.activate': ({ target, isGuest }) => `activated ${isGuest ? 'the guest ' : ''}${target}`,
    'user.grantAdmin': ({ target }) => `made ${target} an admin`,
    'user.revokeAdmin': ({ target }) => `removed the admin role from ${target}`,
    'device.erase': ({ target, device }) => `signed out and erased ${device} of ${target}`,
    'workspace.transfer': ({ target, owner, previousOwners }) =>
      `transferred the workspace ${quote(target)} from ${previousOwners} to ${owner}`,
    'policy.update': ({ allowsGuestInvitations }) =>
      allowsGuestInvitations
        ? 'allowed members to invite guests'
        : 'stopped members from inviting guests',
    'audit.export': () => 'exported the audit log',
  },
};

/** action → `{category, describe}` */
export const auditActions = Object.fromEntries(
  Object.entries(actionsByCategory).flatMap(([category, actions]) =>
    Object.entries(actions).map(([action, describe]) => [action, { category, describe }]),
  ),
);
