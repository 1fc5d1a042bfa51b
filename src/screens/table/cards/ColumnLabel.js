import { Pill } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

export function ColumnLabel({ column: { label, color } }) {
  const styles = useStyles();
  if (color) return <Pill label={label} color={color} isSolid />;
  return <Pill label={label} style={styles.outlined} />;
}

const useStyles = createStyles(({ colors }) => ({
  outlined: { backgroundColor: colors.raised, boxShadow: `inset 0 0 0 1px ${colors.border}` },
}));
