import { View } from 'react-native';
import { AppText, Icon, Pill, Touchable } from '../../../components/ui/index.js';
import { createStyles, useLayout } from '../../../theme/index.js';

/**
 * @typedef {object} Columns
 * @property {string} title The heading of the first column, which takes the remaining width.
 * @property {{ title: string, width: number, isEndAligned?: boolean }[]} cells
 * @property {{ title?: string, width: number, isEndAligned?: boolean }} [action]
 */

function useCellStyle() {
  const { fontScale } = useLayout();
  return (column) => ({
    width: column.width * fontScale,
    alignItems: column.isEndAligned ? 'flex-end' : 'flex-start',
  });
}

export function ColumnHeaders({ columns: { title, cells, action } }) {
  const styles = useStyles();
  const getCellStyle = useCellStyle();
  const textProps = { variant: 'metadataStrong', color: 'textSecondary', numberOfLines: 1 };
  return (
    <View aria-hidden style={[styles.content, styles.headers]}>
      <AppText {...textProps} style={styles.fill}>
        {title}
      </AppText>
      {[...cells, action].filter(Boolean).map((column, index) => (
        <View key={index} style={getCellStyle(column)}>
          <AppText {...textProps}>{column.title}</AppText>
        </View>
      ))}
    </View>
  );
}

function Cell({ column, content }) {
  const getCellStyle = useCellStyle();
  return (
    <View style={getCellStyle(column)}>
      {typeof content === 'string' ? (
        <AppText
          variant="secondary"
          color="textSecondary"
          isTabular={column.isEndAligned}
          numberOfLines={2}
        >
          {content}
        </AppText>
      ) : (
        content
      )}
    </View>
  );
}

/**
 * One row of a table. `cells` holds a string or an element for each of `columns.cells`. Compact
 * widths show `summary` in their place, and screen readers hear it. `flag` holds the props of a
 * Pill under the name.
 */
export function TableRow({
  columns,
  leading,
  title,
  subtitle,
  cells,
  summary,
  flag,
  action,
  onPress,
}) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const getCellStyle = useCellStyle();
  const hasActionColumn = isCompact ? Boolean(action) : Boolean(columns.action);
  return (
    <View style={styles.row}>
      <Touchable
        feedback="highlight"
        accessibilityLabel={[title, subtitle, summary, flag?.label].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.fill, styles.content, hasActionColumn && styles.contentBeforeAction]}
      >
        {leading}
        <View style={styles.fill}>
          <AppText variant="itemTitle" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="metadata" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
          {isCompact && (
            <AppText variant="metadata" color="textSecondary">
              {summary}
            </AppText>
          )}
          {flag ? <Pill {...flag} style={styles.flag} /> : null}
        </View>
        {isCompact
          ? !action && <Icon name="chevron-right" />
          : columns.cells.map((column, index) => (
              <Cell key={column.title} column={column} content={cells[index]} />
            ))}
      </Touchable>
      {hasActionColumn && (
        <View style={[styles.action, !isCompact && getCellStyle(columns.action)]}>{action}</View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  contentBeforeAction: { paddingRight: spacing.md },
  headers: { paddingVertical: spacing.md, backgroundColor: colors.muted },
  flag: { alignSelf: 'flex-start', marginTop: spacing.xs },
  action: { justifyContent: 'center', marginRight: spacing.lg },
}));
