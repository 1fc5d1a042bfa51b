import { createStyles } from '../../theme/index.js';
import { AppText, Icon, Touchable } from '../ui/index.js';

/** An outlined toolbar button that is highlighted, and shows `activeCount`, while it is above 0. */
export function ToolbarButton({ icon, label, isLabelShown = false, activeCount, onPress }) {
  const styles = useStyles();
  const isActive = activeCount > 0;
  const text = [isLabelShown && label, isActive && activeCount].filter(Boolean).join(' · ');
  const color = isActive ? 'accentText' : 'text';
  return (
    <Touchable
      accessibilityLabel={isActive ? `${label}, ${activeCount} active` : label}
      onPress={onPress}
      style={[styles.button, text !== '' && styles.withText, isActive && styles.active]}
    >
      <Icon name={icon} size={22} color={color} />
      {text !== '' && (
        <AppText variant="button" color={color} isTabular>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  withText: { paddingHorizontal: spacing.md },
  active: { borderColor: colors.selectedBorder, backgroundColor: colors.selected },
}));
