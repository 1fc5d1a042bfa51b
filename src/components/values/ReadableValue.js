import { isEmptyValue } from '@fieldstone/domain';
import { AttachmentTiles } from '../attachments/AttachmentTiles.js';
import { AppText } from '../ui/index.js';
import { useValueFormatter } from './formatValue.js';
import { ValueDisplay } from './ValueDisplay.js';

/** A value outside the grid: selectable, and with a word where the grid leaves the cell blank. */
export function ReadableValue({ field, data, variant = 'body', numberOfLines }) {
  const formatValue = useValueFormatter();
  if (isEmptyValue(data)) {
    return <AppText color="textSecondary">{field.type === 'checkbox' ? 'No' : 'Empty'}</AppText>;
  }
  if (field.type === 'file') return <AttachmentTiles attachmentIds={data} />;
  if (field.type === 'list') return <ValueDisplay field={field} data={data} />;
  return (
    <AppText variant={variant} numberOfLines={numberOfLines} selectable>
      {formatValue(field, data)}
    </AppText>
  );
}
