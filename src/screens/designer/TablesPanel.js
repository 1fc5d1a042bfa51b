import { useState } from 'react';

import { formatCount } from '../../components/format/formatCount.js';
import {
  Button,
  Card,
  Icon,
  IconButton,
  IconTile,
  ListRow,
  Sheet,
} from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { PanelHeader } from './PanelHeader.js';
import { TableList } from './TableList.js';

// Above the fields, the list takes at most this many rows. The half row shows that it scrolls.
const stackedRowCount = 3.5;

/** The tablet's list of tables. */
export function TablesPanel({ onNew, ...listProps }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <Card padding="none" style={isWide && styles.column}>
      <PanelHeader title="Tables" subtitle={listProps.workspace.name}>
        <IconButton icon="plus" variant="round" accessibilityLabel="New table" onPress={onNew} />
      </PanelHeader>
      <TableList
        {...listProps}
        maximumRowCount={isWide ? undefined : stackedRowCount}
        style={styles.list}
      />
    </Card>
  );
}

/** The phone's counterpart: the open table's name, which opens the list in a sheet. */
export function TableSwitcher({ table, onNew, onOpen, ...listProps }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { workspace, tables } = listProps;

  function openTable(tableId) {
    setIsOpen(false);
    onOpen(tableId);
  }

  function addTable() {
    setIsOpen(false);
    onNew();
  }

  return (
    <Card padding="list">
      <ListRow
        accessibilityLabel={`${table.name}, manage tables`}
        leading={<IconTile icon="table" color={workspace.color} size={40} />}
        title={table.name}
        subtitle={`${formatCount(tables.length, 'table')} in ${workspace.name}`}
        trailing={<Icon name="unfold-more-horizontal" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Tables"
        subtitle={workspace.name}
        scroll={false}
        onDismiss={() => setIsOpen(false)}
        contentStyle={styles.sheetContent}
        footer={<Button label="New table" icon="plus" variant="tonal" onPress={addTable} />}
      >
        <TableList {...listProps} onOpen={openTable} />
      </Sheet>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  column: { width: '41%' },
  list: { marginHorizontal: spacing.xs, marginBottom: spacing.xs },
  sheetContent: { paddingLeft: spacing.sm, paddingRight: spacing.sm, paddingBottom: spacing.sm },
}));
