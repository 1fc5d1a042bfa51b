import { ScrollView, View } from 'react-native';
import { SearchField, SegmentedControl } from '../../../components/ui/index.js';
import { createStyles, useLayout } from '../../../theme/index.js';

/** The search field, the filter and one `action` of a list with `useListControls`. */
export function ListToolbar({ controls, placeholder, action }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const filter = (
    <SegmentedControl
      accessibilityLabel="Show"
      {...controls.filterProps}
      style={isCompact && styles.grow}
    />
  );
  return (
    <View style={styles.toolbar}>
      <View style={styles.line}>
        <SearchField {...controls.searchProps} placeholder={placeholder} style={styles.search} />
        {!isCompact && filter}
        {action}
      </View>
      {isCompact && (
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          {filter}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: { gap: spacing.sm, padding: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flexGrow: 1 },
  search: { flex: 1 },
}));
