import { workspaceKinds } from '@fieldstone/domain';
import { View } from 'react-native';
import { createStyles, useLayout } from '../../theme/index.js';
import { AppText, Icon, Touchable } from '../ui/index.js';
import { workspaceKindDetails } from './workspaceKindDetails.js';

const minimumOptionWidth = 62;

export function WorkspaceKindPicker({ value, onChange }) {
  const styles = useStyles();
  const { fontScale } = useLayout();
  return (
    <View role="radiogroup" accessibilityLabel="Kind" style={styles.options}>
      {workspaceKinds.map((kind) => {
        const { label, icon } = workspaceKindDetails[kind];
        const isSelected = kind === value;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={kind}
            role="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={[
              styles.option,
              { flexBasis: minimumOptionWidth * fontScale },
              isSelected && styles.selected,
            ]}
          >
            <Icon name={icon} size="lg" color={color} />
            <AppText variant="button" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.selected },
}));
