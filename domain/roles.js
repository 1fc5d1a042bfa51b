export const roles = Object.freeze(['owner', 'editor', 'viewer']);

export function canWriteRows(role) {
  return role === 'owner' || role === 'editor';
}

export function canChat(role) {
  return roles.includes(role);
}

export function canChangeStructure(role) {
  return role === 'owner';
}

export function canManageMembers(role) {
  return role === 'owner';
}
