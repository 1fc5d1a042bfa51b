import { limits, validateKeyLabel } from '@fieldstone/domain';
import { useState } from 'react';
import {
  Banner,
  Button,
  FormField,
  SegmentedControl,
  Sheet,
  TextField,
  useConfirm,
} from '../../../components/ui/index.js';
import { createApiKey } from '../../../data/admin/adminCommands.js';
import { useAdminCommand } from '../../../data/admin/useAdminQuery.js';
import { describeAccess } from './describeKey.js';
import { WorkspaceScopeField } from './WorkspaceScopeField.js';

const accessOptions = [true, false].map((isReadOnly) => ({
  value: isReadOnly,
  label: describeAccess({ isReadOnly }),
  icon: isReadOnly ? 'eye-outline' : 'pencil-outline',
}));

const discardQuestion = {
  title: 'Discard this key?',
  message: 'It hasn’t been created yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** The form starts with the least access. Mount it while it is open. */
export function NewKeySheet({ onCreated, onDismiss }) {
  const confirm = useConfirm();
  const { run, isRunning, errorMessage } = useAdminCommand(createApiKey);
  const [label, setLabel] = useState('');
  const [isReadOnly, setIsReadOnly] = useState(true);
  const [selection, setSelection] = useState({ scope: 'chosen', workspaces: [] });
  const [isSubmitted, setIsSubmitted] = useState(false);

  const workspaceIds = selection.scope === 'all' ? null : selection.workspaces.map(({ id }) => id);
  const labelProblem = validateKeyLabel(label)?.reason;
  const scopeProblem = workspaceIds?.length === 0 && 'Choose at least one workspace';

  async function submitKey() {
    setIsSubmitted(true);
    if (isRunning || labelProblem || scopeProblem) return;
    const { isOk, result } = await run({ label, isReadOnly, workspaceIds });
    if (isOk) onCreated(result);
  }

  async function confirmDismiss() {
    if (isRunning) return;
    const isEmpty = label.trim() === '' && selection.workspaces.length === 0;
    if (isEmpty || (await confirm(discardQuestion))) onDismiss();
  }

  return (
    <Sheet
      title="New API key"
      onDismiss={confirmDismiss}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={confirmDismiss} />
          <Button label="Create key" loading={isRunning} onPress={submitKey} />
        </>
      }
    >
      {errorMessage && (
        <Banner tone="error" title="The key wasn’t created" message={errorMessage} />
      )}
      <TextField
        label="Label"
        value={label}
        onChangeText={setLabel}
        placeholder="Such as Finance export"
        hint="Members see this name on the changes that the key makes."
        error={isSubmitted && labelProblem}
        maxLength={limits.nameLength}
        returnKeyType="done"
        autoFocus
      />
      <FormField
        label="Access"
        hint={
          isReadOnly
            ? 'Reads tables, rows and files.'
            : 'Reads tables, rows and files, and adds, changes and deletes rows.'
        }
      >
        <SegmentedControl
          accessibilityLabel="Access"
          options={accessOptions}
          value={isReadOnly}
          onChange={setIsReadOnly}
        />
      </FormField>
      <WorkspaceScopeField
        value={selection}
        error={isSubmitted && scopeProblem}
        onChange={setSelection}
      />
    </Sheet>
  );
}
