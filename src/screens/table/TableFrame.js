import { View } from 'react-native';

import { useBottomInset } from '../../components/shell/screenInsets.js';
import { Card } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';

/**
 * Arranges a table's parts. A tablet has all of them in one card. A phone has no `tabs`, and its
 * `controls` lie on the page above the card. The tree is the same, so rotation keeps all state.
 * With `isContentOnPage`, the children bring their own surfaces and get no card.
 */
export function TableFrame({ tabs, controls, isContentOnPage = false, children }) {
  const styles = useStyles();
  const { isCompact, isShort, gap } = useLayout();
  const isSingleBar = isShort && !isCompact;
  const bottomInset = useBottomInset();
  const hasSharedCard = !isCompact && !isContentOnPage;
  const hasHeaderCard = !isCompact && isContentOnPage;
  return (
    <View
      style={[
        styles.fill,
        isCompact && { marginBottom: bottomInset },
        hasSharedCard && styles.surface,
      ]}
    >
      <View
        style={[
          isSingleBar && styles.singleBar,
          hasHeaderCard && [styles.surface, { marginBottom: gap }],
        ]}
      >
        {!isCompact && tabs && (
          <View
            style={[
              styles.tabs,
              isSingleBar && styles.inlineTabs,
              isSingleBar && hasHeaderCard && styles.undivided,
            ]}
          >
            {tabs}
          </View>
        )}
        {controls && (
          <View
            style={[
              isCompact ? styles.pageControls : styles.cardControls,
              isSingleBar && styles.inlineControls,
              hasHeaderCard && styles.undivided,
            ]}
          >
            {controls}
          </View>
        )}
      </View>
      {isContentOnPage ? (
        children
      ) : (
        <Card padding="none" style={[styles.fill, !isCompact && styles.nestedCard]}>
          {children}
        </Card>
      )}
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
  tabs: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  undivided: { borderBottomWidth: 0 },
  singleBar: { flexDirection: 'row' },
  inlineTabs: { flex: 1, justifyContent: 'flex-end' },
  inlineControls: { flex: 2, padding: spacing.xs, paddingRight: spacing.sm },
  pageControls: { gap: spacing.sm, marginBottom: spacing.sm },
  cardControls: {
    gap: spacing.sm,
    padding: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
