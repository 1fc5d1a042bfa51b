import { useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '../../../adapters/AdapterContext.js';
import { AppText, Button, IconButton, SwitchRow, TextField } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';
import { ChoiceList } from './ChoiceList.js';
import { appendChoices } from './choices.js';
import { ChoiceSuggestions } from './ChoiceSuggestions.js';
import { readListForm } from './listForm.js';
import { PasteChoicesSheet } from './PasteChoicesSheet.js';
import { RemovedChoicesNotice } from './RemovedChoicesNotice.js';

export function ListOptions({ form, errors, field, usage, onChange }) {
  const styles = useStyles();
  const { createId } = useAdapters();
  const { choices, multiple, newChoice } = form;
  const [isPasting, setIsPasting] = useState(false);
  const [addedId, setAddedId] = useState();
  const changeChoices = (changedChoices) => onChange({ choices: changedChoices });
  const addLabels = (labels) => changeChoices(appendChoices(choices, labels, createId));

  function addTypedChoice() {
    if (!newChoice || errors.newChoice) return;
    onChange({ choices: readListForm(form).options.choices, newChoice: null });
    setAddedId(newChoice.id);
  }

  return (
    <>
      <SwitchRow
        label="Allow several choices"
        description="A row can have more than one of them."
        value={multiple}
        onValueChange={(value) => onChange({ multiple: value })}
      />
      <View style={styles.choices}>
        <View style={styles.header}>
          <AppText variant="label" color="textSecondary" style={styles.fill}>
            Choices{choices.length > 0 && ` · ${choices.length.toLocaleString()}`}
          </AppText>
          <Button
            label="Paste many"
            icon="content-paste"
            variant="text"
            onPress={() => setIsPasting(true)}
          />
        </View>
        {field && field.type !== 'list' && usage?.valueCount > 0 && (
          <ChoiceSuggestions {...{ field, choices, multiple }} onAdd={addLabels} />
        )}
        <ChoiceList choices={choices} usage={usage} revealedId={addedId} onChange={changeChoices} />
        <TextField
          accessibilityLabel="New choice"
          placeholder={choices.length > 0 ? 'Add a choice' : 'Add the first choice'}
          value={newChoice?.label ?? ''}
          error={errors.newChoice}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(label) =>
            onChange({ newChoice: { id: newChoice?.id ?? createId(), label } })
          }
          onSubmitEditing={addTypedChoice}
          trailing={
            <IconButton
              icon="plus"
              color="accentText"
              accessibilityLabel="Add choice"
              disabled={!newChoice?.label.trim()}
              onPress={addTypedChoice}
              style={styles.addButton}
            />
          }
        />
        {field && usage && (
          <RemovedChoicesNotice {...{ field, usage, choices }} onChange={changeChoices} />
        )}
      </View>
      {isPasting && (
        <PasteChoicesSheet
          choices={choices}
          onAdd={addLabels}
          onClose={() => setIsPasting(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  choices: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  fill: { flex: 1 },
  addButton: { marginRight: -spacing.md },
}));
