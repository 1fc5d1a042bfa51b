import { View } from 'react-native';

import { ActionMenu, AppText, Touchable } from '../../components/ui/index.js';
import { SyncMark, syncStateLabels } from '../../components/values/SyncMark.js';
import { createStyles } from '../../theme/index.js';

export const structureRowHeight = 58;

/** A table or a field in a ReorderableList. `noun` says which. */
export function StructureRow({ record, noun, subtitle, leading, isSelected, actions, onPress }) {
  const styles = useStyles();
  const labelParts = [record.name, subtitle, record.isPending && syncStateLabels.pending];
  return (
    <>
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        aria-selected={isSelected || undefined}
        onPress={onPress}
        style={styles.content}
      >
        {leading}
        <View style={styles.text}>
          <AppText variant="itemTitle" numberOfLines={1}>
            {record.name}
          </AppText>
          <AppText variant="metadata" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
        <SyncMark state={record.isPending ? 'pending' : null} />
      </Touchable>
      <ActionMenu
        title={record.name}
        accessibilityLabel={`Actions for ${noun} ${record.name}`}
        actions={actions}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
}));
