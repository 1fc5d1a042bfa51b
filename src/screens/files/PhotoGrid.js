import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { useMedia } from '../../components/attachments/MediaContext.js';
import { PhotoRow } from '../../components/attachments/PhotoRow.js';
import { useTimeContext } from '../../components/format/useTimeContext.js';
import { AppText } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { listPhotoItems } from './photoSections.js';

const preferredTileWidth = 180;
const minimumColumnCount = 3;

export function PhotoGrid({ entries, ...listProps }) {
  const styles = useStyles();
  const { openViewer } = useMedia();
  const { languageTag } = useTimeContext();
  const { width } = useLayout();
  const columnCount = Math.max(minimumColumnCount, Math.floor(width / preferredTileWidth));
  const items = useMemo(() => {
    const formatter = new Intl.DateTimeFormat(languageTag, { month: 'long', year: 'numeric' });
    return listPhotoItems(entries, { columnCount, formatMonth: (date) => formatter.format(date) });
  }, [entries, columnCount, languageTag]);

  function openPhoto({ id }) {
    const photoIds = entries.map((entry) => entry.id);
    openViewer(photoIds, id);
  }

  function renderItem({ item: { title, attachmentIds } }) {
    return title ? (
      <AppText variant="itemTitle" role="heading" style={styles.heading}>
        {title}
      </AppText>
    ) : (
      <PhotoRow {...{ attachmentIds, columnCount }} onOpen={openPhoto} style={styles.row} />
    );
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => (item.title ? 'heading' : 'row')}
      renderItem={renderItem}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.xs },
}));
