import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';

/**
 * Three columns on a wide window. On a medium one the tables sit above the fields, beside the
 * editor; SplitPane would cover the fields there. On a compact one the editor covers both lists.
 * Every pane stays mounted when the width class changes.
 */
export function DesignerPanes({ tables, fields, editor, onCloseEditor }) {
  const styles = useStyles();
  const { isCompact, isWide, gap } = useLayout();
  const isScreenFocused = useIsFocused();
  const areListsCovered = isCompact && Boolean(editor);
  useBackHandler(isScreenFocused && areListsCovered, onCloseEditor);

  return (
    <View style={[styles.panes, { gap }]}>
      <View
        aria-hidden={areListsCovered}
        style={[isWide ? styles.listColumns : styles.listStack, { gap }]}
      >
        {tables}
        {fields}
      </View>
      {editor && (
        <View style={isCompact ? [StyleSheet.absoluteFill, styles.cover] : styles.editor}>
          {editor}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listColumns: { flex: 13, minWidth: 0, flexDirection: 'row' },
  listStack: { flex: 8, minWidth: 0 },
  editor: { flex: 10, minWidth: 0 },
  cover: { backgroundColor: colors.page },
}));
