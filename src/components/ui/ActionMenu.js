import { useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyles, useLayout } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/**
 * A button that opens `actions: [{label, icon?, description?, isDestructive?, isSelected?, disabled?,
 * onPress}]` as an anchored menu, or as a sheet named `title` on compact widths. Falsy entries are
 * skipped. `renderAnchor(openMenu)` replaces the default icon button.
 */
export function ActionMenu({
  actions,
  title,
  accessibilityLabel = 'More actions',
  icon = 'dots-vertical',
  renderAnchor,
  style,
}) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  // Paper ignores the reduced-motion setting under a custom theme. Its menu takes 250 ms at scale 1.
  const animationScale = useReducedMotion() ? 0 : 0.6;
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = () => setIsOpen(true);
  const closeMenu = () => setIsOpen(false);

  const rows = actions.filter(Boolean).map((action, index) => (
    <ListRow
      key={index}
      role="menuitem"
      accessibilityLabel={action.label}
      title={action.label}
      subtitle={action.description}
      icon={action.icon}
      isDestructive={action.isDestructive}
      isSelected={action.isSelected}
      disabled={action.disabled}
      trailing={action.isSelected && <Icon name="check" color="accentText" />}
      onPress={() => {
        closeMenu();
        action.onPress();
      }}
    />
  ));

  return (
    <View style={style}>
      {renderAnchor ? (
        renderAnchor(openMenu)
      ) : (
        <IconButton icon={icon} accessibilityLabel={accessibilityLabel} onPress={openMenu} />
      )}
      {isCompact && (
        <Sheet
          visible={isOpen}
          title={title ?? accessibilityLabel}
          onDismiss={closeMenu}
          contentStyle={styles.sheetContent}
        >
          {rows}
        </Sheet>
      )}
      {/* A closed Menu runs its exit animation and takes focus on mount, so it mounts only when open. */}
      {!isCompact && isOpen && (
        <View style={styles.menuAnchor}>
          <Menu
            visible
            onDismiss={closeMenu}
            anchor={<View style={styles.anchorLine} />}
            mode="flat"
            theme={{ animation: { scale: animationScale } }}
            contentStyle={styles.menu}
          >
            {rows}
          </Menu>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  sheetContent: { gap: 0, paddingLeft: spacing.sm, paddingRight: spacing.sm },
  menuAnchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  anchorLine: { height: 1 },
  menu: {
    width: 280,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
}));
