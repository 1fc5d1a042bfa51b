import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { EmptyState, Icon, ListRow, SearchField, Sheet } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';
import { LoadMoreFooter } from './LoadMoreFooter.js';
import { getPagedListProps } from './getPagedListProps.js';
import { QueryPlaceholder } from './QueryState.js';

const listHeight = 380;

/**
 * Chooses from a paged list that the server searches. `getRowProps(item)` returns ListRow props.
 * With `selectedIds` the rows are checkboxes.
 */
export function PickerSheet({
  list,
  noun,
  searchProps,
  getRowProps,
  selectedIds,
  onSelect,
  ...sheetProps
}) {
  const styles = useStyles();

  function renderItem({ item }) {
    const rowProps = getRowProps(item);
    const isChecked = selectedIds?.includes(item.id);
    const checkboxProps = selectedIds && {
      role: 'checkbox',
      'aria-checked': isChecked,
      trailing: (
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size="lg"
          color={isChecked ? 'accentText' : 'textSecondary'}
        />
      ),
    };
    return (
      <ListRow
        {...rowProps}
        {...checkboxProps}
        accessibilityLabel={rowProps.title}
        accessibilityHint={rowProps.subtitle}
        onPress={() => onSelect(item)}
      />
    );
  }

  return (
    <Sheet {...sheetProps} scroll={false} contentStyle={styles.content}>
      <SearchField {...searchProps} placeholder={`Search ${noun}`} />
      <View style={styles.list}>
        <FlashList
          {...getPagedListProps(list)}
          data={list.data ?? []}
          keyExtractor={(item) => item.id}
          renderItem={renderItem}
          ListEmptyComponent={
            list.data ? (
              <EmptyState icon="magnify" title={`No ${noun} found`} />
            ) : (
              <QueryPlaceholder query={list} noun={noun} />
            )
          }
          ListFooterComponent={<LoadMoreFooter list={list} />}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  list: { height: listHeight, flexShrink: 1, marginHorizontal: -spacing.md },
}));
