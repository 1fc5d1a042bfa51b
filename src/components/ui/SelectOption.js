import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Pill } from './Pill.js';
import { Touchable } from './Touchable.js';

/** The default rendering of a SelectField option: a pill when it has a `color`, otherwise text. */
export function OptionLabel({ option }) {
  const styles = useStyles();
  if (option.color) return <Pill label={option.label} color={option.color} />;
  return (
    <View style={styles.label}>
      {option.icon && <Icon name={option.icon} />}
      <AppText numberOfLines={2} style={styles.shrinkable}>
        {option.label}
      </AppText>
    </View>
  );
}

export function SelectOption({ option, isSelected, isMultiple, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      accessibilityLabel={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={[styles.option, isSelected && !isMultiple && styles.selected]}
    >
      {isMultiple && (
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'accentText' : 'textSecondary'}
        />
      )}
      <View style={styles.content}>
        {children}
        {option.description && (
          <AppText variant="metadata" color="textSecondary">
            {option.description}
          </AppText>
        )}
      </View>
      {isSelected && !isMultiple && <Icon name="check" color="accentText" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.segment,
  },
  selected: { backgroundColor: colors.selected },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
}));
