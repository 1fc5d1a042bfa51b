import { useState } from 'react';
import { useSearch } from './useSearch.js';

/** Holds the search and the filter of a list. The first of `filters` shows everything. */
export function useListControls(filters, initialFilter) {
  const { search, clearSearch, searchProps } = useSearch();
  const defaultFilter = filters[0].value;
  const [filter, setFilter] = useState(
    filters.some(({ value }) => value === initialFilter) ? initialFilter : defaultFilter,
  );

  function resetControls() {
    clearSearch();
    setFilter(defaultFilter);
  }

  return {
    parameters: { search, filter },
    searchProps,
    filterProps: { options: filters, value: filter, onChange: setFilter },
    resetControls,
  };
}
