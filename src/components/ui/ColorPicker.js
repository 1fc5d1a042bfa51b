import { accentColors } from '@fieldstone/domain';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** Selects one of the accent colours; `value` and `onChange` use the stored hex value. */
export function ColorPicker({ value, onChange, accessibilityLabel = 'Colour', style }) {
  const { getAccent } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={[styles.row, style]}>
      {accentColors.map((color) => {
        const accent = getAccent(color);
        const isSelected = color === value;
        return (
          <Touchable
            key={color}
            role="radio"
            accessibilityLabel={accent.name}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={[styles.ring, isSelected && { borderColor: accent.text }]}
          >
            <View style={[styles.swatch, { backgroundColor: accent.fill }]}>
              {isSelected && <Icon name="check" color="onFill" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.round,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
}));
