import { createStyles } from '../../theme/index.js';
import { AppText, FormField, InputFrame, Switch } from '../ui/index.js';

export function CheckboxInput({ field, value, onChange, formFieldProps, hasError, disabled }) {
  const styles = useStyles();
  return (
    <FormField {...formFieldProps}>
      <InputFrame hasError={hasError} disabled={disabled} style={styles.frame}>
        <Switch
          accessibilityLabel={field.name}
          value={Boolean(value)}
          onValueChange={(isChecked) => onChange(isChecked, {})}
          disabled={disabled}
          style={styles.toggle}
        >
          <AppText color={value ? 'text' : 'textSecondary'}>{value ? 'Yes' : 'No'}</AppText>
        </Switch>
      </InputFrame>
    </FormField>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  frame: { paddingHorizontal: 0 },
  toggle: {
    flex: 1,
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
  },
}));
