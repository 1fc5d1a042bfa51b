import { SwitchRow } from '../../../components/ui/index.js';

export function DateOptions({ form, onChange }) {
  return (
    <SwitchRow
      label="Include a time"
      description="Everyone sees the time in their own time zone."
      value={form.includeTime}
      onValueChange={(includeTime) => onChange({ includeTime })}
    />
  );
}
