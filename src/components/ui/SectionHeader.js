import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText } from './AppText.js';

export function SectionHeader({ title, action, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
}));
