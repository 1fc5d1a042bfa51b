import { memo, useRef } from 'react';
import { View } from 'react-native';

import { IconButton, Touchable } from '../../../components/ui/index.js';
import { describeCommentCount } from '../../../components/values/CommentCount.js';
import { syncStateLabels } from '../../../components/values/SyncMark.js';
import { getMemberName } from '../../../data/members/memberQueries.js';
import { createStyles } from '../../../theme/index.js';
import { CardContent } from './CardContent.js';
import { coverSpace } from './CardCover.js';
import { liftDelay } from './useCardDrag.js';
import { useCardSummary } from './useCardSummary.js';

const moveActions = [{ name: 'move', label: 'Move to' }];

// The board's gesture handles the long press. A handler here keeps its release from being a press.
const longPressProps = { delayLongPress: liftDelay - 50, onLongPress: () => {} };

function describeCard({ details, choices, date, commentCount, syncState }, editor) {
  return [
    syncStateLabels[syncState],
    ...details.map(({ field, text }) => `${field.name}: ${text}`),
    ...choices.map(({ label }) => label),
    date,
    describeCommentCount(commentCount),
    editor && `Last edited by ${getMemberName(editor)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Without `onRequestMove` the card is read-only. All callbacks must be stable. */
export const RowCard = memo(function RowCard({
  row,
  fields,
  groupFieldId,
  editor,
  isSelected,
  isDimmed,
  onOpen,
  onTouchStart,
  onPressIn,
  onRequestMove,
}) {
  const styles = useStyles();
  const ref = useRef(null);
  const summary = useCardSummary({ row, fields, groupFieldId });
  const { title } = summary;
  const canMove = Boolean(onRequestMove);
  const requestMove = () => onRequestMove({ row, title });
  const moveProps = canMove && {
    ...longPressProps,
    accessibilityActions: moveActions,
    onAccessibilityAction: requestMove,
    onTouchStart,
    onPressIn: () => onPressIn({ row, title }, ref.current),
  };

  return (
    <View ref={ref} collapsable={false} style={isDimmed && styles.dimmed}>
      <Touchable
        {...moveProps}
        feedback="scale"
        accessibilityLabel={title}
        accessibilityHint={describeCard(summary, editor)}
        aria-selected={isSelected || undefined}
        onPress={() => onOpen(row.id)}
        style={[styles.card, isSelected && styles.selected]}
      >
        <CardContent summary={summary} editor={editor} hasMoveButton={canMove} />
      </Touchable>
      {canMove && (
        <IconButton
          icon="dots-horizontal"
          accessibilityLabel={`Move ${title} to`}
          onPress={requestMove}
          style={[styles.moveButton, summary.hasCover && { top: coverSpace }]}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, opacities, radii, shadows }) => ({
  card: { borderRadius: radii.row, backgroundColor: colors.raised, boxShadow: shadows.card },
  selected: { boxShadow: `0 0 0 2px ${colors.accentText}` },
  dimmed: { opacity: opacities.disabled },
  moveButton: { position: 'absolute', top: 0, right: 0 },
}));
