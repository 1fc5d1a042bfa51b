import { getMemberName } from '../../../data/members/memberQueries.js';

// Each function returns the ConfirmDialog options for a change, and the toast that follows it.

function describeDeactivation(user, isSelf) {
  if (isSelf) return 'You’re signed out everywhere, and only another admin can let you back in.';
  if (user.isGuest) {
    return 'They lose access to your organization’s workspaces at once. Their other workspaces aren’t affected.';
  }
  return 'They’re signed out at once, and their devices erase your organization’s data the next time they connect. Their rows and messages stay.';
}

export function getActivationTexts(user, { isActive, isSelf }) {
  const name = getMemberName(user);
  if (isActive) {
    return {
      question: {
        title: `Activate ${name}?`,
        message: 'They get their workspaces back, with the roles that they had.',
        confirmLabel: 'Activate',
      },
      successMessage: `${name} activated`,
    };
  }
  return {
    question: {
      title: isSelf ? 'Deactivate your own account?' : `Deactivate ${name}?`,
      message: describeDeactivation(user, isSelf),
      confirmLabel: 'Deactivate',
      isDestructive: true,
    },
    successMessage: `${name} deactivated`,
  };
}

export function getAdminRoleTexts(user, { isAdmin, isSelf }) {
  const name = getMemberName(user);
  if (isAdmin) {
    return {
      question: {
        title: `Make ${name} an admin?`,
        message:
          'Admins can deactivate anyone, create API keys, transfer workspaces and change single sign-on.',
        confirmLabel: 'Make admin',
      },
      successMessage: `${name} is now an admin`,
    };
  }
  return {
    question: {
      title: isSelf ? 'Give up your admin role?' : `Remove the admin role from ${name}?`,
      message: isSelf
        ? 'You lose the admin console at once. Only another admin can undo this.'
        : 'They lose the admin console and keep their workspaces.',
      confirmLabel: 'Remove admin role',
      isDestructive: true,
    },
    successMessage: isSelf ? 'You’re no longer an admin' : `${name} is no longer an admin`,
  };
}
