import { canChangeStructure, canWriteRows } from '@fieldstone/domain';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';

import { FilterChips } from '../../components/find/FilterChips.js';
import { Banner, ErrorState } from '../../components/ui/index.js';
import { useRowSummary } from '../../data/rows/rowQueryHooks.js';
import { useAddedRow } from '../../data/rows/useAddedRow.js';
import { useRowWindow } from '../../data/rows/useRowWindow.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useTableView } from '../../data/views/viewHooks.js';
import { useLayout } from '../../theme/index.js';
import { findGroupField } from './cards/boardColumns.js';
import { CardBoard } from './cards/CardBoard.js';
import { NoGroupFieldState } from './cards/NoGroupFieldState.js';
import { ColumnsSheet } from './grid/ColumnsSheet.js';
import { Grid } from './grid/Grid.js';
import { SelectionBar } from './selection/SelectionBar.js';
import { useRowSelection } from './selection/useRowSelection.js';
import { TableFrame } from './TableFrame.js';
import { openDesigner } from './tableRoutes.js';
import {
  DownloadingState,
  DownloadProgress,
  GridSkeleton,
  NoMatchesState,
  NoRowsState,
} from './TableStates.js';
import { TableTabs } from './TableTabs.js';
import { TableToolbar } from './TableToolbar.js';

/** One table that has fields: its toolbar and its rows. Give it the table's id as `key`. */
export function TablePanel({ workspace, table, fields, tabsProps, rowDetail, onEditCell }) {
  const { isCompact } = useLayout();
  const isScreenFocused = useIsFocused();
  const { id: workspaceId, role } = workspace;
  const tableId = table.id;
  const canWrite = canWriteRows(role);
  const isOwner = canChangeStructure(role);

  const [view, updateView] = useTableView(workspaceId, tableId);
  const [searchText, setSearchText] = useState('');
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);
  const search = useDeferredValue(searchText.trim());
  const { conditions, sorts } = view;
  const isGrid = view.layout === 'grid';
  const groupField = isGrid ? undefined : findGroupField({ fields, view, table });
  const query = useMemo(
    () => ({ workspaceId, tableId, search, conditions, sorts }),
    [workspaceId, tableId, search, conditions, sorts],
  );
  const rowWindow = useRowWindow(query);
  const { data: summary } = useRowSummary(query);
  const addedRow = useAddedRow(query);
  const selection = useRowSelection({ isAllowed: canWrite && isGrid });

  const hasRows = rowWindow.rowCount > 0;
  const isBoardShown = Boolean(groupField) && hasRows && !rowWindow.error;
  const hasFilters = conditions.length > 0;
  const hiddenCount = fields.slice(1).filter(({ id }) => view.hiddenFieldIds.includes(id)).length;
  const openNewRow = canWrite ? () => rowDetail.openNewRow() : undefined;
  const editTable = isOwner ? () => openDesigner({ workspaceId, tableId }) : undefined;
  const editField = useMemo(
    () => (isOwner ? (fieldId) => openDesigner({ workspaceId, tableId, fieldId }) : undefined),
    [isOwner, workspaceId, tableId],
  );

  async function startSelection(rowIds) {
    if (!rowDetail.rowId || (await rowDetail.requestClose())) selection.setRowIds(rowIds);
  }

  function clearSearchAndFilters() {
    setSearchText('');
    updateView({ conditions: [] });
  }

  const actions = [
    isGrid &&
      canWrite && {
        label: 'Select rows',
        icon: 'checkbox-multiple-marked-outline',
        disabled: !hasRows || selection.isActive,
        onPress: () => startSelection([]),
      },
    isGrid && {
      label: hiddenCount > 0 ? `Columns, ${hiddenCount} hidden` : 'Columns',
      icon: hiddenCount > 0 ? 'eye-off-outline' : 'eye-outline',
      isActive: hiddenCount > 0,
      onPress: () => setIsColumnsSheetOpen(true),
    },
    isOwner && { label: 'Table designer', icon: 'table-cog', onPress: editTable },
  ].filter(Boolean);

  function renderRows() {
    if (rowWindow.error) {
      return (
        <ErrorState
          title="Couldn’t load the rows"
          message={getErrorMessage(rowWindow.error)}
          onRetry={rowWindow.refetch}
        />
      );
    }
    if (rowWindow.isPending) return <GridSkeleton />;
    if (!hasRows) return renderEmptyState();
    if (!isGrid) return renderCards();

    const canEditInPlace = canWrite && !isCompact && !selection.isActive && !rowDetail.rowId;
    const toggleRow = (row) => selection.toggleRow(row.id);
    const selectRow = selection.isActive ? toggleRow : (row) => startSelection([row.id]);
    return (
      <Grid
        {...{ fields, view, rowWindow, summary, addedRow, isScreenFocused }}
        scrollResetKey={JSON.stringify(query)}
        openRowId={rowDetail.rowId}
        checkedRowIds={selection.rowIds}
        onViewChange={updateView}
        onEditField={editField}
        onPressRow={selection.isActive ? toggleRow : (row) => rowDetail.openRow(row.id)}
        onLongPressRow={canWrite ? selectRow : undefined}
        onEditCell={canEditInPlace ? onEditCell : undefined}
      />
    );
  }

  function renderCards() {
    if (!groupField) {
      return (
        <NoGroupFieldState
          onAddField={editField && (() => editField('new'))}
          onShowGrid={() => updateView({ layout: 'grid' })}
        />
      );
    }
    return (
      <CardBoard
        key={groupField.id}
        {...{ query, fields, groupField, canWrite }}
        selectedRowId={rowDetail.rowId}
        onOpenRow={rowDetail.openRow}
        onCreateRow={rowDetail.openNewRow}
      />
    );
  }

  function renderEmptyState() {
    if (!summary) return <GridSkeleton />;
    if (summary.totalCount > 0 && (search || hasFilters)) {
      return <NoMatchesState {...{ search, hasFilters }} onClear={clearSearchAndFilters} />;
    }
    if (workspace.isDownloading) return <DownloadingState />;
    // The summary can be one read ahead of the rows.
    if (summary.totalCount > 0) return <GridSkeleton />;
    return <NoRowsState onNewRow={openNewRow} onOpenDesigner={editTable} />;
  }

  const controls = (
    <>
      {selection.isActive ? (
        <SelectionBar {...{ query, fields, selection }} rowCount={rowWindow.rowCount} />
      ) : (
        <TableToolbar
          {...{ fields, view, groupField, actions }}
          search={searchText}
          totalCount={summary?.totalCount}
          onSearch={setSearchText}
          onViewChange={updateView}
          onNewRow={openNewRow}
        />
      )}
      {hasFilters && <FilterChips fields={fields} view={view} onChange={updateView} />}
      {hasRows && rowWindow.isFuzzy && (
        <Banner icon="magnify" message={`No exact match for “${search}”. Showing similar rows.`} />
      )}
      {workspace.isDownloading && <DownloadProgress workspaceId={workspaceId} />}
    </>
  );

  return (
    <TableFrame
      tabs={<TableTabs {...tabsProps} actions={actions} />}
      controls={controls}
      isContentOnPage={isBoardShown}
    >
      {renderRows()}
      <ColumnsSheet
        visible={isColumnsSheetOpen}
        fields={fields}
        view={view}
        onViewChange={updateView}
        onDismiss={() => setIsColumnsSheetOpen(false)}
      />
    </TableFrame>
  );
}
