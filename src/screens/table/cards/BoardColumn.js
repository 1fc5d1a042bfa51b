import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../../components/format/formatCount.js';
import { AppText, IconButton } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';
import { CardList } from './CardList.js';
import { ColumnLabel } from './ColumnLabel.js';
import { DropPlaceholder } from './DropPlaceholder.js';

/** `placeholderHeight` is set while a card from another column is held over this one. */
export const BoardColumn = memo(function BoardColumn({
  column,
  groupField,
  query,
  left,
  width,
  placeholderHeight,
  renderCard,
  onCreateRow,
}) {
  const styles = useStyles();
  const { choiceId, label, rowCount, isAssignable } = column;
  const fieldId = groupField.id;
  const columnQuery = useMemo(
    () => ({ ...query, group: { fieldId, choiceId } }),
    [query, fieldId, choiceId],
  );
  const isTarget = placeholderHeight !== undefined;
  const isFiltered = Boolean(query.search) || query.conditions.length > 0;
  const emptyMessage = isFiltered ? 'No matching cards' : 'No cards';

  return (
    <View
      testID={`column-${label}`}
      style={[
        styles.column,
        { left, width },
        isTarget && (isAssignable ? styles.target : styles.refused),
      ]}
    >
      <View style={styles.header}>
        <View
          accessible
          role="heading"
          accessibilityLabel={`${label}, ${formatCount(rowCount, 'card')}`}
          style={styles.title}
        >
          <ColumnLabel column={column} />
          <AppText variant="secondaryStrong" color="textSecondary" isTabular>
            {rowCount.toLocaleString()}
          </AppText>
        </View>
        {onCreateRow && isAssignable && (
          <IconButton
            icon="plus"
            accessibilityLabel={`New row in ${label}`}
            onPress={() => onCreateRow({ [fieldId]: choiceId })}
          />
        )}
      </View>
      {isTarget && (
        <DropPlaceholder
          height={placeholderHeight}
          refusal={isAssignable ? null : `${groupField.name} is required`}
        />
      )}
      <CardList
        query={columnQuery}
        emptyMessage={isTarget ? null : emptyMessage}
        renderCard={renderCard}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.boardColumn,
  },
  target: { backgroundColor: colors.selected },
  refused: { backgroundColor: colors.errorFill },
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
