import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { AppText, Icon, Touchable } from '../ui/index.js';

/** Wrapping chips over `options: [{value, label, color?}]`, as checkboxes or radio buttons. */
export function OptionChips({ options, role, selectedValues, onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {options.map((option) => (
        <OptionChip
          key={option.value}
          option={option}
          role={role}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </View>
  );
}

function OptionChip({ option: { label, color }, role, isSelected, onPress }) {
  const { getAccent } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {role === 'checkbox' && (
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size="sm"
            color={color ? getAccent(color).text : 'textSecondary'}
          />
        )}
        <AppText
          variant="secondaryStrong"
          color={isSelected ? 'accentText' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.segment,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.selectedBorder, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
