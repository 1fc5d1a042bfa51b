import { canChangeStructure, canWriteRows } from '@fieldstone/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { SplitPane } from '../../components/shell/SplitPane.js';
import { WorkspaceScaffold } from '../../components/shell/WorkspaceScaffold.js';
import { TableNameSheet } from '../../components/tables/TableNameSheet.js';
import { ErrorState, IconButton } from '../../components/ui/index.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { createTable } from '../../data/tables/tableCommands.js';
import { useFields, useTables } from '../../data/tables/tableHooks.js';
import { useWorkspace } from '../../data/workspaces/workspaceHooks.js';
import { RowDetail } from '../row/RowDetail.js';
import { CellEditor } from './editing/CellEditor.js';
import { useCellEditing } from './editing/useCellEditing.js';
import { TableFrame } from './TableFrame.js';
import { TablePanel } from './TablePanel.js';
import { TablePicker } from './TablePicker.js';
import { openDesigner } from './tableRoutes.js';
import {
  DeletedTableState,
  DownloadingState,
  GridSkeleton,
  NoFieldsState,
  NoTablesState,
} from './TableStates.js';
import { TableTabs } from './TableTabs.js';
import { useOpenTable } from './useOpenTable.js';
import { useRowDetail } from './useRowDetail.js';
import { ViewOnlyPill } from './ViewOnlyPill.js';

/** A workspace's Tables tab. The route's `tableId` and `rowId` are optional. */
export function TablesScreen() {
  const { workspaceId, tableId: requestedTableId, rowId, commentId } = useLocalSearchParams();
  const { data: workspace } = useWorkspace(workspaceId);
  const tablesQuery = useTables(workspaceId);
  const { data: tables } = tablesQuery;
  const { table, isDeleted, closeDeletedTable } = useOpenTable({
    workspaceId,
    tables,
    requestedTableId,
  });
  const tableId = table?.id;
  const fieldsQuery = useFields(workspaceId, tableId);
  const { data: fields } = fieldsQuery;
  const rowDetail = useRowDetail({ workspaceId, tableId, rowId });
  const cellEditing = useCellEditing(workspaceId);
  const createTableCommand = useCommand(createTable);
  const [isNamingTable, setIsNamingTable] = useState(false);

  const isOwner = canChangeStructure(workspace?.role);
  const isTableUsable = Boolean(workspace && table) && !isDeleted && fields?.length > 0;
  const onNewTable = isOwner ? () => setIsNamingTable(true) : undefined;
  const onOpenTable = rowDetail.openTable;
  const tabsProps = { workspaceId, tables, tableId, onOpenTable, onNewTable };

  async function submitTableName(name) {
    const outcome = await createTableCommand.run({ workspaceId, name });
    if (outcome.isOk) {
      setIsNamingTable(false);
      onOpenTable(outcome.result.tableId);
    }
    return outcome;
  }

  async function leaveDeletedTable() {
    if (await onOpenTable(undefined)) closeDeletedTable();
  }

  function renderUnusableState() {
    const failedQuery = [tablesQuery, fieldsQuery].find((query) => query.error);
    if (failedQuery) {
      const message = getErrorMessage(failedQuery.error);
      return (
        <ErrorState
          title="Couldn’t load the table"
          message={message}
          onRetry={failedQuery.refetch}
        />
      );
    }
    if (isDeleted) return <DeletedTableState table={table} onClose={leaveDeletedTable} />;
    if (!workspace || !tables || (table && !fields)) return <GridSkeleton />;
    if (workspace.isDownloading) return <DownloadingState />;
    if (!table) return <NoTablesState onNewTable={onNewTable} />;
    const editTable = () => openDesigner({ workspaceId, tableId });
    return <NoFieldsState onOpenDesigner={isOwner ? editTable : undefined} />;
  }

  const panel = isTableUsable ? (
    <TablePanel
      key={tableId}
      {...{ workspace, table, fields, tabsProps, rowDetail }}
      onEditCell={cellEditing.editCell}
    />
  ) : (
    <TableFrame tabs={tables?.length > 0 && <TableTabs {...tabsProps} />}>
      {renderUnusableState()}
    </TableFrame>
  );

  const detail = table && rowId && (
    <RowDetail
      ref={rowDetail.ref}
      presentation="pane"
      {...{ workspaceId, tableId, rowId, commentId }}
      initialValues={rowDetail.initialValues}
      onClose={rowDetail.onClose}
      onCreated={rowDetail.onCreated}
    />
  );

  const tablePicker = workspace && table && (
    <TablePicker {...{ workspace, tables, table, onOpenTable, onNewTable }} />
  );
  const newRowAction = canWriteRows(workspace?.role) ? (
    <IconButton
      icon="plus"
      variant="round"
      accessibilityLabel="New row"
      onPress={() => rowDetail.openNewRow()}
    />
  ) : (
    <ViewOnlyPill />
  );

  return (
    <WorkspaceScaffold
      workspaceId={workspaceId}
      activeTab="tables"
      compactTitle={tablePicker || undefined}
      compactActions={isTableUsable && !detail && newRowAction}
    >
      <SplitPane list={panel} detail={detail || null} onCloseDetail={rowDetail.requestClose} />
      {cellEditing.cell && (
        <CellEditor
          cell={cellEditing.cell}
          onInput={cellEditing.storeInput}
          onSave={cellEditing.saveCell}
          onClose={cellEditing.closeCell}
        />
      )}
      <TableNameSheet
        visible={isNamingTable}
        title="New table"
        submitLabel="Create table"
        onSubmit={submitTableName}
        onDismiss={() => setIsNamingTable(false)}
      />
    </WorkspaceScaffold>
  );
}
