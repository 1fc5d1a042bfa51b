import { useState } from 'react';
import { ConfirmProvider } from './ConfirmDialog.js';
import { ModalHost } from './ModalHost.js';
import { ToastProvider } from './Toast.js';

/** Provides `useToast` and `useConfirm` to screens and to sheets, and draws both above the sheets. */
export function OverlayProvider({ children }) {
  const [dialogCount, setDialogCount] = useState(0);
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <ModalHost modalCount={dialogCount} onModalCountChange={setDialogCount}>
      <ToastProvider isSheetOpen={sheetCount > 0}>
        <ConfirmProvider>
          <ModalHost modalCount={sheetCount} onModalCountChange={setSheetCount}>
            {children}
          </ModalHost>
        </ConfirmProvider>
      </ToastProvider>
    </ModalHost>
  );
}
