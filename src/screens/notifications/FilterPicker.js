import { ScrollView } from 'react-native';
import { Badge, Card, Chip, ListRow } from '../../components/ui/index.js';
import { createStyles } from '../../theme/index.js';
import { notificationFilters } from './notificationFilters.js';

const getRadioProps = (filter, isSelected) => ({
  role: 'radio',
  accessibilityLabel: filter.label,
  'aria-checked': isSelected,
  isSelected,
});

/** The filters as a column, for wide layouts. */
export function FilterCard({ value, unreadCount, onChange }) {
  return (
    <Card padding="list" role="radiogroup" accessibilityLabel="Show">
      {notificationFilters.map((filter) => (
        <ListRow
          key={filter.key}
          {...getRadioProps(filter, filter === value)}
          title={filter.label}
          icon={filter.icon}
          trailing={filter.key === 'unread' && <Badge count={unreadCount} tone="primary" />}
          onPress={() => onChange(filter)}
        />
      ))}
    </Card>
  );
}

/** The filters as one line. */
export function FilterChips({ value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel="Show"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {notificationFilters.map((filter) => (
        <Chip
          key={filter.key}
          {...getRadioProps(filter, filter === value)}
          label={filter.label}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({ chips: { gap: spacing.sm } }));
