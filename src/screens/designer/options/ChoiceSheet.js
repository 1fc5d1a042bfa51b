import { useState } from 'react';

import { Button, ColorPicker, FormField, Sheet, TextField } from '../../../components/ui/index.js';
import { getChoiceProblem } from './choices.js';

/** Renames and recolours a choice. It keeps its id, so rows and filters still match it. */
export function ChoiceSheet({ choice, otherChoices, onSubmit, onDismiss }) {
  const [label, setLabel] = useState(choice.label);
  const [color, setColor] = useState(choice.color);
  const problem = getChoiceProblem(label, otherChoices);

  function submitChoice() {
    if (!problem) onSubmit({ ...choice, label: label.trim(), color });
  }

  return (
    <Sheet
      size="small"
      title="Edit choice"
      onDismiss={onDismiss}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onDismiss} />
          <Button label="Done" disabled={Boolean(problem)} onPress={submitChoice} />
        </>
      }
    >
      <TextField
        label="Choice name"
        hint="Rows that have this choice keep it under its new name."
        value={label}
        error={problem}
        returnKeyType="done"
        onChangeText={setLabel}
        onSubmitEditing={submitChoice}
      />
      <FormField label="Colour">
        <ColorPicker value={color} onChange={setColor} />
      </FormField>
    </Sheet>
  );
}
