import { useState } from 'react';
import { SortSheet } from './SortSheet.js';
import { ToolbarButton } from './ToolbarButton.js';

export function SortButton({ fields, view, onChange, isLabelShown }) {
  const [isOpen, setIsOpen] = useState(false);
  if (fields.length === 0) return null;

  return (
    <>
      <ToolbarButton
        icon="swap-vertical"
        label="Sort"
        isLabelShown={isLabelShown}
        activeCount={view.sorts.length}
        onPress={() => setIsOpen(true)}
      />
      <SortSheet
        visible={isOpen}
        fields={fields}
        view={view}
        onChange={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
