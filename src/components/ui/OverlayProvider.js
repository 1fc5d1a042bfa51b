import { ConfirmProvider } from './ConfirmDialog.js';
import { ModalHost } from './ModalHost.js';
import { ToastProvider } from './Toast.js';

/** Provides `useToast` and `useConfirm` to screens and to sheets, and draws both above the sheets. */
export function OverlayProvider({ children }) {
  return (
    <ModalHost>
      <ToastProvider>
        <ConfirmProvider>
          <ModalHost>{children}</ModalHost>
        </ConfirmProvider>
      </ToastProvider>
    </ModalHost>
  );
}
