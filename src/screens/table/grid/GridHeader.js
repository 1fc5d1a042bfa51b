import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ActionMenu, AppText, Icon, Touchable } from '../../../components/ui/index.js';
import { getFieldTypeIcon } from '../../../components/values/fieldTypeIcons.js';
import { createStyles, useLayout } from '../../../theme/index.js';
import { getColumnActions, getResizeChange } from './columnActions.js';
import { ResizeHandle } from './ResizeHandle.js';
import { useCellStyles } from './useCellStyles.js';

const sortIcons = { ascending: 'arrow-up', descending: 'arrow-down' };

function HeaderCell({ column, isFrozen, view, onViewChange, onEditField }) {
  const cellStyles = useCellStyles();
  const styles = useStyles();
  const { isCompact, fontScale } = useLayout();
  const { field, left, width } = column;
  const direction = view.sorts.find((sort) => sort.fieldId === field.id)?.direction;
  const color = direction ? 'accentText' : 'textSecondary';

  return (
    <ActionMenu
      title={field.name}
      actions={getColumnActions({ column, isFrozen, fontScale, view, onViewChange, onEditField })}
      style={[styles.menu, { left, width }]}
      renderAnchor={(openMenu) => (
        <Touchable
          accessibilityLabel={`${field.name} column`}
          aria-valuetext={direction && `Sorted ${direction}`}
          feedback="highlight"
          onPress={openMenu}
          style={[cellStyles.cell, { width }]}
        >
          {!isCompact && <Icon name={getFieldTypeIcon(field.type)} size="sm" color={color} />}
          <AppText variant="metadataStrong" color={color} numberOfLines={1} style={styles.name}>
            {field.name}
          </AppText>
          {direction && <Icon name={sortIcons[direction]} size="xs" color={color} />}
        </Touchable>
      )}
    />
  );
}

export const GridHeader = memo(function GridHeader({
  frozenColumn,
  columns,
  contentWidth,
  height,
  scrollX,
  guideX,
  followScrollStyle,
  ...cellProps
}) {
  const cellStyles = useCellStyles();
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { view, onViewChange } = cellProps;
  const createResizeHandler = (column) => (width) =>
    onViewChange(getResizeChange({ column, width, fontScale, view }));

  return (
    <View style={[cellStyles.band, styles.header, { height }]}>
      <View style={{ width: frozenColumn.width }}>
        <HeaderCell column={frozenColumn} isFrozen {...cellProps} />
      </View>
      <View style={cellStyles.clip}>
        <Animated.View style={[cellStyles.fill, { width: contentWidth }, followScrollStyle]}>
          {columns.map((column) => (
            <HeaderCell key={column.field.id} column={column} {...cellProps} />
          ))}
          {columns.map((column) => (
            <ResizeHandle
              key={column.field.id}
              column={column}
              edgeX={frozenColumn.width + column.left + column.width}
              scrollX={scrollX}
              guideX={guideX}
              onResize={createResizeHandler(column)}
            />
          ))}
        </Animated.View>
      </View>
      {columns.length > 0 && (
        <ResizeHandle
          column={frozenColumn}
          edgeX={frozenColumn.width}
          guideX={guideX}
          onResize={createResizeHandler(frozenColumn)}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(() => ({
  header: { borderBottomWidth: 1 },
  menu: { position: 'absolute', top: 0, bottom: 0 },
  name: { flexShrink: 1 },
}));
