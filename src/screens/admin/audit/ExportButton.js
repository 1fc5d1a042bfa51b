import { useAdapters } from '../../../adapters/AdapterContext.js';
import { Button, useToast } from '../../../components/ui/index.js';
import { downloadAuditLog } from '../../../data/admin/adminCommands.js';
import { useAdminCommand } from '../../../data/admin/useAdminQuery.js';
import { useLayout } from '../../../theme/index.js';

/** Opens the share sheet with every entry that matches `parameters`, as CSV. */
export function ExportButton({ parameters, disabled }) {
  const { isCompact } = useLayout();
  const { fileExport } = useAdapters();
  const showToast = useToast();
  const { run, isRunning } = useAdminCommand(downloadAuditLog);
  const showError = (message) => showToast(message, { tone: 'error' });

  async function exportEntries() {
    const { isOk, result, errorMessage } = await run(parameters);
    if (isOk) await fileExport.share(result).catch(() => showError('The file couldn’t be shared'));
    else showError(errorMessage);
  }

  return (
    <Button
      label={isCompact ? 'CSV' : 'Export CSV'}
      accessibilityLabel="Export CSV"
      icon="export-variant"
      variant="secondary"
      loading={isRunning}
      disabled={disabled}
      onPress={exportEntries}
    />
  );
}
