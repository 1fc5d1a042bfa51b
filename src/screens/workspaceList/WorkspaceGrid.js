import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useBottomInset } from '../../components/shell/screenInsets.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { useTileColumnCount } from './useTileColumnCount.js';

/** A virtualized grid. Each cell carries half of the gap, and the list extends by that much. */
export function WorkspaceGrid({ workspaces, renderTile, header, emptyState }) {
  const styles = useStyles();
  const { gap } = useLayout();
  const columnCount = useTileColumnCount();
  const bottomInset = useBottomInset();
  const cellPadding = { paddingHorizontal: gap / 2, paddingBottom: gap };

  return (
    <View style={[styles.fill, { marginHorizontal: -gap / 2 }]}>
      <FlashList
        data={workspaces}
        numColumns={columnCount}
        keyExtractor={(workspace) => workspace.id}
        renderItem={({ item }) => (
          <View style={[styles.cell, cellPadding]}>{renderTile(item)}</View>
        )}
        ListHeaderComponent={header ? <View style={[cellPadding, { gap }]}>{header}</View> : null}
        ListEmptyComponent={<View style={cellPadding}>{emptyState}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
  cell: { flexGrow: 1 },
}));
