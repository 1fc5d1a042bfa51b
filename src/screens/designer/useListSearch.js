import { normalizeSearchText } from '@fieldstone/domain';
import { useState } from 'react';

const searchThreshold = 12;

/** Filters `items` by their `textProperty`. `isOffered` is true when the list needs a search. */
export function useListSearch(items, textProperty) {
  const [text, setText] = useState('');
  const searchText = normalizeSearchText(text.trim());
  const isActive = searchText !== '';
  return {
    isActive,
    isOffered: items.length > searchThreshold || text !== '',
    inputProps: { value: text, onChangeText: setText },
    matches: isActive
      ? items.filter((item) => normalizeSearchText(item[textProperty]).includes(searchText))
      : items,
  };
}
