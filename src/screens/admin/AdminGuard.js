import { router } from 'expo-router';
import { useState } from 'react';
import { MainScaffold } from '../../components/shell/MainScaffold.js';
import { openWorkspaceList } from '../../components/shell/navigation.js';
import { EmptyState } from '../../components/ui/index.js';
import { useAccount } from '../../data/account/accountHooks.js';

const expiredSessionState = {
  icon: 'lock-clock',
  tone: 'warning',
  title: 'Your session has ended',
  message: 'Sign in again to use the admin console.',
  action: { label: 'Sign in', onPress: () => router.push('/sign-in') },
};

function getNonAdminState(wasAdmin) {
  return {
    icon: 'shield-lock-outline',
    title: wasAdmin ? 'You’re no longer an admin' : 'This console is for admins',
    message: 'Ask one of your organization’s admins if you need to use it.',
    action: { label: 'Go to workspaces', onPress: openWorkspaceList },
  };
}

/** Renders `children` for a signed-in admin. Unmounting them drops the admin data from memory. */
export function AdminGuard({ children }) {
  const { user, isSessionExpired } = useAccount();
  const [wasAdmin] = useState(user?.isAdmin);
  // Signing out clears the user one render before the navigator leaves this screen.
  if (!user) return null;
  if (user.isAdmin && !isSessionExpired) return children;
  return (
    <MainScaffold title="Admin console">
      <EmptyState {...(user.isAdmin ? expiredSessionState : getNonAdminState(wasAdmin))} />
    </MainScaffold>
  );
}
