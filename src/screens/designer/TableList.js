import { formatCount } from '../../components/format/formatCount.js';
import { ReorderableList } from '../../components/reorder/ReorderableList.js';
import { useTableRowCounts } from '../../data/rows/rowQueryHooks.js';
import { StructureRow, structureRowHeight } from './StructureRow.js';

export function TableList({ workspace, tables, tableId, actions, onOpen, onRename, ...listProps }) {
  const { data: rowCounts } = useTableRowCounts(workspace.id);

  function renderTable(table, moveActions) {
    const rowCount = rowCounts && (rowCounts[table.id] ?? 0);
    return (
      <StructureRow
        record={table}
        noun="table"
        subtitle={rowCounts ? formatCount(rowCount, 'row') : ' '}
        isSelected={table.id === tableId}
        onPress={() => onOpen(table.id)}
        actions={[
          { label: 'Rename table', icon: 'pencil-outline', onPress: () => onRename(table) },
          ...moveActions,
          {
            label: 'Delete table',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => actions.deleteTable(table, rowCount),
          },
        ]}
      />
    );
  }

  return (
    <ReorderableList
      accessibilityLabel="Tables"
      items={tables}
      selectedId={tableId}
      rowHeight={structureRowHeight}
      renderItem={renderTable}
      onReorder={actions.reorderTables}
      {...listProps}
    />
  );
}
