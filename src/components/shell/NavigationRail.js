import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../theme/index.js';
import { Logo } from '../brand/Logo.js';
import { AppText, Avatar, Badge, Icon, Touchable } from '../ui/index.js';

function RailItem({ item, isActive, onPress }) {
  const styles = useStyles();
  const color = isActive ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      accessibilityLabel={item.label}
      accessibilityHint={item.badgeHint}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Icon name={isActive ? item.activeIcon : item.icon} size="lg" color={color} />
        <Badge count={item.badgeCount} style={styles.badge} />
      </View>
      <AppText variant="metadataStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {item.label}
      </AppText>
    </Touchable>
  );
}

/** The navigation of medium and wide widths. The account item is the user's avatar at the bottom. */
export function NavigationRail({ items, activeKey, onSelect, user }) {
  const { sizes, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAccountActive = activeKey === 'account';
  const frame = {
    width: sizes.rail + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top + spacing.md,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  return (
    <View role="tablist" style={[styles.rail, frame]}>
      <View style={styles.logo}>
        <Logo />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.items}>
        {items
          .filter((item) => item.key !== 'account')
          .map((item) => (
            <RailItem
              key={item.key}
              item={item}
              isActive={item.key === activeKey}
              onPress={() => onSelect(item.key)}
            />
          ))}
      </ScrollView>
      <Touchable
        role="tab"
        accessibilityLabel="Account"
        aria-selected={isAccountActive}
        onPress={() => onSelect('account')}
        style={[styles.account, isAccountActive && styles.activeAccount]}
      >
        <Avatar name={user.displayName ?? user.email} colorKey={user.id} size={40} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  rail: { backgroundColor: colors.page },
  logo: { height: sizes.header, alignItems: 'center', justifyContent: 'center' },
  items: { gap: spacing.sm, paddingTop: spacing.lg },
  item: { alignItems: 'center', gap: spacing.xxs, padding: spacing.xs, borderRadius: radii.row },
  pill: {
    width: 56,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  activePill: { backgroundColor: colors.selected },
  badge: { position: 'absolute', top: -spacing.xs, left: spacing.xxxl },
  account: {
    alignSelf: 'center',
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.round,
  },
  activeAccount: { borderColor: colors.accentText },
}));
