import { EmptyState } from '../../components/ui/index.js';

/** Returns why there is no row to show or edit, as props of EmptyState. */
export function describeMissingRow({ table, row, isNew }) {
  if (!row && !isNew) {
    return {
      icon: 'table-search',
      title: 'This row isn’t available',
      message: 'It was removed, or it hasn’t reached this device yet.',
    };
  }
  if (!table) {
    return {
      icon: 'table-remove',
      title: 'This table was deleted',
      message: 'Its rows can no longer be opened or added to.',
    };
  }
  if (isNew) {
    return {
      icon: 'eye-outline',
      title: 'You can’t add rows',
      message: 'You are a viewer in this workspace. An owner can make you an editor.',
    };
  }
  return {
    icon: 'trash-can-outline',
    title: 'This row was deleted',
    message: `It is no longer in ${table.name}.`,
  };
}

export function MissingRow({ source, onRestore, onClose }) {
  const canRestore = source.canWrite && source.table && source.row?.isDeleted;
  const action = canRestore
    ? { label: 'Restore row', icon: 'delete-restore', onPress: () => onRestore() }
    : { label: 'Close', onPress: () => onClose() };
  return (
    <EmptyState
      {...describeMissingRow(source)}
      tone="neutral"
      action={{ ...action, variant: 'tonal' }}
    />
  );
}
