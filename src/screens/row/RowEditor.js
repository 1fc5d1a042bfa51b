import { useImperativeHandle } from 'react';
import { getRowTitle } from '../../data/rows/rowView.js';
import { MissingRow } from './MissingRow.js';
import { listInvalidFields } from './rowEdits.js';
import { RowFields } from './RowFields.js';
import { RowFrame, RowScroll, RowSection } from './RowFrame.js';
import { RowHeaderActions } from './RowHeaderActions.js';
import { RowNotices } from './RowNotices.js';
import { SaveBar } from './SaveBar.js';
import { useFieldScroll } from './useFieldScroll.js';
import { useLeaveGuard } from './useLeaveGuard.js';
import { useRowActions } from './useRowActions.js';
import { useRowForm } from './useRowForm.js';
import { useRowSave } from './useRowSave.js';
import { useRowSubtitle } from './useRowSubtitle.js';

/** Row detail once its `source` has loaded. Mounted once per row. */
export function RowEditor({ source, initialValues, isPane, onClose, onCreated, ref }) {
  const { table, fields, row, isNew } = source;
  const rowTitle = row && getRowTitle(row, fields);
  const subtitle = useRowSubtitle(source, { hasTableName: !isPane });
  const form = useRowForm(source, initialValues);
  const { scrollRef, contentRef, registerField, scrollToField } = useFieldScroll();
  const { saveRow, isBlocked, isSaving, errorMessage } = useRowSave(source, form, scrollToField);
  const confirmLeave = useLeaveGuard({ form, saveRow, rowTitle });
  const actions = useRowActions({ source, form, rowTitle, confirmLeave, onClose, onCreated });
  useImperativeHandle(ref, () => ({ confirmLeave }));

  async function handleClose() {
    if (await confirmLeave()) onClose();
  }

  async function handleSave() {
    const rowId = await saveRow();
    if (rowId && isNew) onCreated(rowId);
  }

  // The user's own deletion keeps the form on screen while it closes.
  const isDeleted = Boolean(row?.isDeleted) && !actions.isDeleting;
  const isMissing = !table || isDeleted || (isNew ? !source.canWrite : !row);
  if (isMissing && !form.hasUnsavedInput) {
    return (
      <RowFrame isPane={isPane} title={table?.name ?? 'Row'} onClose={handleClose}>
        <MissingRow source={source} onRestore={actions.restoreRow} onClose={handleClose} />
      </RowFrame>
    );
  }

  const saveBar = form.isEditable && (isNew || form.hasChanges) && (
    <SaveBar
      label={isDeleted ? 'Restore and save' : 'Save'}
      invalidFields={isBlocked ? listInvalidFields(fields, form.activeEdits, form.rowValues) : []}
      errorMessage={errorMessage}
      isSaving={isSaving}
      onSave={handleSave}
    />
  );
  const headerActions = form.isEditable && !isMissing && !isNew && (
    <RowHeaderActions isPane={isPane} rowTitle={rowTitle} actions={actions} />
  );

  return (
    <RowFrame
      isPane={isPane}
      title={isNew ? 'New row' : (rowTitle ?? 'Untitled row')}
      subtitle={subtitle}
      actions={headerActions}
      onClose={handleClose}
    >
      <RowScroll isPane={isPane} scrollRef={scrollRef} contentRef={contentRef} footer={saveBar}>
        <RowNotices source={source} form={form} isDeleted={isDeleted} />
        {(form.isEditable || !isMissing) && (
          <RowSection isPane={isPane}>
            <RowFields
              key={form.discardCount}
              source={source}
              form={form}
              isSaveBlocked={isBlocked}
              registerField={registerField}
            />
          </RowSection>
        )}
      </RowScroll>
    </RowFrame>
  );
}
