import { useState } from 'react';
import { FilterSheet } from './FilterSheet.js';
import { ToolbarButton } from './ToolbarButton.js';

/** Opens the filter sheet. `search` only affects the number of rows that the sheet announces. */
export function FilterButton({ fields, view, search, onChange, isLabelShown }) {
  const [isOpen, setIsOpen] = useState(false);
  // As the sheet's key, this makes each opening start from the current conditions.
  const [openCount, setOpenCount] = useState(0);
  if (fields.length === 0) return null;

  function openSheet() {
    setOpenCount(openCount + 1);
    setIsOpen(true);
  }

  return (
    <>
      <ToolbarButton
        icon="filter-variant"
        label="Filter"
        isLabelShown={isLabelShown}
        activeCount={view.conditions.length}
        onPress={openSheet}
      />
      <FilterSheet
        key={openCount}
        visible={isOpen}
        fields={fields}
        view={view}
        search={search}
        onChange={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
