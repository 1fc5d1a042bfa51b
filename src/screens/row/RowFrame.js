import { View } from 'react-native';
import { Screen } from '../../components/shell/Screen.js';
import { useBottomInset, useScreenPadding } from '../../components/shell/screenInsets.js';
import { AppText, Card, FormScroll, IconButton } from '../../components/ui/index.js';
import { createStyles, useLayout, useTheme } from '../../theme/index.js';

// `isPane` selects a card beside or over the table; otherwise Row detail is a whole screen.

/** The header and surface of Row detail in every state. */
export function RowFrame({ isPane, title, subtitle, actions, onClose, children }) {
  const { sizes } = useTheme();
  const styles = useStyles();
  if (!isPane) {
    return (
      <Screen
        title={title}
        subtitle={subtitle}
        actions={actions}
        onBack={onClose}
        maxWidth={sizes.dialog}
      >
        {children}
      </Screen>
    );
  }

  return (
    <Card padding="none" testID="row-detail" style={styles.pane}>
      <View style={styles.header}>
        <View style={styles.titles}>
          {typeof title === 'string' ? (
            <AppText variant="section" role="heading" numberOfLines={2}>
              {title}
            </AppText>
          ) : (
            title
          )}
          {subtitle ? (
            <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
        <IconButton icon="close" accessibilityLabel="Close row" onPress={() => onClose()} />
      </View>
      {children}
    </Card>
  );
}

/** Scrolls notices and `RowSection`s above a pinned `footer`. */
export function RowScroll({ isPane, scrollRef, contentRef, footer, children, ...scrollProps }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { gap } = useLayout();
  const bottomInset = useBottomInset();
  const { paddingBottom } = useScreenPadding();
  return (
    <FormScroll
      {...scrollProps}
      ref={scrollRef}
      footer={footer}
      bottomInset={bottomInset}
      bottomOffset={paddingBottom}
      showsVerticalScrollIndicator={isPane}
      footerStyle={isPane && styles.paneFooter}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={isPane ? [styles.paneContent, { gap: spacing.lg }] : { gap, paddingBottom: gap }}
      >
        {children}
      </View>
    </FormScroll>
  );
}

/** One block of the row's content: a card on a screen, and plain inside the pane's own card. */
export function RowSection({ isPane, children }) {
  return isPane ? <View>{children}</View> : <Card>{children}</Card>;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  pane: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingRight: spacing.xs },
  paneContent: { padding: spacing.lg, paddingTop: spacing.xs },
  paneFooter: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
