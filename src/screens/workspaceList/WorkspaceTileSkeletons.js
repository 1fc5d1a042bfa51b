import { View } from 'react-native';
import { Card, Skeleton } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { useTileColumnCount } from './useTileColumnCount.js';

const rowCount = 2;

export function WorkspaceTileSkeletons() {
  const styles = useStyles();
  const { gap } = useLayout();
  const columnCount = useTileColumnCount();
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading workspaces" style={{ gap }}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Card key={columnIndex} style={styles.tile}>
              <Skeleton width={44} height={44} style={styles.icon} />
              <Skeleton width="65%" height={16} />
              <Skeleton width="40%" height={12} />
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row' },
  tile: { flex: 1, gap: spacing.md },
  icon: { borderRadius: radii.control, marginBottom: spacing.xs },
}));
