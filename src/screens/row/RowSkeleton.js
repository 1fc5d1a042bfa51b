import { View } from 'react-native';
import { Skeleton } from '../../components/ui/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { RowFrame, RowScroll, RowSection } from './RowFrame.js';

const labelWidths = ['25%', '40%', '30%', '35%'];

export function RowSkeleton({ isPane, onClose }) {
  const { radii, sizes, spacing } = useTheme();
  const styles = useStyles();
  return (
    <RowFrame
      isPane={isPane}
      title={<Skeleton width="55%" height={spacing.xl} />}
      onClose={onClose}
    >
      <RowScroll isPane={isPane}>
        <RowSection isPane={isPane}>
          <View accessible role="progressbar" accessibilityLabel="Loading row" style={styles.form}>
            {labelWidths.map((width) => (
              <View key={width} style={styles.field}>
                <Skeleton width={width} height={spacing.md} />
                <Skeleton height={sizes.control} radius={radii.control} />
              </View>
            ))}
          </View>
        </RowSection>
      </RowScroll>
    </RowFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { gap: spacing.lg },
  field: { gap: spacing.sm },
}));
