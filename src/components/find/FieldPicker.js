import { normalizeSearchText } from '@fieldstone/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { formatCount } from '../format/formatCount.js';
import { AppText, Chip, SearchField } from '../ui/index.js';
import { getFieldTypeIcon } from '../values/fieldTypeIcons.js';

const maximumChipCount = 16;

/** Offers `fields` as chips under `title`. A long list gets a search box. */
export function FieldPicker({ title, actionLabel, fields, onSelect }) {
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const isSearchable = fields.length > maximumChipCount;
  const searchText = isSearchable ? normalizeSearchText(search.trim()) : '';
  const matches = fields.filter((field) => normalizeSearchText(field.name).includes(searchText));
  const hiddenCount = matches.length - maximumChipCount;

  function selectField(field) {
    setSearch('');
    onSelect(field);
  }

  return (
    <View style={styles.picker}>
      <AppText variant="label" color="textSecondary">
        {title}
      </AppText>
      {isSearchable && (
        <SearchField placeholder="Find a field" value={search} onChangeText={setSearch} />
      )}
      <View style={styles.chips}>
        {matches.slice(0, maximumChipCount).map((field) => (
          <Chip
            key={field.id}
            label={field.name}
            accessibilityLabel={`${actionLabel} ${field.name}`}
            icon={getFieldTypeIcon(field.type)}
            onPress={() => selectField(field)}
          />
        ))}
      </View>
      {hiddenCount > 0 && (
        <AppText variant="secondary" color="textSecondary">
          Search to reach {formatCount(hiddenCount, 'more field')}.
        </AppText>
      )}
      {matches.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          No field has that name.
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  picker: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
