import { isEmptyValue } from '@fieldstone/domain';
import { useAdapters } from '../../adapters/AdapterContext.js';
import { useToast } from '../../components/ui/index.js';
import { useValueFormatter } from '../../components/values/formatValue.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { readFailedRows } from '../../data/sync/failedRows.js';

export function hasTextToCopy({ recordType, values, contents, messages }) {
  if (messages.some(({ text }) => text !== '')) return true;
  if (recordType !== 'row') return contents.valueCount > 0;
  return values.some(({ data }) => !isEmptyValue(data));
}

/** Returns `copyChange(change)`, which puts the user's values on the clipboard as text. */
export function useCopyChange() {
  const { clipboard } = useAdapters();
  const formatValue = useValueFormatter();
  const showToast = useToast();

  const formatData = ({ field, data }) => (field ? formatValue(field, data) : String(data));
  const formatRow = (values) =>
    values
      .filter(({ data }) => !isEmptyValue(data))
      .map((value) => `${value.field?.name ?? 'Value'}: ${formatData(value)}`)
      .join('\n');

  async function getChangeText(session, change) {
    if (change.fieldId) return formatData(change.values[0]);
    const rows =
      change.recordType === 'row' ? [change.values] : await readFailedRows(session, change);
    const texts = [...rows.map(formatRow), ...change.messages.map(({ text }) => text)];
    return texts.filter(Boolean).join('\n\n');
  }

  const { run } = useCommand(async (session, change) =>
    clipboard.setText(await getChangeText(session, change)),
  );

  return async function copyChange(change) {
    const { isOk } = await run(change);
    if (isOk) showToast('Copied');
    else showToast('Couldn’t copy this. Try again.', { tone: 'error' });
  };
}
