import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/index.js';

/**
 * Scrolls `cards`, which need keys, above `footer`. When the keyboard shrinks the list, the card
 * with the focused input moves to the top, so that it is not hidden.
 */
export function RuleList({ cards, footer }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const offsetsByKey = useRef(new Map());
  const focusedKey = useRef(null);

  function revealFocusedCard() {
    const offset = offsetsByKey.current.get(focusedKey.current);
    if (offset !== undefined) scrollRef.current.scrollTo({ y: offset, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedCard}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {cards.map((card) => (
        <View
          key={card.key}
          onLayout={(event) => offsetsByKey.current.set(card.key, event.nativeEvent.layout.y)}
          onFocus={() => void (focusedKey.current = card.key)}
          onBlur={() => void (focusedKey.current = null)}
        >
          {card}
        </View>
      ))}
      {footer}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The negative margins undo the sheet's padding, so the list scrolls from edge to edge.
  list: { flexGrow: 0, flexShrink: 1, margin: -spacing.xl, marginTop: 0 },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.sm },
}));
