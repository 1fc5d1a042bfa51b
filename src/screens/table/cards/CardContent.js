import { View } from 'react-native';

import { formatCount } from '../../../components/format/formatCount.js';
import { AppText, Avatar, Icon, Pill } from '../../../components/ui/index.js';
import { CommentCount } from '../../../components/values/CommentCount.js';
import { SyncMark } from '../../../components/values/SyncMark.js';
import { getMemberName } from '../../../data/members/memberQueries.js';
import { createStyles } from '../../../theme/index.js';
import { CardCover } from './CardCover.js';

const maximumPillCount = 3;

function Detail({ field, text }) {
  const styles = useStyles();
  if (field.type === 'checkbox') {
    return (
      <View style={styles.line}>
        <Icon name="checkbox-marked" size="sm" color="success" />
        <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.fill}>
          {field.name}
        </AppText>
      </View>
    );
  }
  if (field.options.multiline) {
    return (
      <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
        {text}
      </AppText>
    );
  }
  return (
    <View style={styles.line}>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.fieldName}>
        {field.name}
      </AppText>
      <AppText variant="secondaryStrong" numberOfLines={1} style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
}

function FileCount({ count }) {
  const styles = useStyles();
  return (
    <View role="img" accessibilityLabel={formatCount(count, 'file')} style={styles.count}>
      <Icon name="paperclip" size="sm" />
      <AppText variant="metadata" color="textSecondary">
        {count}
      </AppText>
    </View>
  );
}

/** `summary` comes from `useCardSummary`. `editor` is the author who last changed the row. */
export function CardContent({ summary, editor, hasMoveButton }) {
  const styles = useStyles();
  const { title, details, choices, date, fileCount, commentCount, syncState } = summary;
  const hiddenChoiceCount = choices.length - maximumPillCount;

  return (
    <View style={styles.content}>
      {summary.hasCover && <CardCover photo={summary.coverPhoto} />}
      <AppText variant="itemTitle" numberOfLines={2} style={hasMoveButton && styles.besideButton}>
        {title}
      </AppText>
      {details.map((detail) => (
        <Detail key={detail.field.id} {...detail} />
      ))}
      {choices.length > 0 && (
        <View style={styles.pills}>
          {choices.slice(0, maximumPillCount).map(({ label, color }, index) => (
            <Pill key={index} label={label} color={color} />
          ))}
          {hiddenChoiceCount > 0 && <Pill label={`+${hiddenChoiceCount}`} />}
        </View>
      )}
      <View style={styles.footer}>
        <View style={[styles.line, styles.fill]}>
          {date !== '' && <Icon name="calendar-blank-outline" size="sm" />}
          <AppText variant="metadata" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {date}
          </AppText>
        </View>
        {fileCount > 0 && <FileCount count={fileCount} />}
        <CommentCount count={commentCount} />
        <SyncMark state={syncState} />
        {editor && <Avatar name={getMemberName(editor)} colorKey={editor.userId} size={24} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xs, padding: spacing.md },
  fill: { flex: 1 },
  besideButton: { marginRight: spacing.xxl + spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  fieldName: { maxWidth: '60%' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
  footer: { minHeight: spacing.xxl, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
