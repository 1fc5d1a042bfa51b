import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../../components/shell/screenInsets.js';
import { EmptyState } from '../../../components/ui/index.js';
import { createStyles, useLayout } from '../../../theme/index.js';
import { LoadMoreFooter } from './LoadMoreFooter.js';
import { getPagedListProps } from './getPagedListProps.js';
import { QueryPlaceholder } from './QueryState.js';
import { StaleBanner } from './StaleBanner.js';
import { usePullToRefresh } from './usePullToRefresh.js';

/**
 * A paged, virtualized list that is drawn as one card, in every state of `list`. `header` sits above
 * the card. Where the window is tall and wide, the header and the toolbar stay while the rows scroll.
 *
 * @param {object} props.list The result of `useAdminList`.
 * @param {object[]} [props.items] Replaces `list.data`, for a list with headings.
 * @param {object} props.emptyState The EmptyState props for a list without items.
 */
export function SectionList({
  list,
  items = list.data,
  noun,
  header,
  toolbar,
  columnHeaders,
  emptyState,
  renderItem,
  ...listProps
}) {
  const styles = useStyles();
  const { isCompact, isShort, gap } = useLayout();
  const bottomInset = useBottomInset();
  const isPinned = !isCompact && !isShort;
  const listRef = useRef(null);

  useEffect(() => {
    if (list.isOutdated) listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [list.isOutdated]);

  const top = (
    <View style={{ gap }}>
      <StaleBanner query={list} />
      {header}
      <View style={[styles.surface, styles.top]}>
        {toolbar}
        {!isCompact && items?.length > 0 && columnHeaders}
      </View>
    </View>
  );

  return (
    <View style={styles.fill}>
      {isPinned && top}
      <View style={[styles.fill, isPinned && [styles.surface, styles.bottom]]}>
        <FlashList
          ref={listRef}
          {...getPagedListProps(list)}
          {...usePullToRefresh()}
          keyExtractor={(item) => item.id}
          {...listProps}
          data={items ?? []}
          renderItem={({ item }) => (
            <View style={styles.surface}>
              <View style={list.isOutdated && styles.outdated}>{renderItem(item)}</View>
            </View>
          )}
          automaticallyAdjustKeyboardInsets
          showsVerticalScrollIndicator={isPinned}
          contentContainerStyle={{ paddingBottom: bottomInset }}
          ListHeaderComponent={isPinned ? null : top}
          ListEmptyComponent={
            <View style={[styles.surface, styles.placeholder]}>
              {items ? (
                <EmptyState {...emptyState} />
              ) : (
                <QueryPlaceholder query={list} noun={noun} />
              )}
            </View>
          }
          ListFooterComponent={
            <View style={[styles.surface, styles.bottom, styles.footer]}>
              <LoadMoreFooter list={list} />
            </View>
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, spacing }) => ({
  fill: { flex: 1 },
  surface: { backgroundColor: colors.card },
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  outdated: { opacity: opacities.pressed },
  placeholder: { paddingVertical: spacing.xs },
  footer: { minHeight: radii.card },
}));
