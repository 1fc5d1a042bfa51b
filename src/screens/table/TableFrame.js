import { View } from 'react-native';

import { useBottomInset } from '../../components/shell/screenInsets.js';
import { Card } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';

/**
 * Arranges a table's parts. A tablet has all of them in one card. A phone has no `tabs`, and its
 * `controls` lie on the page above the card. The tree is the same, so rotation keeps all state.
 */
export function TableFrame({ tabs, controls, children }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.fill, isCompact ? { marginBottom: bottomInset } : styles.surface]}>
      {!isCompact && tabs}
      {controls && (
        <View style={isCompact ? styles.pageControls : styles.cardControls}>{controls}</View>
      )}
      <Card padding="none" style={[styles.fill, !isCompact && styles.nestedCard]}>
        {children}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  fill: { flex: 1 },
  surface: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
  nestedCard: {
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    backgroundColor: 'transparent',
    boxShadow: 'none',
  },
  pageControls: { gap: spacing.sm, marginBottom: spacing.sm },
  cardControls: {
    gap: spacing.sm,
    padding: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
