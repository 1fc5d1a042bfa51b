import { router } from 'expo-router';
import { View } from 'react-native';
import { AppText, Button, Card, IconTile } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { describeSyncState } from './describeSyncState.js';
import { describeUploads } from './describeUploads.js';

function Counter({ count, label, color }) {
  const styles = useStyles();
  return (
    <View accessible accessibilityLabel={`${count} ${label}`} style={styles.counter}>
      <AppText variant="title" color={color} isTabular>
        {count.toLocaleString()}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function ConnectionCard({ status, waitingUploads, isDownloading }) {
  const styles = useStyles();
  const { isMedium } = useLayout();
  const { pendingCount, failedCount } = status;
  const { icon, color, title, message } = describeSyncState(status, { isDownloading });

  return (
    <Card style={styles.card}>
      <View style={[styles.sections, isMedium && styles.sectionsInRow]}>
        <View style={[styles.summary, isMedium && styles.fill]}>
          <IconTile icon={icon} color={color} size={48} />
          <View aria-live="polite" style={styles.fill}>
            <AppText variant="section" role="heading">
              {title}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {message}
            </AppText>
          </View>
        </View>
        <View style={[styles.counters, isMedium && styles.fill]}>
          <Counter
            count={pendingCount}
            label={pendingCount === 1 ? 'change waiting' : 'changes waiting'}
          />
          {waitingUploads.length > 0 ? (
            <Counter count={waitingUploads.length} label={describeUploads(waitingUploads)} />
          ) : (
            <Counter
              count={failedCount}
              label={failedCount === 1 ? 'needs attention' : 'need attention'}
              color={failedCount > 0 ? 'error' : 'text'}
            />
          )}
        </View>
      </View>
      {status.connection === 'expired' && (
        <Button label="Sign in" icon="login" onPress={() => router.push('/sign-in')} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  sections: { gap: spacing.md },
  sectionsInRow: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  counters: { flexDirection: 'row', gap: spacing.sm },
  counter: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
}));
