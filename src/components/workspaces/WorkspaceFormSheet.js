import { getNameProblem } from '@fieldstone/domain';
import { useState } from 'react';
import { useCommand } from '../../data/runtime/useCommand.js';
import { createWorkspace, updateWorkspace } from '../../data/workspaces/workspaceCommands.js';
import { createStyles } from '../../theme/index.js';
import {
  Banner,
  Button,
  ColorPicker,
  FormField,
  Sheet,
  TextField,
  useConfirm,
} from '../ui/index.js';
import { WorkspaceIcon } from './WorkspaceIcon.js';
import { WorkspaceKindPicker } from './WorkspaceKindPicker.js';

/**
 * Edits `workspace`, or creates one from its defaults when it has no `id`. Mount it while open.
 * An edit sends only what the user changed, so it keeps another owner's concurrent change.
 */
export function WorkspaceFormSheet({ workspace, onCreated, onClose }) {
  const styles = useStyles();
  const confirm = useConfirm();
  const isNew = !workspace.id;
  const save = useCommand(isNew ? createWorkspace : updateWorkspace);
  const [changes, setChanges] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const values = { ...workspace, ...changes };
  const nameProblem = getNameProblem(values.name);
  const changeValues = (change) => setChanges((previous) => ({ ...previous, ...change }));

  async function submitForm() {
    setIsSubmitted(true);
    if (nameProblem || save.isRunning) return;
    const outcome = await save.run(isNew ? values : { workspaceId: workspace.id, ...changes });
    if (!outcome.isOk) return;
    onClose();
    if (isNew) onCreated(outcome.result);
  }

  async function requestClose() {
    const hasChanges = Object.keys(changes).some((key) => changes[key] !== workspace[key]);
    const canClose =
      !hasChanges ||
      (await confirm({
        title: isNew ? 'Discard this workspace?' : 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet
      title={isNew ? 'New workspace' : 'Edit workspace'}
      size="small"
      onDismiss={requestClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={requestClose} />
          <Button
            label={isNew ? 'Create workspace' : 'Save'}
            loading={save.isRunning}
            onPress={submitForm}
          />
        </>
      }
    >
      <TextField
        label="Name"
        placeholder="Such as Site visits"
        value={values.name}
        onChangeText={(name) => changeValues({ name })}
        error={isSubmitted ? nameProblem : null}
        leading={<WorkspaceIcon workspace={values} size={40} />}
        frameStyle={styles.nameFrame}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <FormField label="Kind">
        <WorkspaceKindPicker value={values.kind} onChange={(kind) => changeValues({ kind })} />
      </FormField>
      <FormField label="Colour">
        <ColorPicker value={values.color} onChange={(color) => changeValues({ color })} />
      </FormField>
      {save.errorMessage && <Banner tone="error" message={save.errorMessage} />}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  nameFrame: { gap: spacing.md, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
}));
