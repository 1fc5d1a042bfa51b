import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { formatCount } from '../../../components/format/formatCount.js';
import { AppText } from '../../../components/ui/index.js';
import { useValueFormatter } from '../../../components/values/formatValue.js';
import { createStyles } from '../../../theme/index.js';
import { useCellStyles } from './useCellStyles.js';

function formatRowCount({ matchCount, totalCount }) {
  const totalText = formatCount(totalCount, 'row');
  return matchCount === totalCount ? totalText : `${matchCount.toLocaleString()} of ${totalText}`;
}

function Sum({ field, sum }) {
  const text = useValueFormatter()(field, sum);
  return (
    <AppText
      variant="metadata"
      color="textSecondary"
      accessibilityLabel={`Sum of ${field.name}: ${text}`}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      Sum{' '}
      <AppText variant="metadataStrong" isTabular>
        {text}
      </AppText>
    </AppText>
  );
}

/** The row count and the sum of each number column. `summary` is undefined while it loads. */
export const GridFooter = memo(function GridFooter({
  summary,
  frozenColumn,
  columns,
  contentWidth,
  height,
  followScrollStyle,
}) {
  const cellStyles = useCellStyles();
  const styles = useStyles();
  const renderSum = ({ field }) => {
    const sum = summary?.sumsByFieldId[field.id];
    return Number.isFinite(sum) && <Sum field={field} sum={sum} />;
  };

  return (
    <View style={[cellStyles.band, styles.footer, { height }]}>
      <View style={[styles.count, { width: frozenColumn.width }]}>
        {summary && (
          <AppText variant="metadata" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            {formatRowCount(summary)}
          </AppText>
        )}
        {renderSum(frozenColumn)}
      </View>
      <View style={cellStyles.clip}>
        <Animated.View style={[cellStyles.fill, { width: contentWidth }, followScrollStyle]}>
          {columns.map((column) => (
            <View
              key={column.field.id}
              style={[cellStyles.cell, styles.sum, { left: column.left, width: column.width }]}
            >
              {renderSum(column)}
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  footer: { borderTopWidth: 1 },
  count: { justifyContent: 'center', paddingHorizontal: spacing.md },
  sum: { justifyContent: 'flex-end', paddingLeft: 0, borderRightColor: 'transparent' },
}));
