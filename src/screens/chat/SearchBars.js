import { useIsFocused } from 'expo-router';
import { View } from 'react-native';
import {
  AppText,
  Button,
  IconButton,
  SearchField,
  useBackHandler,
} from '../../components/ui/index.js';
import { createStyles } from '../../theme/index.js';

/** The search field of a window that has no side pane. */
export function SearchBar({ chatSearch }) {
  const styles = useStyles();
  useBackHandler(useIsFocused(), chatSearch.close);
  return (
    <View style={styles.searchBar}>
      <SearchField
        autoFocus
        placeholder="Search messages"
        value={chatSearch.text}
        onChangeText={chatSearch.setText}
        onFocus={chatSearch.clearSelection}
        style={styles.fill}
      />
      <Button label="Cancel" variant="text" onPress={chatSearch.close} />
    </View>
  );
}

/** Steps through the results in the conversation. */
export function ResultStepper({ chatSearch }) {
  const styles = useStyles();
  const { results = [], hasMore, selectedId, select } = chatSearch;
  const index = results.findIndex(({ id }) => id === selectedId);
  const [older, newer] = [results[index + 1], results[index - 1]];
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="format-list-bulleted"
        accessibilityLabel="All results"
        onPress={chatSearch.clearSelection}
      />
      <AppText variant="secondaryStrong" role="status" isTabular style={styles.fill}>
        {index === -1 ? '' : `${index + 1} of ${results.length}${hasMore ? '+' : ''}`}
      </AppText>
      <IconButton
        icon="chevron-up"
        accessibilityLabel="Older result"
        disabled={!older}
        onPress={() => select(older.id)}
      />
      <IconButton
        icon="chevron-down"
        accessibilityLabel="Newer result"
        disabled={!newer}
        onPress={() => select(newer.id)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs },
}));
