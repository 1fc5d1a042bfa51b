import { View } from 'react-native';
import { formatClockTime, formatDayHeading } from '../../../components/format/formatRecentTime.js';
import { AppText, IconTile } from '../../../components/ui/index.js';
import { createStyles, useLayout } from '../../../theme/index.js';
import { auditCategories } from './auditFilters.js';

const alarmingActions = ['key.useRevoked'];

export function AuditDayHeading({ day, timeContext }) {
  const styles = useStyles();
  return (
    <AppText variant="metadataStrong" color="textSecondary" role="heading" style={styles.day}>
      {formatDayHeading(day, timeContext)}
    </AppText>
  );
}

export function AuditEntryRow({ entry, isFirst, timeContext }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { at, action, actorName, actorEmail, description } = entry;
  const { icon, label } = auditCategories[entry.category] ?? auditCategories.administration;
  const time = formatClockTime(at, timeContext);
  const tone = alarmingActions.includes(action) ? 'error' : 'info';

  return (
    <View accessible style={[styles.entry, !isFirst && styles.dividedEntry]}>
      <IconTile icon={icon} tone={tone} size={32} />
      <View style={styles.text}>
        <AppText variant="secondary">
          <AppText variant="button">{actorName}</AppText>
          {description.slice(actorName.length)}
        </AppText>
        <AppText variant="metadata" color="textSecondary">
          {[isCompact ? time : label, actorEmail].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {!isCompact && (
        <AppText variant="secondary" color="textSecondary" isTabular>
          {time}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  day: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.muted,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  dividedEntry: { borderTopWidth: 1, borderTopColor: colors.divider },
  text: { flex: 1, gap: spacing.xxs },
}));
