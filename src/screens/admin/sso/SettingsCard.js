import { View } from 'react-native';
import { AppText, Card, IconTile, Pill } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

/** A card headed by an icon tile. `status` is the props of a Pill beside the title, and `trailing` a control. */
export function SettingsCard({ icon, color, title, status, description, trailing, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} color={color} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="section" role="heading" style={styles.title}>
              {title}
            </AppText>
            {status && <Pill {...status} />}
          </View>
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

export function CardActions({ children }) {
  return <View style={useStyles().actions}>{children}</View>;
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
