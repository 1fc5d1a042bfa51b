import { formatCount } from '../../components/format/formatCount.js';
import { ActionMenu, AppText, Icon, Touchable } from '../../components/ui/index.js';
import { useTableRowCounts } from '../../data/rows/rowQueryHooks.js';
import { createStyles, useTheme } from '../../theme/index.js';

/** The phone's screen title: the open table's name, which lists the workspace's tables. */
export function TablePicker({ workspace, tables, table, onOpenTable, onNewTable }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { data: rowCounts } = useTableRowCounts(workspace.id);
  const tableActions = tables.map(({ id, name }) => ({
    label: name,
    description: rowCounts && formatCount(rowCounts[id] ?? 0, 'row'),
    icon: 'table',
    isSelected: id === table.id,
    onPress: () => id !== table.id && onOpenTable(id),
  }));

  return (
    <ActionMenu
      title={workspace.name}
      actions={[
        ...tableActions,
        onNewTable && { label: 'New table', icon: 'plus', onPress: onNewTable },
      ]}
      renderAnchor={(openMenu) => (
        <Touchable
          accessibilityLabel={`${table.name}, choose a table`}
          hitSlop={{ top: spacing.md, right: spacing.md }}
          onPress={openMenu}
          style={styles.title}
        >
          <AppText
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.name}
          >
            {table.name}
          </AppText>
          <Icon name="chevron-down" />
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  title: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
}));
