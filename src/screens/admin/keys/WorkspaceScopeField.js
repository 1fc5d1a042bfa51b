import { useState } from 'react';
import { View } from 'react-native';
import { Button, Chip, FormField, SegmentedControl } from '../../../components/ui/index.js';
import { WorkspaceIcon } from '../../../components/workspaces/WorkspaceIcon.js';
import { useAdminWorkspaces } from '../../../data/admin/adminHooks.js';
import { createStyles } from '../../../theme/index.js';
import { PickerSheet } from '../parts/PickerSheet.js';
import { useSearch } from '../parts/useSearch.js';
import { describeOwners } from '../workspaces/describeWorkspace.js';

const scopeOptions = [
  { value: 'chosen', label: 'Chosen ones' },
  { value: 'all', label: 'All workspaces' },
];

function getRowProps(workspace) {
  return {
    title: workspace.name,
    subtitle: describeOwners(workspace),
    leading: <WorkspaceIcon workspace={workspace} size={36} />,
  };
}

function WorkspacePicker({ workspaces, onToggle, onDismiss }) {
  const { search, searchProps } = useSearch();
  return (
    <PickerSheet
      title="Choose workspaces"
      subtitle={`${workspaces.length} chosen`}
      list={useAdminWorkspaces({ search })}
      noun="workspaces"
      searchProps={searchProps}
      getRowProps={getRowProps}
      selectedIds={workspaces.map(({ id }) => id)}
      onSelect={onToggle}
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={onDismiss} />}
    />
  );
}

/** Edits `value: {scope: 'all' | 'chosen', workspaces}`. The choice survives a switch to `all`. */
export function WorkspaceScopeField({ value, error, onChange }) {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const { scope, workspaces } = value;

  function toggleWorkspace(workspace) {
    const others = workspaces.filter(({ id }) => id !== workspace.id);
    const wasChosen = others.length < workspaces.length;
    onChange({ scope, workspaces: wasChosen ? others : [...workspaces, workspace] });
  }

  return (
    <FormField
      label="Workspaces"
      error={error}
      hint={
        scope === 'all'
          ? 'Includes workspaces that are added later. Their owners are told about the key.'
          : 'Their owners are told about the key.'
      }
    >
      <SegmentedControl
        accessibilityLabel="Workspaces"
        options={scopeOptions}
        value={scope}
        onChange={(nextScope) => onChange({ scope: nextScope, workspaces })}
      />
      {scope === 'chosen' && (
        <View style={styles.chips}>
          {workspaces.map((workspace) => (
            <Chip
              key={workspace.id}
              label={workspace.name}
              onRemove={() => toggleWorkspace(workspace)}
            />
          ))}
          <Chip
            label="Choose workspaces"
            icon="plus"
            tone="info"
            onPress={() => setIsPicking(true)}
          />
        </View>
      )}
      {isPicking && (
        <WorkspacePicker
          workspaces={workspaces}
          onToggle={toggleWorkspace}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </FormField>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
