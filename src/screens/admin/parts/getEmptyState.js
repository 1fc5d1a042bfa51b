/**
 * Returns the EmptyState props of a list with `useListControls`: the no-result state during a
 * search, and otherwise the `emptyState` of the selected filter.
 */
export function getEmptyState({ parameters, filterProps, resetControls }, icon) {
  if (parameters.search) {
    return {
      icon: 'magnify',
      title: 'No results',
      message: `Nothing here matches “${parameters.search}”.`,
      action: { label: 'Show all', variant: 'tonal', onPress: resetControls },
    };
  }
  const { emptyState } = filterProps.options.find(({ value }) => value === parameters.filter);
  return { icon, ...emptyState };
}
