import { Button, Sheet, SwitchRow } from '../../../components/ui/index.js';
import { getFieldTypeIcon } from '../../../components/values/fieldTypeIcons.js';
import { createStyles } from '../../../theme/index.js';

export function ColumnsSheet({ visible, fields, view, onViewChange, onDismiss }) {
  const styles = useStyles();
  const { hiddenFieldIds, columnWidths } = view;
  const isCustomized = hiddenFieldIds.length > 0 || Object.keys(columnWidths).length > 0;

  function setColumnShown(fieldId, isShown) {
    const otherIds = hiddenFieldIds.filter((id) => id !== fieldId);
    onViewChange({ hiddenFieldIds: isShown ? otherIds : [...otherIds, fieldId] });
  }

  return (
    <Sheet
      visible={visible}
      size="small"
      title="Columns"
      subtitle="Choose what the grid shows on this device."
      onDismiss={onDismiss}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label="Reset columns"
            variant="secondary"
            disabled={!isCustomized}
            onPress={() => onViewChange({ hiddenFieldIds: [], columnWidths: {} })}
          />
          <Button label="Done" onPress={onDismiss} />
        </>
      }
    >
      {fields.map((field, index) => (
        <SwitchRow
          key={field.id}
          label={field.name}
          description={index === 0 ? 'The first column is always shown' : undefined}
          icon={getFieldTypeIcon(field.type)}
          value={index === 0 || !hiddenFieldIds.includes(field.id)}
          disabled={index === 0}
          onValueChange={(isShown) => setColumnShown(field.id, isShown)}
        />
      ))}
    </Sheet>
  );
}

const useStyles = createStyles(() => ({ content: { gap: 0 } }));
