import { View } from 'react-native';
import { useAdapters } from '../../adapters/AdapterContext.js';
import { AttachmentTiles } from '../../components/attachments/AttachmentTiles.js';
import { AppText, Banner, useToast } from '../../components/ui/index.js';
import { useValueFormatter } from '../../components/values/formatValue.js';
import { createStyles } from '../../theme/index.js';

/** Keeps input that cannot be saved readable, until the user discards it. */
export function OrphanedEdits({ title, message, edits, onDiscard }) {
  const styles = useStyles();
  const { clipboard } = useAdapters();
  const showToast = useToast();
  const formatValue = useValueFormatter();
  const entries = edits.map(({ field, data, text }) => ({
    field,
    data,
    text: text ?? formatValue(field, data),
  }));

  async function copyEntries() {
    const lines = entries.map(({ field, text }) =>
      entries.length === 1 ? text : `${field.name}: ${text}`,
    );
    try {
      await clipboard.setText(lines.join('\n'));
      showToast('Copied');
    } catch {
      showToast('Couldn’t copy. Select the text instead.', { tone: 'error' });
    }
  }

  return (
    <Banner
      tone="warning"
      title={title}
      message={message}
      actions={[
        { label: 'Copy', onPress: copyEntries },
        { label: 'Discard', onPress: () => onDiscard() },
      ]}
    >
      <View style={styles.entries}>
        {entries.map(({ field, data, text }) => (
          <View key={field.id}>
            <AppText variant="metadata" color="textSecondary">
              {field.name}
            </AppText>
            {field.type === 'file' ? (
              <AttachmentTiles attachmentIds={data} />
            ) : (
              <AppText variant="secondaryStrong" selectable>
                {text}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </Banner>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  entries: {
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.segment,
    backgroundColor: colors.card,
  },
}));
