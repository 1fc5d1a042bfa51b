import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useScreenPadding } from '../../../components/shell/screenInsets.js';
import { ErrorState } from '../../../components/ui/index.js';
import { useGroupCounts } from '../../../data/rows/rowQueryHooks.js';
import { getErrorMessage } from '../../../data/runtime/CommandError.js';
import { createStyles, useLayout } from '../../../theme/index.js';
import { listColumns } from './boardColumns.js';
import { getBoardLayout } from './boardLayout.js';
import { BoardViewport } from './BoardViewport.js';

/** The rows of `query` as cards, in a column per choice. Give it `groupField`'s id as `key`. */
export function CardBoard(props) {
  const { query, groupField, selectedRowId } = props;
  const styles = useStyles();
  const { gap, fontScale } = useLayout();
  const { paddingRight } = useScreenPadding();
  // The columns scroll out to the screen's edge, unless Row detail is beside them.
  const endPadding = selectedRowId ? 0 : paddingRight;
  const [size, setSize] = useState(null);
  const { data: groupCounts, error, refetch } = useGroupCounts(query, groupField.id);
  const columns = useMemo(
    () => listColumns(groupField, groupCounts ?? []),
    [groupField, groupCounts],
  );
  const columnCount = columns.length;
  const layout = useMemo(
    () => size && getBoardLayout({ ...size, columnCount, gap, endPadding, fontScale }),
    [size, columnCount, gap, endPadding, fontScale],
  );

  function storeSize({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can report an empty layout.
    if (width > 0) setSize({ width, height });
  }

  if (error) {
    const message = getErrorMessage(error);
    return <ErrorState title="Couldn’t load the cards" message={message} onRetry={refetch} />;
  }
  return (
    <View
      testID="card-board"
      onLayout={storeSize}
      style={[styles.fill, { marginRight: -endPadding }]}
    >
      {layout && groupCounts && <BoardViewport {...props} columns={columns} layout={layout} />}
    </View>
  );
}

const useStyles = createStyles(() => ({ fill: { flex: 1 } }));
