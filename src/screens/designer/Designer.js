import { failures, limits } from '@fieldstone/domain';
import { useState } from 'react';

import { TableNameSheet } from '../../components/tables/TableNameSheet.js';
import { useToast } from '../../components/ui/index.js';
import { useTables } from '../../data/tables/tableHooks.js';
import { useLayout } from '../../theme/index.js';
import { DesignerFrame } from './DesignerFrame.js';
import { DesignerPanes } from './DesignerPanes.js';
import { DeletedTableState, NoFieldState, NoTableState } from './DesignerStates.js';
import { FieldEditor } from './editor/FieldEditor.js';
import { FieldsPanel } from './FieldsPanel.js';
import { TablesPanel, TableSwitcher } from './TablesPanel.js';
import { newFieldId, useSelection } from './useSelection.js';
import { useStructureActions } from './useStructureActions.js';
import { useTableNaming } from './useTableNaming.js';

/** Tables, their fields and the field editor: side by side, as far as the window allows. */
export function Designer({ workspace, initialSelection }) {
  const showToast = useToast();
  const { isCompact } = useLayout();
  const workspaceId = workspace.id;
  const tablesQuery = useTables(workspaceId);
  const tables = tablesQuery.data;
  const selection = useSelection({ workspaceId, tables, initialSelection });
  const actions = useStructureActions({ workspaceId, tablesQuery, selection });
  const naming = useTableNaming({ workspaceId, tablesQuery, selection });
  const [savedFieldId, setSavedFieldId] = useState();
  const { table, field, fieldsQuery, isNewField, isTableDeleted, editorRef } = selection;
  const tableId = table?.id;
  const fields = fieldsQuery.data;
  const editorFieldId = isNewField ? newFieldId : field?.id;
  const isEditorOpen = Boolean(fields && editorFieldId);
  const closeEditor = () => selection.open({ tableId });

  function openField(fieldId) {
    if (fieldId !== editorFieldId) selection.open({ tableId, fieldId });
  }

  function openNewField() {
    if (fields?.length >= limits.fieldsPerTable) {
      showToast(failures.tooManyFields.reason, { tone: 'error' });
    } else {
      openField(newFieldId);
    }
  }

  async function showSavedField(fieldId) {
    await fieldsQuery.refetch();
    setSavedFieldId(fieldId);
    selection.select({ tableId, fieldId: isCompact ? undefined : fieldId });
  }

  function getDeletion() {
    if (isTableDeleted) {
      return { title: 'This table was deleted', onRestore: () => actions.restoreTable(table) };
    }
    if (!selection.isFieldDeleted) return undefined;
    return { title: 'This field was deleted', onRestore: () => actions.restoreField(field) };
  }

  function renderTables() {
    const tableProps = {
      ...{ workspace, tables, tableId, actions },
      onOpen: (id) => id !== tableId && selection.open({ tableId: id }),
      onNew: naming.startNewTable,
      onRename: naming.startRename,
    };
    return isCompact ? (
      <TableSwitcher {...tableProps} table={table} />
    ) : (
      <TablesPanel {...tableProps} />
    );
  }

  function renderFields() {
    if (isTableDeleted) {
      return <DeletedTableState table={table} onRestore={() => actions.restoreTable(table)} />;
    }
    return (
      <FieldsPanel
        key={tableId}
        {...{ table, fieldsQuery, actions }}
        fieldId={field?.id}
        revealedId={field?.id ?? savedFieldId}
        onOpen={openField}
        onNew={openNewField}
      />
    );
  }

  function renderEditor() {
    if (isEditorOpen) {
      return (
        <FieldEditor
          key={`${tableId}/${editorFieldId}`}
          ref={editorRef}
          {...{ workspace, table, fields, field }}
          deletion={getDeletion()}
          onEdit={selection.pin}
          onSaved={showSavedField}
          onDelete={() => actions.deleteField(field)}
          onClose={closeEditor}
        />
      );
    }
    return isCompact ? null : <NoFieldState isLoading={fieldsQuery.isPending} />;
  }

  return (
    <DesignerFrame
      workspace={workspace}
      onBack={isCompact && isEditorOpen ? closeEditor : undefined}
    >
      {table ? (
        <DesignerPanes
          tables={renderTables()}
          fields={renderFields()}
          editor={renderEditor()}
          onCloseEditor={closeEditor}
        />
      ) : (
        <NoTableState
          tablesQuery={tablesQuery}
          isDownloading={workspace.isDownloading}
          onNewTable={naming.startNewTable}
        />
      )}
      <TableNameSheet {...naming.sheetProps} />
    </DesignerFrame>
  );
}
