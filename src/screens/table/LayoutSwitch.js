import { SegmentedControl } from '../../components/ui/index.js';

const layouts = [
  { value: 'grid', label: 'Grid', icon: 'table' },
  { value: 'cards', label: 'Cards', icon: 'view-column-outline' },
];

export function LayoutSwitch({ view, isLabelShown, onChange, style }) {
  return (
    <SegmentedControl
      accessibilityLabel="View"
      options={layouts.map((layout) => ({ ...layout, isLabelHidden: !isLabelShown }))}
      value={view.layout}
      onChange={(layout) => onChange({ layout })}
      style={style}
    />
  );
}
