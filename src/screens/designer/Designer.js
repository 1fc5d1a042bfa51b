import { limits } from '@fieldstone/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { SplitPane } from '../../components/shell/SplitPane.js';
import { TableNameSheet } from '../../components/tables/TableNameSheet.js';
import { Card, useToast } from '../../components/ui/index.js';
import { useTables } from '../../data/tables/tableHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { DesignerFrame } from './DesignerFrame.js';
import { DeletedTableState, NoFieldState, NoTableState } from './DesignerStates.js';
import { FieldEditor } from './editor/FieldEditor.js';
import { FieldsPanel } from './FieldsPanel.js';
import { TablesPanel, TableSwitcher } from './TablesPanel.js';
import { newFieldId, useSelection } from './useSelection.js';
import { useStructureActions } from './useStructureActions.js';
import { useTableNaming } from './useTableNaming.js';

const tablesWidth = 244;
const wideListsWidth = 596;

/** Tables, their fields and the field editor: side by side, as far as the window allows. */
export function Designer({ workspace, initialSelection }) {
  const styles = useStyles();
  const showToast = useToast();
  const { isCompact, isWide, gap, fontScale } = useLayout();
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
      showToast(`A table can have at most ${limits.fieldsPerTable} fields`, { tone: 'error' });
    } else {
      openField(newFieldId);
    }
  }

  async function showSavedField(fieldId) {
    await fieldsQuery.refetch();
    setSavedFieldId(fieldId);
    selection.select({ tableId, fieldId: isWide ? fieldId : undefined });
  }

  function getDeletion() {
    if (isTableDeleted) {
      return { title: 'This table was deleted', onRestore: () => actions.restoreTable(table) };
    }
    if (!selection.isFieldDeleted) return undefined;
    return { title: 'This field was deleted', onRestore: () => actions.restoreField(field) };
  }

  function renderLists() {
    const tableProps = {
      ...{ workspace, tables, tableId, actions },
      onOpen: (id) => id !== tableId && selection.open({ tableId: id }),
      onNew: naming.startNewTable,
      onRename: naming.startRename,
    };
    return (
      <View style={[styles.lists, !isCompact && styles.columns, { gap }]}>
        {isCompact ? (
          <TableSwitcher {...tableProps} table={table} />
        ) : (
          <TablesPanel {...tableProps} style={{ width: tablesWidth * fontScale }} />
        )}
        {isTableDeleted ? (
          <DeletedTableState table={table} onRestore={() => actions.restoreTable(table)} />
        ) : (
          <FieldsPanel
            key={tableId}
            {...{ table, fieldsQuery, actions }}
            fieldId={field?.id}
            revealedId={field?.id ?? savedFieldId}
            onOpen={openField}
            onNew={openNewField}
          />
        )}
      </View>
    );
  }

  function renderDetail() {
    if (isEditorOpen) {
      return (
        <FieldEditor
          key={`${tableId}/${editorFieldId}`}
          ref={editorRef}
          {...{ workspace, table, fields, field }}
          deletion={getDeletion()}
          // An edited field stays open even if it stops being the default, as after a rotation.
          onEdit={() => selection.select({ tableId, fieldId: editorFieldId })}
          onSaved={showSavedField}
          onDelete={() => actions.deleteField(field)}
          onClose={closeEditor}
        />
      );
    }
    if (!isWide) return null;
    return fields ? <NoFieldState /> : <Card style={styles.lists} />;
  }

  return (
    <DesignerFrame
      workspace={workspace}
      onBack={isCompact && isEditorOpen ? closeEditor : undefined}
    >
      {table ? (
        <SplitPane
          list={renderLists()}
          listWidth={wideListsWidth}
          detail={renderDetail()}
          onCloseDetail={isWide ? undefined : closeEditor}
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

const useStyles = createStyles(() => ({
  lists: { flex: 1 },
  columns: { flexDirection: 'row' },
}));
