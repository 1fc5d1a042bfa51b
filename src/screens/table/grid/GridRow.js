import { getMissingRequiredFields, isEmptyValue } from '@fieldstone/domain';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components/ui/index.js';
import { CommentCount, describeCommentCount } from '../../../components/values/CommentCount.js';
import { useValueFormatter } from '../../../components/values/formatValue.js';
import {
  getValueSyncState,
  SyncMark,
  syncStateLabels,
} from '../../../components/values/SyncMark.js';
import { ValueDisplay } from '../../../components/values/ValueDisplay.js';
import { createStyles } from '../../../theme/index.js';
import { useCellStyles } from './useCellStyles.js';

// A row is drawn in two parts: FrozenRow stays in place and ScrollingRow is inside the horizontal
// scroll view. `row` is undefined while it loads.

const incompleteLabel = 'Missing a required value';
const requiredLabel = 'Required';
const untitledLabel = 'Untitled';
const maximumSpokenLength = 200;

function joinSpokenText(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** The frozen cell also stands for changes that have no visible cell of their own. */
function getFrozenSyncState(row, fieldId, hiddenFieldIds) {
  const states = [fieldId, ...hiddenFieldIds].map((id) => getValueSyncState(row, id));
  if (states.includes('failed')) return 'failed';
  const isOnlyRowPending = row.isPending && row.pendingFieldIds.length === 0;
  return states.includes('pending') || isOnlyRowPending ? 'pending' : null;
}

function useSpokenValue(field, row) {
  const formatValue = useValueFormatter();
  return row ? formatValue(field, row.values[field.id]).slice(0, maximumSpokenLength) : '';
}

function RowFrame({ index, height, isHighlighted, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, isHighlighted && styles.highlighted, { top: index * height, height }]}
    >
      {children}
    </View>
  );
}

function LoadingCell({ column: { left, width } }) {
  const cellStyles = useCellStyles();
  const styles = useStyles();
  return (
    <View style={[cellStyles.cell, { left, width }]}>
      <View style={styles.placeholder} />
    </View>
  );
}

function EmptyValue({ field }) {
  if (field.required) {
    return (
      <AppText variant="metadata" color="warning" numberOfLines={1}>
        {requiredLabel}
      </AppText>
    );
  }
  return field.type === 'checkbox' && <Icon name="checkbox-blank-outline" color="border" />;
}

/** `isChecked` is undefined unless rows are being selected. */
export const FrozenRow = memo(function FrozenRow({
  row,
  index,
  height,
  column,
  fields,
  hiddenFieldIds,
  isHighlighted,
  isChecked,
  onPress,
  onLongPress,
}) {
  const cellStyles = useCellStyles();
  const styles = useStyles();
  const { field } = column;
  const title = useSpokenValue(field, row);
  if (!row) {
    return (
      <RowFrame index={index} height={height}>
        <LoadingCell column={column} />
      </RowFrame>
    );
  }

  const isSelecting = isChecked !== undefined;
  const isIncomplete = getMissingRequiredFields(fields, row.values).length > 0;
  const syncState = getFrozenSyncState(row, field.id, hiddenFieldIds);
  return (
    <RowFrame index={index} height={height} isHighlighted={isHighlighted}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        accessibilityLabel={title || untitledLabel}
        aria-checked={isChecked}
        aria-valuetext={joinSpokenText(
          isIncomplete && incompleteLabel,
          syncStateLabels[syncState],
          describeCommentCount(row.commentCount),
        )}
        feedback="highlight"
        onPress={() => onPress(row)}
        onLongPress={onLongPress && (() => onLongPress(row))}
        style={[cellStyles.cell, { width: column.width }]}
      >
        {isSelecting && (
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'accentText' : 'textSecondary'}
            style={styles.checkbox}
          />
        )}
        <View style={cellStyles.content}>
          {title ? (
            <ValueDisplay
              field={field}
              data={row.values[field.id]}
              variant="secondaryStrong"
              numberOfLines={1}
            />
          ) : (
            <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
              {untitledLabel}
            </AppText>
          )}
        </View>
        <CommentCount count={row.commentCount} />
        {isIncomplete && (
          <Icon
            name="alert-outline"
            size="sm"
            color="warning"
            accessibilityLabel={incompleteLabel}
          />
        )}
        <SyncMark state={syncState} />
      </Touchable>
    </RowFrame>
  );
});

const ValueCell = memo(function ValueCell({ row, index, column, rowTitle, onPress, onLongPress }) {
  const cellStyles = useCellStyles();
  const { field, left, width } = column;
  const data = row.values[field.id];
  const spokenValue = useSpokenValue(field, row);
  const syncState = getValueSyncState(row, field.id);
  const isEndAligned = field.type === 'number';
  const emptyText = field.required ? requiredLabel : 'Empty';

  return (
    <Touchable
      accessibilityLabel={`${field.name} of ${rowTitle}`}
      aria-valuetext={joinSpokenText(spokenValue || emptyText, syncStateLabels[syncState])}
      feedback="highlight"
      onPress={() => onPress({ row, rowTitle, index, column })}
      onLongPress={onLongPress && (() => onLongPress(row))}
      style={[cellStyles.cell, { left, width }]}
    >
      {isEndAligned && <SyncMark state={syncState} />}
      <View style={[cellStyles.content, isEndAligned && cellStyles.endAligned]}>
        {isEmptyValue(data) ? (
          <EmptyValue field={field} />
        ) : (
          <ValueDisplay field={field} data={data} numberOfLines={1} />
        )}
      </View>
      {!isEndAligned && <SyncMark state={syncState} />}
    </Touchable>
  );
});

export const ScrollingRow = memo(function ScrollingRow({
  row,
  index,
  height,
  columns,
  titleField,
  isHighlighted,
  onPress,
  onLongPress,
}) {
  const rowTitle = useSpokenValue(titleField, row) || untitledLabel;
  return (
    <RowFrame index={index} height={height} isHighlighted={isHighlighted}>
      {columns.map((column) =>
        row ? (
          <ValueCell
            key={column.field.id}
            {...{ row, index, column, rowTitle, onPress, onLongPress }}
          />
        ) : (
          <LoadingCell key={column.field.id} column={column} />
        ),
      )}
    </RowFrame>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  highlighted: { backgroundColor: colors.selected },
  checkbox: { marginRight: spacing.xs },
  placeholder: {
    width: '60%',
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
}));
