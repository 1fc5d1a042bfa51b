import { findOperator, listOperators } from '@fieldstone/domain';
import { createStyles } from '../../theme/index.js';
import { ActionMenu, AppText, Icon, IconButton, Touchable } from '../ui/index.js';
import { OperandInput } from './OperandInput.js';
import { RuleCard } from './RuleCard.js';

// "is" alone does not tell a date's menu apart from "is on".
const periodMenuLabel = 'is today, this week, overdue…';

/** Edits one condition of `field`. Its value may be incomplete. */
export function ConditionEditor({ field, condition, onChange, onRemove, autoFocus }) {
  const styles = useStyles();
  const operator = findOperator(field, condition.operator);

  const actions = listOperators(field).map(({ name, label, operand }) => ({
    label: operand === 'period' ? periodMenuLabel : label,
    isSelected: name === operator.name,
    onPress() {
      const value = operand === operator.operand ? condition.value : null;
      onChange({ ...condition, operator: name, value });
    },
  }));

  function renderOperatorButton(openMenu) {
    return (
      <Touchable
        accessibilityLabel={`Comparison: ${operator.label}`}
        onPress={openMenu}
        style={styles.operator}
      >
        <AppText variant="button" color="accentText" style={styles.operatorLabel}>
          {operator.label}
        </AppText>
        <Icon name="chevron-down" size="sm" color="accentText" />
      </Touchable>
    );
  }

  return (
    <RuleCard
      field={field}
      accessibilityLabel={`Filter on ${field.name}`}
      detail={
        <ActionMenu title={field.name} actions={actions} renderAnchor={renderOperatorButton} />
      }
      actions={
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={`Remove filter on ${field.name}`}
          onPress={onRemove}
        />
      }
    >
      {operator.operand !== 'none' && (
        <OperandInput
          operand={operator.operand}
          field={field}
          value={condition.value}
          onChange={(value) => onChange({ ...condition, value })}
          autoFocus={autoFocus}
        />
      )}
    </RuleCard>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  operator: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  operatorLabel: { flexShrink: 1 },
}));
