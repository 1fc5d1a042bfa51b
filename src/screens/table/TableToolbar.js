import { useState } from 'react';
import { View } from 'react-native';

import { FilterButton } from '../../components/find/FilterButton.js';
import { SortButton } from '../../components/find/SortButton.js';
import { formatCount } from '../../components/format/formatCount.js';
import { ActionMenu, Button, IconButton, SearchField } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { useIsShortWindow } from './useIsShortWindow.js';
import { ViewOnlyPill } from './ViewOnlyPill.js';

const labelledMinimumWidth = 820;

/** On a phone, `actions` go into a menu and New row is in the screen's header. */
export function TableToolbar({
  fields,
  view,
  search,
  totalCount,
  actions,
  onSearch,
  onViewChange,
  onNewRow,
}) {
  const styles = useStyles();
  const { isCompact, isWide, fontScale } = useLayout();
  const hasActionMenu = useIsShortWindow() || isCompact;
  const [width, setWidth] = useState(0);
  const isLabelShown = isWide && width / fontScale >= labelledMinimumWidth;
  const findProps = { fields, view, isLabelShown, onChange: onViewChange };
  const hasRoomForCount = totalCount > 1 && fontScale <= 1;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.toolbar}>
      <SearchField
        accessibilityLabel="Search rows"
        placeholder={hasRoomForCount ? `Search ${formatCount(totalCount, 'row')}` : 'Search'}
        value={search}
        onChangeText={onSearch}
        style={styles.search}
      />
      <FilterButton {...findProps} search={search} />
      <SortButton {...findProps} />
      {hasActionMenu && (
        <ActionMenu
          title="Table options"
          actions={actions}
          renderAnchor={(openMenu) => (
            <IconButton
              icon="tune-variant"
              variant="outlined"
              accessibilityLabel="Table options"
              onPress={openMenu}
            />
          )}
        />
      )}
      {!isCompact && !onNewRow && <ViewOnlyPill />}
      {!isCompact &&
        onNewRow &&
        (isLabelShown ? (
          <Button label="New row" icon="plus" onPress={onNewRow} />
        ) : (
          <IconButton
            icon="plus"
            variant="filled"
            accessibilityLabel="New row"
            onPress={onNewRow}
          />
        ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1, minWidth: 0 },
}));
