import { roles } from '@fieldstone/domain';
import { View } from 'react-native';
import { formatCount } from '../../components/format/formatCount.js';
import { AppText, FormField, Icon, TextField, Touchable } from '../../components/ui/index.js';
import { createStyles } from '../../theme/index.js';
import { roleDetails } from '../../components/members/roleDetails.js';

function RoleOption({ role, isSelected, onPress }) {
  const styles = useStyles();
  const { label, description } = roleDetails[role];
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accentText' : 'textSecondary'}
      />
      <View style={styles.fill}>
        <AppText variant="itemTitle">{label}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

export function InviteForm({ text, onChangeText, emailCount, error, role, onChangeRole }) {
  const styles = useStyles();
  return (
    <>
      <TextField
        label="E-mail addresses"
        placeholder="name@example.com"
        value={text}
        onChangeText={onChangeText}
        error={error}
        hint={
          emailCount > 1
            ? formatCount(emailCount, 'address', 'addresses')
            : 'Type or paste one or many, separated by commas, spaces or new lines.'
        }
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
      />
      <FormField label="Role">
        <View role="radiogroup" accessibilityLabel="Role" style={styles.options}>
          {roles.map((option) => (
            <RoleOption
              key={option}
              role={option}
              isSelected={option === role}
              onPress={() => onChangeRole(option)}
            />
          ))}
        </View>
      </FormField>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selectedOption: { borderColor: colors.selectedBorder, backgroundColor: colors.selected },
  fill: { flex: 1 },
}));
