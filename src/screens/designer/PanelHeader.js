import { View } from 'react-native';

import { AppText } from '../../components/ui/index.js';
import { createStyles } from '../../theme/index.js';

/** The heading of one of the designer's cards. `children` are its buttons. */
export function PanelHeader({ leading, title, subtitle, children }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <AppText variant="section" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="metadata" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row' },
}));
