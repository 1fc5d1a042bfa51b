import { useState } from 'react';
import { View } from 'react-native';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { AppText, Button, Card } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';
import { DetailGroup, DetailSheet, DetailValue } from '../parts/Details.js';
import { ActivityChart } from './ActivityChart.js';
import { describeActivity, describeCounts, formatActivityDate } from './activitySummary.js';

export function ActivityCard({ days }) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="itemTitle" role="heading">
            Activity
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {describeActivity(days, timeContext)}
          </AppText>
        </View>
        <Button label="By day" variant="tonal" onPress={() => setIsListOpen(true)} />
      </View>
      <ActivityChart days={days} timeContext={timeContext} />
      <DetailSheet
        visible={isListOpen}
        title="Activity by day"
        subtitle="Days are counted in UTC."
        size="small"
        onDismiss={() => setIsListOpen(false)}
      >
        <DetailGroup>
          {[...days].reverse().map((day) => (
            <DetailValue
              key={day.date}
              label={formatActivityDate(day, timeContext)}
              value={describeCounts(day)}
            />
          ))}
        </DetailGroup>
      </DetailSheet>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1 },
}));
