import { useState } from 'react';
import { matchPeople } from './matchPeople.js';
import {
  applyTextChange,
  findMentionQuery,
  getCursorAfterChange,
  insertMention,
} from './mentionText.js';

const maximumSuggestionCount = 20;

/**
 * Connects a TextInput to a `MentionText`. `updateContent(update)` receives a function of the
 * latest content. Returns `{ inputProps, suggestions, mentionPerson(person) }`. Enter takes the
 * first suggestion.
 */
export function useMentionInput({ content, updateContent, people }) {
  const [cursor, setCursor] = useState(0);
  // Set only until the input reports it: a permanently controlled selection disturbs Android's IME.
  const [selection, setSelection] = useState(undefined);
  const query = findMentionQuery(content, cursor);
  const suggestions = query ? matchPeople(people, query.search) : [];

  function changeText(text) {
    const isEnter = text === `${content.text.slice(0, cursor)}\n${content.text.slice(cursor)}`;
    if (isEnter && suggestions.length > 0) {
      mentionPerson(suggestions[0]);
      return;
    }
    setSelection(undefined);
    setCursor(getCursorAfterChange(content.text, text));
    updateContent((currentContent) => applyTextChange(currentContent, text));
  }

  function changeSelection({ nativeEvent }) {
    setSelection(undefined);
    setCursor(nativeEvent.selection.end);
  }

  function mentionPerson(person) {
    const result = insertMention(content, query, person);
    updateContent(() => result.content);
    setCursor(result.cursor);
    setSelection({ start: result.cursor, end: result.cursor });
  }

  return {
    inputProps: {
      value: content.text,
      selection,
      onChangeText: changeText,
      onSelectionChange: changeSelection,
    },
    suggestions: suggestions.slice(0, maximumSuggestionCount),
    mentionPerson,
  };
}
