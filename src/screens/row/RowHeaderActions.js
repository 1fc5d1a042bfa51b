import { ActionMenu, IconButton } from '../../components/ui/index.js';

export function RowHeaderActions({ isPane, rowTitle, actions }) {
  const rowActions = [
    { label: 'Duplicate row', icon: 'content-copy', onPress: actions.duplicateRow },
    {
      label: 'Delete row',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: actions.deleteRow,
    },
  ];
  if (!isPane) {
    return (
      <ActionMenu title={rowTitle ?? 'Row'} accessibilityLabel="Row actions" actions={rowActions} />
    );
  }
  return rowActions.map(({ label, icon, onPress }) => (
    <IconButton key={label} icon={icon} accessibilityLabel={label} onPress={() => onPress()} />
  ));
}
