import { fieldTypes } from '@fieldstone/domain';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components/ui/index.js';
import { getFieldTypeIcon } from '../../../components/values/fieldTypeIcons.js';
import { createStyles, useLayout } from '../../../theme/index.js';

const minimumOptionWidth = 54;

export function TypePicker({ value, onChange }) {
  const styles = useStyles();
  const { fontScale } = useLayout();
  return (
    <View role="radiogroup" accessibilityLabel="Type" style={styles.options}>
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
              { minWidth: minimumOptionWidth * fontScale },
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
    flexGrow: 1,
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
