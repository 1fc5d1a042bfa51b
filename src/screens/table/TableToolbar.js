import { useState } from 'react';
import { View } from 'react-native';

import { FilterButton } from '../../components/find/FilterButton.js';
import { SortButton } from '../../components/find/SortButton.js';
import { formatCount } from '../../components/format/formatCount.js';
import { ActionMenu, Button, IconButton, SearchField } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { GroupButton } from './cards/GroupButton.js';
import { LayoutSwitch } from './LayoutSwitch.js';
import { ViewOnlyPill } from './ViewOnlyPill.js';

const labelledMinimumWidth = 820;

/**
 * On a phone, `actions` go into a menu, the view's controls have a line of their own, and New row is
 * in the screen's header. `groupField` is set while the rows are shown as cards.
 */
export function TableToolbar({
  fields,
  view,
  groupField,
  search,
  totalCount,
  actions,
  onSearch,
  onViewChange,
  onNewRow,
}) {
  const styles = useStyles();
  const { isCompact, isShort, isWide, fontScale } = useLayout();
  const hasActionMenu = isShort || isCompact;
  const [width, setWidth] = useState(0);
  const isLabelShown = isWide && width / fontScale >= labelledMinimumWidth;
  const findProps = { fields, view, isLabelShown, onChange: onViewChange };
  const hasRoomForCount = totalCount > 1 && fontScale <= 1;
  const layoutSwitch = (
    <LayoutSwitch
      view={view}
      isLabelShown={isLabelShown || isCompact}
      onChange={onViewChange}
      style={isCompact && styles.fill}
    />
  );
  const groupButton = groupField && <GroupButton {...findProps} groupField={groupField} />;

  return (
    <>
      {isCompact && (
        <View style={styles.toolbar}>
          {layoutSwitch}
          {groupButton}
        </View>
      )}
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.toolbar}>
        {!isCompact && layoutSwitch}
        <SearchField
          accessibilityLabel="Search rows"
          placeholder={hasRoomForCount ? `Search ${formatCount(totalCount, 'row')}` : 'Search'}
          value={search}
          onChangeText={onSearch}
          style={styles.fill}
        />
        {!isCompact && groupButton}
        <FilterButton {...findProps} search={search} />
        <SortButton {...findProps} />
        {hasActionMenu && actions.length > 0 && (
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
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1, minWidth: 0 },
}));
