import { fieldTypes } from '@fieldstone/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components/ui/index.js';
import { getFieldTypeIcon } from '../../../components/values/fieldTypeIcons.js';
import { createStyles, useLayout, useTheme } from '../../../theme/index.js';

const minimumOptionWidth = 84;

const typeCount = Object.keys(fieldTypes).length;

/** Returns the column count that fits `width` and fills the rows most evenly. */
function getColumnCount(width, fontScale) {
  const maximumCount = Math.max(2, Math.floor(width / (minimumOptionWidth * fontScale)));
  return Math.ceil(typeCount / Math.ceil(typeCount / maximumCount));
}

export function TypePicker({ value, onChange }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { fontScale } = useLayout();
  const [width, setWidth] = useState(null);
  const columnCount = getColumnCount(width, fontScale);
  const optionWidth = width && Math.floor((width + spacing.xs) / columnCount - spacing.xs);
  return (
    <View
      role="radiogroup"
      accessibilityLabel="Type"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.options}
    >
      {Object.entries(fieldTypes).map(([type, { label }]) => {
        const isSelected = type === value;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={type}
            role="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[
              styles.option,
              { width: optionWidth || minimumOptionWidth * fontScale },
              isSelected && styles.selected,
            ]}
          >
            <Icon name={getFieldTypeIcon(type)} size="lg" color={color} />
            <AppText variant="metadataStrong" color={color} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.selected },
}));
