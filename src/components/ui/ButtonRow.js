import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';

/** Lays out buttons in a row that wraps. They align right, or share the width when `isStretched`. */
export function ButtonRow({ isStretched = false, style, children }) {
  const styles = useStyles();
  const buttons = children?.type === Fragment ? children.props.children : children;
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        buttons,
        (button) =>
          button && <View style={[styles.cell, isStretched && styles.stretched]}>{button}</View>,
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
  cell: { minWidth: 104, maxWidth: '100%' },
  stretched: { flexGrow: 1 },
}));
