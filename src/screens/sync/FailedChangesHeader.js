import { View } from 'react-native';
import { formatCount } from '../../components/format/formatCount.js';
import {
  ActionMenu,
  Button,
  SectionHeader,
  Spinner,
  useConfirm,
  useToast,
} from '../../components/ui/index.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { discardFailedWork, retryFailedWork } from '../../data/sync/failedWorkCommands.js';
import { createStyles, useLayout } from '../../theme/index.js';

function describeRetry({ retriedCount, skippedCount }) {
  const sentences = [
    retriedCount > 0 && `Retrying ${formatCount(retriedCount, 'change')}.`,
    skippedCount > 0 &&
      `${formatCount(skippedCount, 'change needs', 'changes need')} a decision from you.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function BulkActions({ failedCount, selection }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const confirm = useConfirm();
  const showToast = useToast();
  const retryCommand = useCommand(retryFailedWork);
  const discardCommand = useCommand(discardFailedWork);
  const changeCount = formatCount(failedCount, 'change');

  async function retryAll() {
    const isConfirmed = await confirm({
      title: `Retry ${changeCount}?`,
      message: 'Your values will replace the current ones, including other people’s newer edits.',
      confirmLabel: 'Retry all',
    });
    if (!isConfirmed) return;
    const { isOk, result, errorMessage } = await retryCommand.run(selection);
    if (isOk) showToast(describeRetry(result));
    else showToast(errorMessage, { tone: 'error' });
  }

  async function discardAll() {
    const isConfirmed = await confirm({
      title: `Discard ${changeCount}?`,
      message: 'They exist only on this device and can’t be brought back.',
      confirmLabel: 'Discard all',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isOk, errorMessage } = await discardCommand.run(selection);
    if (isOk) showToast(`${changeCount} discarded`);
    else showToast(errorMessage, { tone: 'error' });
  }

  if (retryCommand.isRunning || discardCommand.isRunning) return <Spinner />;
  if (isCompact) {
    return (
      <ActionMenu
        title={`${changeCount} not synced`}
        accessibilityLabel="Retry or discard all"
        actions={[
          { label: 'Retry all', icon: 'refresh', onPress: retryAll },
          {
            label: 'Discard all',
            icon: 'delete-outline',
            isDestructive: true,
            onPress: discardAll,
          },
        ]}
      />
    );
  }
  return (
    <View style={styles.buttons}>
      <Button label="Retry all" variant="text" onPress={retryAll} />
      <Button label="Discard all" variant="dangerText" onPress={discardAll} />
    </View>
  );
}

/** `selection` is the parameter of the bulk commands, for what is on screen. */
export function FailedChangesHeader({ failedCount, selection }) {
  const styles = useStyles();
  return (
    <SectionHeader
      title={`Needs attention · ${failedCount.toLocaleString()}`}
      action={failedCount > 1 && <BulkActions failedCount={failedCount} selection={selection} />}
      style={styles.header}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  header: { minHeight: sizes.touchTarget, paddingTop: 0 },
  buttons: { flexDirection: 'row' },
}));
