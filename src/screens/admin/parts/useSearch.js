import { useEffect, useState } from 'react';

const debounceDelay = 250;
const maximumLength = 200;

/** Returns the props of a SearchField, and `search`: its trimmed text once typing has paused. */
export function useSearch() {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim()), debounceDelay);
    return () => clearTimeout(timer);
  }, [text]);

  function clearSearch() {
    setText('');
    setSearch('');
  }

  return {
    search,
    clearSearch,
    searchProps: { value: text, onChangeText: setText, maxLength: maximumLength },
  };
}
