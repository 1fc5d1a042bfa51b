import { ScrollView, View } from 'react-native';
import { createStyles, useLayout } from '../../theme/index.js';
import { roleDetails } from '../members/roleDetails.js';
import { Avatar, ListRow } from '../ui/index.js';

// Part of a further row stays in view, to show that the list scrolls.
const maximumHeight = 200;
const shortWindowMaximumHeight = 76;

export function MentionSuggestions({ people, onSelect }) {
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <View role="menu" accessibilityLabel="People to mention" style={styles.card}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        nestedScrollEnabled
        style={{ maxHeight: isShort ? shortWindowMaximumHeight : maximumHeight }}
      >
        {people.map((person, index) => (
          <ListRow
            key={person.userId}
            role="menuitem"
            accessibilityLabel={`Mention ${person.name}`}
            title={person.name}
            subtitle={roleDetails[person.role].label}
            leading={<Avatar name={person.name} colorKey={person.userId} size={32} />}
            style={index === 0 && styles.bestMatch}
            onPress={() => onSelect(person)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  card: {
    width: '100%',
    maxWidth: sizes.detailPane,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  bestMatch: { backgroundColor: colors.selected },
}));
