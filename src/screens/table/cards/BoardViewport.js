import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useAuthors } from '../../../data/members/memberHooks.js';
import { createStyles } from '../../../theme/index.js';
import { useStableCallback } from '../useStableCallback.js';
import { BoardColumn } from './BoardColumn.js';
import { LiftedCard } from './LiftedCard.js';
import { MoveCardSheet } from './MoveCardSheet.js';
import { RowCard } from './RowCard.js';
import { useBoardScroll } from './useBoardScroll.js';
import { useCardDrag } from './useCardDrag.js';
import { useMoveCard } from './useMoveCard.js';

// Columns that stay mounted on each side of the visible ones.
const overscanCount = 2;

/** Scrolls the columns sideways, mounts those near the viewport, and moves cards between them. */
export function BoardViewport({
  query,
  fields,
  groupField,
  columns,
  layout,
  canWrite,
  selectedRowId,
  onOpenRow,
  onCreateRow,
}) {
  const styles = useStyles();
  const { workspaceId } = query;
  const groupFieldId = groupField.id;
  const { data: authors } = useAuthors(workspaceId);
  const authorsByUserId = useMemo(
    () => new Map(authors?.map((author) => [author.userId, author])),
    [authors],
  );
  const [sheetCard, setSheetCard] = useState(null);
  const openRow = useStableCallback(onOpenRow);
  const createRow = useStableCallback(onCreateRow);
  const { moveCard, movedRow } = useMoveCard({ workspaceId, groupField });
  const scroll = useBoardScroll(layout);
  const { scrollRef, firstIndex, onScroll } = scroll;

  function isOtherColumn({ row }, index) {
    return index in columns && columns[index].choiceId !== row.values[groupFieldId];
  }

  const { card, gesture, boardProps, recordCardTouch, recordPress, translation } = useCardDrag({
    isEnabled: canWrite,
    layout,
    scroll,
    isMove: (heldCard, index) => isOtherColumn(heldCard, index) && columns[index].isAssignable,
    onDrop: (heldCard, index) =>
      isOtherColumn(heldCard, index) ? moveCard(heldCard, columns[index]) : undefined,
  });
  const liftedRowId = card?.row.id;

  const renderCard = useCallback(
    (row) => (
      <RowCard
        {...{ row, fields, groupFieldId }}
        editor={authorsByUserId.get(row.updatedBy)}
        isSelected={row.id === selectedRowId}
        isDimmed={row.id === liftedRowId || row === movedRow}
        onOpen={openRow}
        onTouchStart={recordCardTouch}
        onPressIn={recordPress}
        onRequestMove={canWrite ? setSheetCard : undefined}
      />
    ),
    [
      fields,
      groupFieldId,
      authorsByUserId,
      selectedRowId,
      liftedRowId,
      movedRow,
      canWrite,
      openRow,
      recordCardTouch,
      recordPress,
    ],
  );

  function renderColumn(column, index) {
    const isNearViewport =
      index >= firstIndex - overscanCount &&
      index < firstIndex + layout.visibleCount + overscanCount;
    if (!isNearViewport) return [];
    const isTarget = card?.targetIndex === index && isOtherColumn(card, index);
    return (
      <BoardColumn
        key={column.choiceId}
        {...{ column, groupField, query, renderCard }}
        left={index * layout.stride}
        width={layout.columnWidth}
        placeholderHeight={isTarget ? card.frame.height : undefined}
        onCreateRow={canWrite ? createRow : undefined}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <View {...boardProps} collapsable={false} style={styles.fill}>
          <Animated.ScrollView
            ref={scrollRef}
            testID="board-columns"
            horizontal
            onScroll={onScroll}
            scrollEventThrottle={16}
            snapToInterval={layout.isPaged ? layout.stride : undefined}
            disableIntervalMomentum={layout.isPaged}
            decelerationRate={layout.isPaged ? 'fast' : 'normal'}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ width: layout.contentWidth }}
          >
            {columns.flatMap(renderColumn)}
          </Animated.ScrollView>
        </View>
        {card && (
          <LiftedCard
            {...{ card, translation, fields, groupFieldId }}
            editor={authorsByUserId.get(card.row.updatedBy)}
          />
        )}
        <MoveCardSheet
          card={canWrite ? sheetCard : null}
          {...{ columns, groupFieldId }}
          onMove={moveCard}
          onDismiss={() => setSheetCard(null)}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(() => ({ fill: { flex: 1 } }));
