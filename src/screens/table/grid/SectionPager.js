import { View } from 'react-native';

import { AppText, IconButton } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

/** Steps through a table that has more rows than one scroll view can hold. */
export function SectionPager({ firstIndex, rowCount, rowsPerSection, onChange }) {
  const styles = useStyles();
  const endIndex = Math.min(firstIndex + rowsPerSection, rowCount);
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Earlier rows"
        disabled={firstIndex === 0}
        onPress={() => onChange(firstIndex - rowsPerSection)}
      />
      <AppText variant="label" color="textSecondary" isTabular style={styles.label}>
        Rows {(firstIndex + 1).toLocaleString()}–{endIndex.toLocaleString()}
      </AppText>
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Later rows"
        disabled={endIndex === rowCount}
        onPress={() => onChange(endIndex)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: { flexShrink: 1 },
}));
