import { Button } from '../components/ui/Button.js';
import { Sheet } from '../components/ui/Sheet.js';

/** The sheet around an inline calendar, with Cancel and Done. */
export function DatePickerSheet({ title, canConfirm = true, onConfirm, onDismiss, children }) {
  return (
    <Sheet
      size="small"
      title={title}
      onDismiss={onDismiss}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onDismiss} />
          <Button label="Done" disabled={!canConfirm} onPress={onConfirm} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
