import { normalizeSearchText } from '@fieldstone/domain';
import { useState } from 'react';

import { AppText, SearchField, Sheet } from '../../../components/ui/index.js';
import { SelectOption } from '../../../components/ui/SelectOption.js';
import { createStyles } from '../../../theme/index.js';
import { ColumnLabel } from './ColumnLabel.js';

const searchThreshold = 12;
const maximumOptionCount = 50;

function ColumnOptions({ columns, currentChoiceId, onSelect }) {
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const searchText = normalizeSearchText(search.trim());
  const matches = columns.filter(({ label }) => normalizeSearchText(label).includes(searchText));
  const note =
    (matches.length === 0 && 'No column has that name.') ||
    (matches.length > maximumOptionCount && 'Search to find the other columns.');

  return (
    <>
      {columns.length > searchThreshold && (
        <SearchField placeholder="Search columns" value={search} onChangeText={setSearch} />
      )}
      {matches.slice(0, maximumOptionCount).map((column) => (
        <SelectOption
          key={column.choiceId}
          option={column}
          isSelected={column.choiceId === currentChoiceId}
          onPress={() => onSelect(column)}
        >
          <ColumnLabel column={column} />
        </SelectOption>
      ))}
      {note && (
        <AppText variant="secondary" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
    </>
  );
}

/** Moves `card`, a `{ row, title }` or null, without dragging. */
export function MoveCardSheet({ card, columns, groupFieldId, onMove, onDismiss }) {
  const styles = useStyles();
  const currentChoiceId = card?.row.values[groupFieldId];

  function selectColumn(column) {
    onDismiss();
    if (column.choiceId !== currentChoiceId) onMove(card, column);
  }

  return (
    <Sheet
      visible={card !== null}
      size="small"
      title="Move to"
      subtitle={card?.title}
      onDismiss={onDismiss}
      contentStyle={styles.content}
    >
      <ColumnOptions
        columns={columns.filter(({ isAssignable }) => isAssignable)}
        currentChoiceId={currentChoiceId}
        onSelect={selectColumn}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.md },
  note: { padding: spacing.sm },
}));
