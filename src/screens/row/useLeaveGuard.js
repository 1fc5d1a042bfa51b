import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { Keyboard } from 'react-native';
import { useConfirm } from '../../components/ui/index.js';

const discardQuestion = {
  title: 'Leave without saving?',
  message: 'Some of what you entered can’t be saved. Copy it first if you still need it.',
  confirmLabel: 'Discard and leave',
  cancelLabel: 'Stay',
  isDestructive: true,
};

function getSaveQuestion(rowTitle) {
  return {
    title: 'Save your changes?',
    message: `What you entered in ${rowTitle ? `“${rowTitle}”` : 'this row'} isn’t saved yet.`,
    confirmLabel: 'Save changes',
    alternative: { label: 'Discard changes', isDestructive: true },
    cancelLabel: 'Keep editing',
  };
}

/**
 * Returns `confirmLeave()`, which resolves to true once unsaved input is saved or discarded.
 * Navigation that removes the screen, as Android's back button and the iOS swipe do, asks it too.
 */
export function useLeaveGuard({ form, saveRow, waitForSave, rowTitle }) {
  const confirm = useConfirm();
  const navigation = useNavigation();

  async function confirmLeave() {
    // The input of a running save still counts as unsaved, and would be offered for saving twice.
    await waitForSave();
    const { hasChanges, hasUnsavedInput } = form.getSnapshot();
    if (hasUnsavedInput) {
      Keyboard.dismiss();
      const answer = await confirm(hasChanges ? getSaveQuestion(rowTitle) : discardQuestion);
      if (answer === false) return false;
      if (answer === true && hasChanges) return (await saveRow()) !== null;
    }
    form.discardDraft();
    return true;
  }

  usePreventRemove(form.hasUnsavedInput, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });

  return confirmLeave;
}
