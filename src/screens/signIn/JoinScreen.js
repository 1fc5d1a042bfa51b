import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { formatServerUrl } from '../../components/format/formatServerUrl.js';
import { formatCount } from '../../components/format/formatCount.js';
import { useHomePath } from '../../components/shell/useHomePath.js';
import { AppText, Banner, Button, Card, FormField } from '../../components/ui/index.js';
import { useAccount, useChangeServer, useSignOut } from '../../data/account/accountHooks.js';
import { useSyncNow, useSyncStatus } from '../../data/sync/syncHooks.js';
import { createStyles } from '../../theme/index.js';
import { getInvitationStep, parseInvitation } from './invitation.js';
import { RetryBanner } from './RetryBanner.js';
import { SignInLayout } from './SignInLayout.js';

function InvitationCard({ invitation }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <FormField label="Server" icon="server-outline">
        <AppText variant="bodyStrong">{formatServerUrl(invitation.serverUrl)}</AppText>
      </FormField>
      {invitation.email && (
        <FormField label="Invited address" icon="email-outline">
          <AppText variant="bodyStrong">{invitation.email}</AppText>
        </FormField>
      )}
    </Card>
  );
}

function ChangeServerStep({ invitation, onCancel }) {
  const changeServer = useChangeServer();
  const acceptServer = () => changeServer.run(invitation.serverUrl);
  return (
    <SignInLayout
      title="You’re invited"
      message="Continue only if you know this server. It will receive your e-mail address and your work."
    >
      <InvitationCard invitation={invitation} />
      <RetryBanner message={changeServer.errorMessage} onRetry={acceptServer} />
      <Button label="Continue" isLarge loading={changeServer.isRunning} onPress={acceptServer} />
      <Button label="Not now" variant="secondary" isLarge onPress={onCancel} />
    </SignInLayout>
  );
}

function SignOutStep({ invitation, onCancel }) {
  const { user, serverUrl } = useAccount();
  const { totalCount } = useSyncStatus();
  const signOut = useSignOut();
  const endSession = () => signOut.run();
  return (
    <SignInLayout
      title="Switch account?"
      message={`You’re signed in as ${user.email} on ${formatServerUrl(serverUrl)}. This invitation is for another account.`}
    >
      <InvitationCard invitation={invitation} />
      {totalCount > 0 && (
        <Banner
          tone="warning"
          message={`You have ${formatCount(totalCount, 'unsent change')}. Unsent changes stay on this device until you sign in as ${user.email} again.`}
        />
      )}
      <RetryBanner message={signOut.errorMessage} onRetry={endSession} />
      <Button label="Stay signed in" isLarge onPress={onCancel} />
      <Button
        label="Sign out and continue"
        variant="secondary"
        isLarge
        loading={signOut.isRunning}
        onPress={endSession}
      />
    </SignInLayout>
  );
}

/** The target of an invitation link: `fieldstone://join?server=…&email=…`. */
export function JoinScreen() {
  const account = useAccount();
  const homePath = useHomePath();
  const syncNow = useSyncNow();
  const invitation = parseInvitation(useLocalSearchParams());
  const step = getInvitationStep(invitation, account);
  const openHome = () => router.dismissTo(homePath);

  const openInvitation = useEffectEvent(() => {
    if (account.isSignedIn) {
      syncNow();
      openHome();
    } else {
      router.dismissTo({ pathname: '/sign-in', params: { email: invitation.email ?? '' } });
    }
  });

  useEffect(() => {
    if (step === 'open') openInvitation();
  }, [step]);

  if (step === 'open') return null;
  if (step === 'signOut') return <SignOutStep invitation={invitation} onCancel={openHome} />;
  if (step === 'changeServer') {
    return <ChangeServerStep invitation={invitation} onCancel={openHome} />;
  }
  return (
    <SignInLayout
      title="This link is incomplete"
      message="Open it again from your invitation e-mail, or ask for a new invitation."
    >
      <Button label="Open Fieldstone" isLarge onPress={openHome} />
    </SignInLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
}));
