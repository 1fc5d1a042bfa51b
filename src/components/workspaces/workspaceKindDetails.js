export const workspaceKindDetails = {
  project: { label: 'Project', icon: 'clipboard-check-outline' },
  client: { label: 'Client', icon: 'handshake-outline' },
  activity: { label: 'Activity', icon: 'hard-hat' },
  other: { label: 'Other', icon: 'shape-outline' },
};
