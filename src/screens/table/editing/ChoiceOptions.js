import { ScrollView } from 'react-native';

import { AppText, FormField } from '../../../components/ui/index.js';
import { OptionLabel, SelectOption } from '../../../components/ui/SelectOption.js';
import { createStyles } from '../../../theme/index.js';

const maximumChoiceCount = 12;
const clearOption = { label: 'None' };

/** Longer lists need the search of the field's regular input. */
export function canListChoices({ type, options: { choices = [] } }) {
  return type === 'list' && choices.length > 0 && choices.length <= maximumChoiceCount;
}

/** The choices of a list field, all in view, so that choosing takes one press. */
export function ChoiceOptions({ field, value, error, onChange }) {
  const styles = useStyles();
  const { choices, multiple } = field.options;
  const selectedIds = [value ?? []].flat();

  function toggleChoice(choiceId) {
    const choiceIds = selectedIds.includes(choiceId)
      ? selectedIds.filter((id) => id !== choiceId)
      : [...selectedIds, choiceId];
    onChange(choiceIds.length > 0 ? choiceIds : null);
  }

  return (
    <FormField error={error} style={styles.shrinkable}>
      <ScrollView alwaysBounceVertical={false}>
        {choices.map((choice) => (
          <SelectOption
            key={choice.id}
            option={choice}
            isMultiple={multiple}
            isSelected={selectedIds.includes(choice.id)}
            onPress={() => (multiple ? toggleChoice(choice.id) : onChange(choice.id))}
          >
            <OptionLabel option={choice} />
          </SelectOption>
        ))}
        {!multiple && !field.required && selectedIds.length > 0 && (
          <SelectOption option={clearOption} isSelected={false} onPress={() => onChange(null)}>
            <AppText variant="secondary" color="textSecondary">
              {clearOption.label}
            </AppText>
          </SelectOption>
        )}
      </ScrollView>
    </FormField>
  );
}

const useStyles = createStyles(() => ({ shrinkable: { flexShrink: 1 } }));
