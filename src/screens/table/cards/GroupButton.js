import { useState } from 'react';

import { ToolbarButton } from '../../../components/find/ToolbarButton.js';
import { Sheet } from '../../../components/ui/index.js';
import { OptionLabel, SelectOption } from '../../../components/ui/SelectOption.js';
import { getFieldTypeIcon } from '../../../components/values/fieldTypeIcons.js';
import { createStyles } from '../../../theme/index.js';
import { listGroupFields } from './boardColumns.js';

/** Chooses the field whose choices are the board's columns. */
export function GroupButton({ fields, groupField, isLabelShown, onChange }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectField(groupFieldId) {
    setIsOpen(false);
    onChange({ groupFieldId });
  }

  return (
    <>
      <ToolbarButton
        icon="format-list-group"
        label="Group by"
        isLabelShown={isLabelShown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        size="small"
        title="Group by"
        subtitle="Each choice of the field becomes a column."
        onDismiss={() => setIsOpen(false)}
        contentStyle={styles.content}
      >
        {listGroupFields(fields).map(({ id, name, type }) => (
          <SelectOption
            key={id}
            option={{ label: name }}
            isSelected={id === groupField.id}
            onPress={() => selectField(id)}
          >
            <OptionLabel option={{ label: name, icon: getFieldTypeIcon(type) }} />
          </SelectOption>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.md },
}));
