import { Children } from 'react';
import { View } from 'react-native';
import { AppText, Divider, Sheet } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

/** A Sheet whose content starts clear of its subtitle. */
export function DetailSheet(props) {
  const styles = useStyles();
  return <Sheet {...props} contentStyle={styles.sheetContent} />;
}

/** A tinted group of rows with dividers, for a sheet. It shows `emptyText` when it has no rows. */
export function DetailGroup({ title, emptyText, children }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      {title && (
        <AppText variant="label" color="textSecondary" role="heading">
          {title}
        </AppText>
      )}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <Divider />}
            <View style={styles.row}>{row}</View>
          </View>
        ))}
        {rows.length === 0 && (
          <View style={styles.row}>
            <AppText variant="secondary" color="textSecondary">
              {emptyText}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

export function DetailValue({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`} style={styles.line}>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="secondaryStrong" align="right" style={styles.fill}>
        {value}
      </AppText>
    </View>
  );
}

export function DetailItem({ leading, title, subtitle, trailing, children }) {
  const styles = useStyles();
  return (
    <View role="group" accessibilityLabel={title} style={styles.line}>
      {leading}
      <View style={styles.fill}>
        <AppText variant="itemTitle">{title}</AppText>
        {subtitle ? (
          <AppText variant="metadata" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  sheetContent: { paddingTop: spacing.md },
  section: { gap: spacing.xs },
  group: { paddingHorizontal: spacing.md, borderRadius: radii.row, backgroundColor: colors.muted },
  row: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
