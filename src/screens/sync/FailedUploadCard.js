import { memo } from 'react';
import { View } from 'react-native';
import { AttachmentThumbnail } from '../../components/attachments/AttachmentThumbnail.js';
import { AppText, Button, Card, useConfirm, useToast } from '../../components/ui/index.js';
import { discardUpload, retryUpload } from '../../data/attachments/attachmentCommands.js';
import { formatFileSize } from '../../data/attachments/formatFileSize.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { useWorkspace } from '../../data/workspaces/workspaceHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { FailureReason } from './FailureReason.js';

const thumbnailSize = 56;

/** `upload` is an `AttachmentView` in the `failed` state. */
export const FailedUploadCard = memo(function FailedUploadCard({ upload }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const confirm = useConfirm();
  const showToast = useToast();
  const retryCommand = useCommand(retryUpload);
  const discardCommand = useCommand(discardUpload);
  const { id: attachmentId, name, bytes, workspaceId, failureReason } = upload;
  const { data: workspace } = useWorkspace(workspaceId);
  const buttonStyle = isCompact ? styles.fill : styles.button;

  async function runCommand(command) {
    const { isOk, errorMessage } = await command.run({ attachmentId });
    if (!isOk) showToast(errorMessage, { tone: 'error' });
  }

  async function discard() {
    const isConfirmed = await confirm({
      title: `Discard “${name}”?`,
      message: 'It was never uploaded, so everyone will see it as no longer available.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await runCommand(discardCommand);
  }

  return (
    <Card role="group" accessibilityLabel={name} style={styles.card}>
      <View style={styles.header}>
        <AttachmentThumbnail attachmentId={attachmentId} size={thumbnailSize} />
        <View style={styles.fill}>
          <AppText variant="itemTitle" numberOfLines={2} ellipsizeMode="middle">
            {name}
          </AppText>
          <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
            {[workspace?.name, formatFileSize(bytes)].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      <FailureReason reason={failureReason} />
      <View style={styles.buttons}>
        <Button label="Retry" onPress={() => runCommand(retryCommand)} style={buttonStyle} />
        <Button label="Discard" variant="secondary" onPress={discard} style={buttonStyle} />
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { minWidth: sizes.touchTarget * 3 },
}));
