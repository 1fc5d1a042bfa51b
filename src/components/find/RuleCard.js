import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText, Icon } from '../ui/index.js';
import { getFieldTypeIcon } from '../values/fieldTypeIcons.js';

/** The frame of one filter or sort: the field's name, `detail` and `actions`, above `children`. */
export function RuleCard({ field, accessibilityLabel, detail, actions, children }) {
  const styles = useStyles();
  return (
    <View role="group" accessibilityLabel={accessibilityLabel} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <View style={styles.field}>
            <Icon name={getFieldTypeIcon(field.type)} size="sm" />
            <AppText variant="itemTitle" numberOfLines={2} style={styles.name}>
              {field.name}
            </AppText>
          </View>
          {detail}
        </View>
        {actions}
      </View>
      {children && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.row,
    backgroundColor: colors.muted,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.xxs,
    paddingLeft: spacing.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  field: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  body: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
