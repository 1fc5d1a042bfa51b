import { formatCount } from '../../components/format/formatCount.js';
import { Badge, Icon, Touchable } from '../../components/ui/index.js';
import { createStyles } from '../../theme/index.js';

export function JumpToLatestButton({ unreadCount, onPress }) {
  const styles = useStyles();
  const countText = unreadCount > 0 ? `, ${formatCount(unreadCount, 'unread message')}` : '';
  return (
    <Touchable
      accessibilityLabel={`Jump to latest${countText}`}
      feedback="scale"
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="chevron-down" size="lg" color="text" />
      <Badge count={unreadCount} tone="primary" style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  badge: { position: 'absolute', top: -spacing.md },
}));
