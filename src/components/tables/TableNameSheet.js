import { getNameProblem } from '@fieldstone/domain';
import { useState } from 'react';

import { Button, Sheet, TextField } from '../ui/index.js';

/**
 * Asks for a table's name. `onSubmit(name)` may resolve to the outcome of a command, whose
 * `errorMessage` is then shown. The caller closes the sheet after a success.
 */
export function TableNameSheet({
  visible = true,
  title,
  initialName = '',
  submitLabel,
  onSubmit,
  onDismiss,
}) {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [wasVisible, setWasVisible] = useState(visible);

  if (visible !== wasVisible) {
    setWasVisible(visible);
    setName(initialName);
    setErrorMessage(null);
  }

  function changeName(text) {
    setName(text);
    setErrorMessage(null);
  }

  async function submitName() {
    if (isSubmitting) return;
    const problem = getNameProblem(name.trim());
    setErrorMessage(problem);
    if (problem) return;
    setIsSubmitting(true);
    const outcome = await onSubmit(name.trim());
    setIsSubmitting(false);
    setErrorMessage(outcome?.errorMessage ?? null);
  }

  return (
    <Sheet
      visible={visible}
      size="small"
      title={title}
      onDismiss={onDismiss}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onDismiss} />
          <Button label={submitLabel} loading={isSubmitting} onPress={submitName} />
        </>
      }
    >
      <TextField
        label="Table name"
        placeholder="For example, Visits"
        value={name}
        error={errorMessage}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
