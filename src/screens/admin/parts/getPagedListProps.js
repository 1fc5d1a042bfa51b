/** Returns the FlashList props that every list of `useAdminList` shares. */
export function getPagedListProps(list) {
  return {
    // After a failure only Retry loads the page; the footer's change of size would otherwise loop.
    onEndReached: list.loadMoreError ? undefined : list.loadMore,
    onEndReachedThreshold: 1,
    maintainVisibleContentPosition: { disabled: true },
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  };
}
