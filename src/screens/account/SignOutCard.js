import { router } from 'expo-router';
import { formatCount } from '../../components/format/formatCount.js';
import { AppText, Banner, Button, Card, useConfirm, useToast } from '../../components/ui/index.js';
import { useSignOut } from '../../data/account/accountHooks.js';
import { useSyncStatus } from '../../data/sync/syncHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { describeUnsentWork } from './describeUnsentWork.js';

/** Resolves to the options of `signOut`, or to null when the user stays signed in. */
async function confirmSignOut(confirm, { totalCount, email }) {
  if (totalCount === 0) {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'Your workspaces are erased from this device. They download again when you sign in.',
      confirmLabel: 'Sign out',
    });
    return isConfirmed ? { discardUnsent: false } : null;
  }

  const changeCount = formatCount(totalCount, 'unsent change');
  const pronoun = totalCount === 1 ? 'it' : 'them';
  const answer = await confirm({
    icon: 'cloud-upload-outline',
    title: `You have ${changeCount}`,
    message: `Fieldstone can keep ${pronoun} on this device until ${email} signs in here again. Nobody else who signs in sees or sends ${pronoun}.`,
    confirmLabel: 'Keep and sign out',
    alternative: { label: 'Discard and sign out', isDestructive: true },
  });
  if (answer !== 'alternative') return answer ? { discardUnsent: false } : null;

  const isConfirmed = await confirm({
    title: `Discard ${changeCount}?`,
    message: `This device has the only copy, so you can’t get ${pronoun} back.`,
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  return isConfirmed ? { discardUnsent: true } : null;
}

export function SignOutCard({ email }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const confirm = useConfirm();
  const showToast = useToast();
  const status = useSyncStatus();
  const { run, isRunning } = useSignOut();
  const { totalCount, draftCount } = status;

  async function signOut() {
    const options = await confirmSignOut(confirm, { totalCount, email });
    if (!options) return;
    const { isOk, errorMessage } = await run(options);
    if (!isOk) showToast(errorMessage, { tone: 'error' });
  }

  const reviewAction = { label: 'Review', onPress: () => router.replace('/sync') };
  return (
    <Card style={styles.card}>
      <AppText variant="itemTitle" role="heading">
        This device
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        Signing out erases your workspaces from this device, so someone else can use it. It works
        offline too.
      </AppText>
      {totalCount > 0 && (
        <Banner
          tone="warning"
          icon="clock-outline"
          title={formatCount(totalCount, 'unsent change')}
          message={describeUnsentWork(status)}
          actions={totalCount > draftCount ? [reviewAction] : []}
        />
      )}
      <Button
        label="Sign out"
        icon="logout"
        variant="dangerOutline"
        loading={isRunning}
        disabled={status.isCounting}
        onPress={signOut}
        style={[styles.button, !isCompact && styles.narrowButton]}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexGrow: 1, gap: spacing.sm },
  button: { marginTop: spacing.xs },
  narrowButton: { alignSelf: 'flex-start' },
}));
