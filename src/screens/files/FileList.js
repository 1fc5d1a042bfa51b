import { FlashList } from '@shopify/flash-list';

import { useFileActions } from '../../components/attachments/useFileActions.js';
import { WorkspaceFileRow } from '../../components/attachments/WorkspaceFileRow.js';
import { Divider, IconButton } from '../../components/ui/index.js';
import { createStyles } from '../../theme/index.js';

export function FileList({ workspaceId, entries, ...listProps }) {
  const styles = useStyles();
  const { shareFile } = useFileActions();

  const renderShareButton = (attachment) => (
    <IconButton
      icon="share-variant-outline"
      accessibilityLabel={`Share ${attachment.name}`}
      onPress={() => shareFile(attachment)}
    />
  );

  return (
    <FlashList
      {...listProps}
      data={entries}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={Separator}
      renderItem={({ item }) => (
        <WorkspaceFileRow
          workspaceId={workspaceId}
          attachmentId={item.id}
          renderAction={renderShareButton}
          style={styles.row}
        />
      )}
    />
  );
}

function Separator() {
  return <Divider />;
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { minHeight: sizes.touchTarget + spacing.xl, paddingVertical: spacing.sm },
}));
