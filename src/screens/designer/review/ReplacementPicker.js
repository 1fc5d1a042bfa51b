import { View } from 'react-native';

import { formatCount } from '../../../components/format/formatCount.js';
import { AppText, Pill, SegmentedControl, SelectField } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';
import { findChoiceByLabel } from '../options/choices.js';

const actionOptions = [
  { value: 'move', label: 'Replace it' },
  { value: 'clear', label: 'Clear it' },
];

/**
 * Asks what becomes of the rows that have a removed `choice`.
 *
 * @param {string | null} [props.value] The replacement's id, null to clear, or undefined if open.
 */
export function ReplacementPicker({ choice, rowCount, choices, value, error, onChange }) {
  const styles = useStyles();
  const isClearing = value === null;
  // A conversion always matches a removed choice to a remaining one with the same label.
  const canClear = !findChoiceByLabel(choices, choice.label);

  return (
    <View style={styles.picker}>
      <View style={styles.heading}>
        <Pill label={choice.label} color={choice.color} />
        <AppText variant="itemTitle">
          {rowCount > 0 ? `is in ${formatCount(rowCount, 'row')}` : 'may be in other rows'}
        </AppText>
      </View>
      {canClear && choices.length > 0 && (
        <SegmentedControl
          accessibilityLabel={`Rows with ${choice.label}`}
          options={actionOptions}
          value={isClearing ? 'clear' : 'move'}
          onChange={(action) => onChange(action === 'clear' ? null : undefined)}
        />
      )}
      {isClearing ? (
        <AppText variant="secondary" color="textSecondary">
          “{choice.label}” is cleared wherever it is used. Everything else stays.
        </AppText>
      ) : (
        <SelectField
          accessibilityLabel={`Move ${choice.label} to`}
          placeholder="Move to another choice"
          options={choices.map(({ id, label, color }) => ({ value: id, label, color }))}
          value={value ?? null}
          error={value ? null : error}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  picker: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.row,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
