import { useImperativeHandle } from 'react';
import { Divider, IconButton } from '../../components/ui/index.js';
import { getRowTitle } from '../../data/rows/rowView.js';
import { RowComments } from './comments/RowComments.js';
import { useCommentScroll } from './comments/useCommentScroll.js';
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
export function RowEditor({ source, initialValues, commentId, isPane, onClose, onCreated, ref }) {
  const { table, fields, row, isNew } = source;
  const rowTitle = row && getRowTitle(row, fields);
  const subtitle = useRowSubtitle(source, { hasTableName: !isPane });
  const form = useRowForm(source, initialValues);
  const { scrollRef, contentRef, registerField, scrollToField, scrollToView } = useFieldScroll();
  const commentScroll = useCommentScroll({ scrollRef, scrollToView, linkedCommentId: commentId });
  const { saveRow, waitForSave, isBlocked, isSaving, errorMessage } = useRowSave(
    source,
    form,
    scrollToField,
  );
  const confirmLeave = useLeaveGuard({ form, saveRow, waitForSave, rowTitle });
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
  const isStored = !isMissing && !isNew;
  const headerActions = isStored && (
    <>
      {row.commentCount > 0 && (
        <IconButton
          icon="comment-text-outline"
          accessibilityLabel="Go to comments"
          onPress={commentScroll.revealSection}
        />
      )}
      {form.isEditable && (
        <RowHeaderActions isPane={isPane} rowTitle={rowTitle} actions={actions} />
      )}
    </>
  );
  // The space above the keyboard goes to the comment while one is being typed.
  const footer = !commentScroll.isTypingComment && saveBar;

  return (
    <RowFrame
      isPane={isPane}
      title={isNew ? 'New row' : (rowTitle ?? 'Untitled row')}
      subtitle={subtitle}
      actions={headerActions}
      onClose={handleClose}
    >
      <RowScroll
        isPane={isPane}
        scrollRef={scrollRef}
        contentRef={contentRef}
        footer={footer}
        {...commentScroll.scrollProps}
      >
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
        {isStored && isPane && <Divider />}
        {isStored && (
          <RowSection isPane={isPane}>
            <RowComments
              workspaceId={source.workspaceId}
              row={row}
              linkedCommentId={commentId}
              scroll={commentScroll}
            />
          </RowSection>
        )}
      </RowScroll>
    </RowFrame>
  );
}
