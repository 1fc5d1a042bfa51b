import { View } from 'react-native';
import { Banner, Spinner } from '../../../components/ui/index.js';
import { getErrorMessage } from '../../../data/runtime/CommandError.js';
import { createStyles } from '../../../theme/index.js';

/** The end of a paged list: a spinner while a page loads, or why it failed. */
export function LoadMoreFooter({ list: { isLoadingMore, loadMoreError, loadMore } }) {
  const styles = useStyles();
  if (!isLoadingMore && !loadMoreError) return null;
  return (
    <View style={styles.footer}>
      {isLoadingMore ? (
        <Spinner />
      ) : (
        <Banner
          tone="error"
          title="Couldn’t load more"
          message={getErrorMessage(loadMoreError)}
          actions={[{ label: 'Retry', onPress: loadMore }]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ footer: { padding: spacing.md } }));
