import { limits } from '@fieldstone/domain';
import { Platform, View } from 'react-native';

import { getNumberKeyboardType } from '../../../components/inputs/numberText.js';
import { AppText, SelectField, TextField } from '../../../components/ui/index.js';
import { useValueFormatter } from '../../../components/values/formatValue.js';
import { createStyles } from '../../../theme/index.js';

const asEntered = 'asEntered';
const exampleNumber = 12.3456789;
const decimalCounts = Array.from({ length: limits.numberDecimals + 1 }, (_, count) => count);

export function NumberOptions({ form, errors, usage, onChange }) {
  const styles = useStyles();
  const formatValue = useValueFormatter();
  const decimalOptions = decimalCounts.map((decimals) => ({
    value: decimals,
    label: `${decimals}  (${formatValue({ type: 'number', options: { decimals } }, exampleNumber)})`,
  }));

  const getInputProps = (name) => ({
    value: form[name],
    error: errors[name],
    onChangeText: (text) => onChange({ [name]: text }),
    autoCapitalize: 'none',
    autoCorrect: false,
    style: styles.column,
  });
  const limitProps = { placeholder: 'None', keyboardType: getNumberKeyboardType({}, Platform.OS) };

  return (
    <>
      <View style={styles.columns}>
        <SelectField
          label="Decimal places"
          options={[{ value: asEntered, label: 'As entered' }, ...decimalOptions]}
          isSearchable={false}
          value={form.decimals ?? asEntered}
          onChange={(value) => onChange({ decimals: value === asEntered ? null : value })}
          style={styles.column}
        />
        <TextField label="Unit" placeholder="kg, €, kWh" {...getInputProps('unit')} />
      </View>
      <View style={styles.columns}>
        <TextField label="Minimum" {...limitProps} {...getInputProps('min')} />
        <TextField label="Maximum" {...limitProps} {...getInputProps('max')} />
      </View>
      {usage?.valueCount > 0 && (
        <AppText variant="metadata" color="textSecondary">
          Saved numbers keep all their digits, and stay even if they are outside the range.
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
}));
