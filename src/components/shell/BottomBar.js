import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createStyles } from '../../theme/index.js';
import { AppText, Badge, Icon, SlidingIndicator, Touchable, useItemLayouts } from '../ui/index.js';
import { bottomBarMaximumFontScale, useBottomBarMetrics } from './screenInsets.js';

const maximumItemWidth = 124;
// With more items, equal shares of a phone's width are narrower than the longest labels.
const maximumEqualItemCount = 4;

/** The floating bar of compact widths, for `items: [{key, label, icon, activeIcon, badgeCount?}]`. */
export function BottomBar({ items, activeKey, onSelect }) {
  const styles = useStyles();
  const { bottom } = useBottomBarMetrics();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [layouts, recordLayout] = useItemLayouts();
  if (isKeyboardVisible) return null;

  return (
    <View style={[styles.container, { bottom }]}>
      <View style={[styles.bar, { maxWidth: items.length * maximumItemWidth }]}>
        <View role="tablist" style={styles.items}>
          {layouts[activeKey] && (
            <SlidingIndicator layout={layouts[activeKey]} style={styles.pill} />
          )}
          {items.map((item) => {
            const isActive = item.key === activeKey;
            const color = isActive ? 'accentText' : 'textSecondary';
            return (
              <Touchable
                key={item.key}
                role="tab"
                accessibilityLabel={item.label}
                accessibilityHint={item.badgeHint}
                aria-selected={isActive}
                onPress={() => onSelect(item.key)}
                onLayout={(event) => recordLayout(item.key, event)}
                style={[
                  styles.item,
                  items.length > maximumEqualItemCount ? styles.fittedItem : styles.equalItem,
                ]}
              >
                <View>
                  <Icon name={isActive ? item.activeIcon : item.icon} size="lg" color={color} />
                  <Badge count={item.badgeCount} style={styles.badge} />
                </View>
                <AppText
                  variant="metadataStrong"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={bottomBarMaximumFontScale}
                >
                  {item.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    height: sizes.bottomBar,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  items: { flex: 1, flexDirection: 'row' },
  pill: { top: 0, bottom: 0, borderRadius: radii.round, backgroundColor: colors.selected },
  item: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  equalItem: { flex: 1 },
  fittedItem: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  badge: { position: 'absolute', top: -spacing.xs, left: spacing.lg },
}));
