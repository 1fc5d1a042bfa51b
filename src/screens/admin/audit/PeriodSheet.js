import { useState } from 'react';
import { FieldInput } from '../../../components/inputs/FieldInput.js';
import { Button, Sheet } from '../../../components/ui/index.js';

const createDateField = (name) => ({ name, type: 'date', options: { includeTime: false } });
const firstDayField = createDateField('From');
const lastDayField = createDateField('To');

/** Chooses a range of days, either end of which may be open. Mount it while it is open. */
export function PeriodSheet({ onApply, onDismiss }) {
  const [firstDay, setFirstDay] = useState(null);
  const [lastDay, setLastDay] = useState(null);
  const isReversed = Boolean(firstDay && lastDay) && lastDay < firstDay;

  return (
    <Sheet
      title="Choose dates"
      size="small"
      onDismiss={onDismiss}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onDismiss} />
          <Button
            label="Apply"
            disabled={isReversed}
            onPress={() => onApply(firstDay || lastDay ? { firstDay, lastDay } : null)}
          />
        </>
      }
    >
      <FieldInput field={firstDayField} value={firstDay} onChange={(day) => setFirstDay(day)} />
      <FieldInput
        field={lastDayField}
        value={lastDay}
        error={isReversed && 'Choose a day that isn’t before the first one'}
        onChange={(day) => setLastDay(day)}
      />
    </Sheet>
  );
}
