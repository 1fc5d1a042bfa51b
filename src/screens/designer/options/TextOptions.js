import { SwitchRow } from '../../../components/ui/index.js';

export function TextOptions({ form, onChange }) {
  return (
    <SwitchRow
      label="Several lines"
      description="A taller box, for notes and descriptions."
      value={form.multiline}
      onValueChange={(multiline) => onChange({ multiline })}
    />
  );
}
