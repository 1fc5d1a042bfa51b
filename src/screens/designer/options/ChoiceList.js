import { useState } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../../components/format/formatCount.js';
import { ReorderableList } from '../../../components/reorder/ReorderableList.js';
import { ActionMenu, AppText, Pill, SearchField, Touchable } from '../../../components/ui/index.js';
import { createStyles, useTheme } from '../../../theme/index.js';
import { useListSearch } from '../useListSearch.js';
import { ChoiceSheet } from './ChoiceSheet.js';

// Half a row shows that the list scrolls.
const maximumRowCount = 7.5;

export function ChoiceList({ choices, usage, revealedId, onChange }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const search = useListSearch(choices, 'label');
  const [editedChoice, setEditedChoice] = useState(null);
  const listOtherChoices = ({ id }) => choices.filter((choice) => choice.id !== id);

  function replaceChoice(changedChoice) {
    onChange(choices.map((choice) => (choice.id === changedChoice.id ? changedChoice : choice)));
    setEditedChoice(null);
  }

  function renderChoice(choice, moveActions) {
    const rowCount = usage?.rowCountsByChoiceId[choice.id];
    const editChoice = () => setEditedChoice(choice);
    return (
      <>
        <Touchable
          accessibilityLabel={`Edit ${choice.label}`}
          onPress={editChoice}
          style={styles.choice}
        >
          <Pill label={choice.label} color={choice.color} />
          {rowCount > 0 && (
            <AppText variant="metadata" color="textSecondary" isTabular style={styles.count}>
              {formatCount(rowCount, 'row')}
            </AppText>
          )}
        </Touchable>
        <ActionMenu
          title={choice.label}
          accessibilityLabel={`Actions for choice ${choice.label}`}
          actions={[
            { label: 'Name and colour', icon: 'pencil-outline', onPress: editChoice },
            ...moveActions,
            {
              label: 'Remove choice',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => onChange(listOtherChoices(choice)),
            },
          ]}
        />
      </>
    );
  }

  if (choices.length === 0) return null;
  return (
    <>
      {search.isOffered && <SearchField placeholder="Find a choice" {...search.inputProps} />}
      <View style={styles.frame}>
        <ReorderableList
          key={search.inputProps.value}
          accessibilityLabel="Choices"
          items={search.matches}
          rowHeight={sizes.touchTarget}
          maximumRowCount={maximumRowCount}
          revealedId={revealedId}
          renderItem={renderChoice}
          onReorder={search.isActive ? undefined : onChange}
        />
        {search.matches.length === 0 && (
          <AppText variant="secondary" color="textSecondary" style={styles.noMatch}>
            No choice matches your search.
          </AppText>
        )}
      </View>
      {editedChoice && (
        <ChoiceSheet
          choice={editedChoice}
          otherChoices={listOtherChoices(editedChoice)}
          onSubmit={replaceChoice}
          onDismiss={() => setEditedChoice(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  choice: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  count: { flexShrink: 0 },
  noMatch: { padding: spacing.md },
}));
