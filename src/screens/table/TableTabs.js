import { View } from 'react-native';

import { IconButton, UnderlineTabs } from '../../components/ui/index.js';
import { useTableRowCounts } from '../../data/rows/rowQueryHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';

/** The tablet's row of tables. `actions` are `{ label, icon, onPress }` for the open table. */
export function TableTabs({ workspaceId, tables, tableId, actions = [], onOpenTable, onNewTable }) {
  const styles = useStyles();
  const { isShort } = useLayout();
  const { data: rowCounts } = useTableRowCounts(workspaceId);
  const tabs = tables.map(({ id, name }) => ({
    value: id,
    label: name,
    detail: rowCounts && (rowCounts[id] ?? 0).toLocaleString(),
  }));

  return (
    <View style={styles.bar}>
      <UnderlineTabs
        accessibilityLabel="Tables"
        tabs={tabs}
        value={tableId}
        onChange={(id) => id !== tableId && onOpenTable(id)}
        style={styles.tabs}
      />
      {onNewTable && <IconButton icon="plus" accessibilityLabel="New table" onPress={onNewTable} />}
      <View style={styles.actions}>
        {!isShort &&
          actions.map(({ label, ...action }) => (
            <IconButton key={action.icon} accessibilityLabel={label} {...action} />
          ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
  tabs: { flexShrink: 1, marginRight: -spacing.sm },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
}));
