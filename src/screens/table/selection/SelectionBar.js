import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, IconButton } from '../../../components/ui/index.js';
import { createStyles, useLayout } from '../../../theme/index.js';
import { SetValueSheet } from './SetValueSheet.js';
import { useSelectionActions } from './useSelectionActions.js';

function ActionButton({ label, isDestructive, ...props }) {
  const { isWide } = useLayout();
  if (isWide) {
    return <Button label={label} variant={isDestructive ? 'dangerText' : 'text'} {...props} />;
  }
  const color = isDestructive ? 'error' : 'accentText';
  return <IconButton accessibilityLabel={label} color={color} {...props} />;
}

/** Replaces the toolbar while rows are being selected. */
export function SelectionBar({ query, fields, rowCount, selection }) {
  const styles = useStyles();
  const actions = useSelectionActions({ query, selection });
  const [isSettingValue, setIsSettingValue] = useState(false);
  const selectedCount = selection.rowIds.size;
  const disabled = selectedCount === 0 || actions.isDeleting || actions.isDuplicating;

  return (
    <View style={styles.bar}>
      <View style={styles.group}>
        <IconButton icon="close" accessibilityLabel="Stop selecting" onPress={selection.stop} />
        <AppText variant="button" aria-live="polite" isTabular style={styles.count}>
          {selectedCount.toLocaleString()} selected
        </AppText>
        {selectedCount < rowCount ? (
          <Button label="Select all" variant="text" onPress={actions.selectAll} />
        ) : (
          <Button label="Clear" variant="text" onPress={() => selection.setRowIds([])} />
        )}
      </View>
      <View style={[styles.group, styles.actions]}>
        <ActionButton
          label="Set value"
          icon="pencil-outline"
          disabled={disabled}
          onPress={() => setIsSettingValue(true)}
        />
        <ActionButton
          label="Duplicate"
          icon="content-copy"
          disabled={disabled}
          loading={actions.isDuplicating}
          onPress={actions.duplicateSelection}
        />
        <ActionButton
          label="Delete"
          icon="trash-can-outline"
          isDestructive
          disabled={disabled}
          loading={actions.isDeleting}
          onPress={actions.deleteSelection}
        />
      </View>
      {isSettingValue && (
        <SetValueSheet
          fields={fields}
          rowCount={selectedCount}
          onSubmit={actions.setValue}
          onDismiss={() => setIsSettingValue(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.selected,
  },
  group: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  actions: { marginLeft: 'auto' },
  count: { flexShrink: 1 },
}));
