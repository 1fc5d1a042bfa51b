import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { describeMessage } from '../../components/chat/describeMessage.js';
import { MatchedText } from '../../components/chat/MatchedText.js';
import { getSearchExcerpt } from '../../components/chat/textSegments.js';
import { formatCount } from '../../components/format/formatCount.js';
import { formatRecentTime } from '../../components/format/formatRecentTime.js';
import { useTimeContext } from '../../components/format/useTimeContext.js';
import {
  AppText,
  Avatar,
  EmptyState,
  ErrorState,
  SkeletonList,
  Touchable,
} from '../../components/ui/index.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { createStyles } from '../../theme/index.js';

function SearchResult({ message, search, time, getName, isSelected, onPress }) {
  const styles = useStyles();
  const name = getName(message.authorId);
  const excerpt = getSearchExcerpt(describeMessage(message, getName), search);
  return (
    <Touchable
      feedback="highlight"
      accessibilityLabel={`${name}, ${time}: ${excerpt}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.result, isSelected && styles.selected]}
    >
      <Avatar name={name} colorKey={message.authorId} />
      <View style={styles.fill}>
        <View style={styles.heading}>
          <AppText variant="itemTitle" numberOfLines={1} style={styles.fill}>
            {name}
          </AppText>
          <AppText variant="metadata" color="textSecondary">
            {time}
          </AppText>
        </View>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          <MatchedText text={excerpt} search={search} />
        </AppText>
      </View>
    </Touchable>
  );
}

/** The results of a `useChatSearch`. */
export function SearchResults({ chatSearch, getName }) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const { search, results, hasMore, selectedId, error } = chatSearch;

  if (search === '') {
    return (
      <EmptyState
        icon="magnify"
        title="Search this chat"
        message="Search works without a connection too."
      />
    );
  }
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={chatSearch.refetch} />;
  if (!results) return <SkeletonList accessibilityLabel="Searching" />;
  if (results.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title="No messages found"
        message="Check the spelling, or try fewer words."
      />
    );
  }

  return (
    <>
      <AppText variant="label" color="textSecondary" role="status" style={styles.count}>
        {`${hasMore ? 'More than ' : ''}${formatCount(results.length, 'message')}`}
      </AppText>
      <FlashList
        key={search}
        data={results}
        keyExtractor={({ id }) => id}
        onEndReached={chatSearch.loadMore}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: message }) => (
          <SearchResult
            message={message}
            search={search}
            time={formatRecentTime(message.sentAt, timeContext)}
            getName={getName}
            isSelected={message.id === selectedId}
            onPress={() => chatSearch.select(message.id)}
          />
        )}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  fill: { flex: 1 },
  count: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  result: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  selected: { backgroundColor: colors.selected },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
