import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirm } from '../../../components/ui/index.js';

/**
 * Returns `confirmLeave()`, which resolves to true once the edits are saved or discarded.
 * Navigation that removes the screen asks it too. Without `saveField` they can only be discarded.
 */
export function useFieldLeaveGuard({ form, saveField }) {
  const confirm = useConfirm();
  const navigation = useNavigation();

  async function confirmLeave() {
    if (!form.isEdited) return true;
    const subject = form.values.name ? `“${form.values.name}”` : 'this field';
    const discard = { label: 'Discard changes', isDestructive: true };
    const answer = await confirm({
      message: `Your changes to ${subject} aren’t saved yet.`,
      cancelLabel: 'Keep editing',
      ...(saveField
        ? { title: 'Save your changes?', confirmLabel: 'Save changes', alternative: discard }
        : { title: 'Leave without saving?', confirmLabel: discard.label, isDestructive: true }),
    });
    if (answer === false) return false;
    if (answer === true && saveField) return saveField();
    form.discardEdits();
    return true;
  }

  usePreventRemove(form.isEdited, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });

  return confirmLeave;
}
