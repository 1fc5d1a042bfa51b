import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Badge } from './Badge.js';
import { Icon } from './Icon.js';
import { SlidingIndicator, useItemLayouts } from './SlidingIndicator.js';
import { Touchable } from './Touchable.js';

/**
 * Selects one of `options: [{value, label, icon?, badgeCount?, isLabelHidden?}]`.
 * Segments share the available width. `isTabList` announces them as tabs instead of radio buttons.
 */
export function SegmentedControl({
  options,
  value,
  onChange,
  isTabList = false,
  disabled = false,
  accessibilityLabel,
  style,
}) {
  const styles = useStyles();
  const [layouts, recordLayout] = useItemLayouts();

  return (
    <View style={[styles.track, disabled && styles.disabled, style]}>
      <View
        role={isTabList ? 'tablist' : 'radiogroup'}
        accessibilityLabel={accessibilityLabel}
        style={styles.segments}
      >
        {layouts[value] && <SlidingIndicator layout={layouts[value]} style={styles.indicator} />}
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'accentText' : 'textSecondary';
          const roleProps = isTabList
            ? { role: 'tab', 'aria-selected': isSelected }
            : { role: 'radio', 'aria-checked': isSelected };
          return (
            <Touchable
              key={option.value}
              {...roleProps}
              accessibilityLabel={option.label}
              accessibilityHint={option.badgeHint}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              onLayout={(event) => recordLayout(option.value, event)}
              style={styles.segment}
            >
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              {!option.isLabelHidden && (
                <AppText variant="button" color={color} align="center" style={styles.label}>
                  {option.label}
                </AppText>
              )}
              <Badge count={option.badgeCount} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const trackInset = 3;

const useStyles = createStyles(({ colors, isDark, opacities, radii, shadows, sizes, spacing }) => ({
  track: {
    paddingHorizontal: trackInset,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  disabled: { opacity: opacities.disabled },
  segments: { flexDirection: 'row' },
  indicator: {
    top: trackInset,
    bottom: trackInset,
    borderRadius: radii.segment,
    backgroundColor: isDark ? colors.muted : colors.card,
    boxShadow: shadows.control,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
}));
