import { listApplicableConditions } from '@fieldstone/domain';
import { ScrollView } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { Button, Chip } from '../ui/index.js';
import { useValueFormatter } from '../values/formatValue.js';
import { describeCondition } from './describeCondition.js';

const maximumChipWidth = 320;

/** One line of removable chips for the view's conditions. Without any it renders nothing. */
export function FilterChips({ fields, view, onChange, style, contentStyle }) {
  const styles = useStyles();
  const formatValue = useValueFormatter();
  const conditions = listApplicableConditions(view.conditions, fields);
  if (conditions.length === 0) return null;

  function renderChip(condition, index) {
    const field = fields.find(({ id }) => id === condition.fieldId);
    return (
      <Chip
        key={index}
        tone="info"
        label={describeCondition(condition, field, formatValue)}
        onRemove={() => onChange({ conditions: conditions.filter((other) => other !== condition) })}
        style={styles.chip}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.chips, contentStyle]}
    >
      {conditions.map(renderChip)}
      {conditions.length > 1 && (
        <Button variant="text" label="Clear all" onPress={() => onChange({ conditions: [] })} />
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: 'center', gap: spacing.sm },
  chip: { maxWidth: maximumChipWidth },
}));
