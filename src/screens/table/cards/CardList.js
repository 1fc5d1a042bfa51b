import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { AppText, ErrorState, Skeleton } from '../../../components/ui/index.js';
import { useRowWindow } from '../../../data/rows/useRowWindow.js';
import { getErrorMessage } from '../../../data/runtime/CommandError.js';
import { createStyles } from '../../../theme/index.js';

// FlashList keeps a layout per item, so it gets only as many items as the user has scrolled to.
const itemsPerBatch = 200;
const viewabilityConfig = { minimumViewTime: 0 };
// A card that arrives at the top must be seen, not scrolled past.
const positionConfig = { disabled: true };

function CardSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <Skeleton width="70%" />
      <Skeleton width="50%" />
      <Skeleton width="30%" />
    </View>
  );
}

/** The virtualized cards of one column. `query` has that column's `group`. */
export function CardList({ query, emptyMessage, renderCard }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const { rowCount, isPending, error, refetch, getRow, setVisibleRange } = useRowWindow(query);
  const [itemLimit, setItemLimit] = useState(itemsPerBatch);
  const itemCount = isPending ? 1 : Math.min(rowCount, itemLimit);
  const items = useMemo(
    () => Array.from({ length: itemCount }, (_, index) => ({ row: getRow(index) })),
    [itemCount, getRow],
  );

  const scrollResetKey = JSON.stringify(query);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function reportVisibleRange({ viewableItems }) {
    const indexes = viewableItems.map(({ index }) => index);
    if (indexes.length > 0) setVisibleRange(Math.min(...indexes), Math.max(...indexes));
  }

  if (error) {
    const message = getErrorMessage(error);
    return <ErrorState title="Couldn’t load the cards" message={message} onRetry={refetch} />;
  }
  if (itemCount === 0) {
    return (
      <AppText variant="secondary" color="textSecondary" align="center" style={styles.empty}>
        {emptyMessage}
      </AppText>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ row }, index) => row?.id ?? String(index)}
      renderItem={({ item: { row } }) => (
        <View style={styles.item}>{row ? renderCard(row) : <CardSkeleton />}</View>
      )}
      viewabilityConfig={viewabilityConfig}
      onViewableItemsChanged={reportVisibleRange}
      onEndReached={() => setItemLimit(itemCount + itemsPerBatch)}
      maintainVisibleContentPosition={positionConfig}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // The top padding leaves room for the outline of a selected card.
  item: {
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm - spacing.xxs,
    paddingHorizontal: spacing.sm,
  },
  empty: { padding: spacing.xl },
  skeleton: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.raised,
  },
}));
