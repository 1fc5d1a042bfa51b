import { View } from 'react-native';
import { AppText, Card } from '../../../components/ui/index.js';
import { createStyles, useLayout } from '../../../theme/index.js';

/** Shows `stats: [{label, value, detail, onPress?}]` in a row, or in pairs on compact widths. */
export function StatCards({ stats }) {
  const styles = useStyles();
  const { isCompact, gap } = useLayout();
  return (
    <View style={[styles.cards, { gap }]}>
      {stats.map(({ label, value, detail, onPress }) => (
        <Card
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}, ${detail}`}
          onPress={onPress}
          style={[styles.card, isCompact && styles.compactCard]}
        >
          <AppText variant="secondaryStrong" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="metadata" color="textSecondary">
            {detail}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { flexGrow: 1, flexBasis: 0 },
  compactCard: { flexBasis: '40%' },
}));
