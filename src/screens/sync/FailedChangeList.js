import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../components/shell/screenInsets.js';
import { Card, EmptyState, ErrorState, SkeletonList } from '../../components/ui/index.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useFailedChanges } from '../../data/sync/syncHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { FailedChangeCard } from './FailedChangeCard.js';
import { FailedChangesHeader } from './FailedChangesHeader.js';
import { FailedUploadCard } from './FailedUploadCard.js';

const pageSize = 50;

function Placeholder({ query: { error, isPending, refetch } }) {
  if (isPending) return <SkeletonList rowCount={3} />;
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  return (
    <EmptyState
      icon="check-all"
      tone="success"
      title="Nothing needs attention"
      message="If a change can’t be synced, it waits here for you to retry or discard it."
    />
  );
}

/** Lists `failedUploads`, then the failed changes a page at a time. `header` scrolls with them. */
export function FailedChangeList({ failedCount, failedUploads, isSyncing, header }) {
  const styles = useStyles();
  const { gap } = useLayout();
  const bottomInset = useBottomInset();
  const [limit, setLimit] = useState(pageSize);
  const query = useFailedChanges(limit);
  const changes = query.data ?? [];
  const items = [...failedUploads, ...changes];
  const isUpload = (item) => failedUploads.includes(item);

  function loadNextPage() {
    if (changes.length === limit) setLimit(limit + pageSize);
  }

  if (items.length === 0 && !header) {
    return (
      <Card style={styles.fill}>
        <Placeholder query={query} />
      </Card>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(item.id)}
      getItemType={(item) => (isUpload(item) ? 'upload' : 'change')}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: gap }}>
          {isUpload(item) ? (
            <FailedUploadCard upload={item} />
          ) : (
            <FailedChangeCard change={item} isSyncing={isSyncing} />
          )}
        </View>
      )}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // New failures arrive at the top, where they have to be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={
        <View style={{ gap, paddingBottom: gap }}>
          {header}
          {items.length > 0 && (
            <FailedChangesHeader
              failedCount={failedCount}
              selection={{
                lastId: changes[0]?.id ?? 0,
                attachmentIds: failedUploads.map(({ id }) => id),
              }}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        query.error ? (
          <Card style={{ marginBottom: gap }}>
            <Placeholder query={query} />
          </Card>
        ) : null
      }
    />
  );
}

const useStyles = createStyles(() => ({ fill: { flex: 1 } }));
