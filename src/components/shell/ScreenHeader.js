import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText, IconButton } from '../ui/index.js';

/** `title` and `subtitle` are strings or elements. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'arrow-left',
  leading,
  actions,
}) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={backIcon}
          color="text"
          accessibilityLabel="Back"
          onPress={() => onBack()}
          style={styles.backButton}
        />
      )}
      {leading}
      <View style={[styles.titles, !onBack && styles.indentedTitles]}>
        {typeof title === 'string' ? (
          <AppText variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  backButton: { marginHorizontal: -spacing.xs },
  titles: { flex: 1 },
  indentedTitles: { paddingLeft: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
