import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText, Button } from '../ui/index.js';

/** Why the server refused a message, with Retry and Delete. `commands` is `useMessageCommands`. */
export function DeliveryFailure({ message, commands }) {
  const styles = useStyles();
  return (
    <View style={styles.failure}>
      <AppText variant="label" color="error" align="right" style={styles.reason}>
        {`Not sent. ${message.failure.reason}`}
      </AppText>
      <View style={styles.buttons}>
        <Button label="Retry" variant="text" onPress={() => commands.retry(message)} />
        <Button label="Delete" variant="dangerText" onPress={() => commands.remove(message)} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  failure: { alignItems: 'flex-end', paddingTop: spacing.xs },
  reason: { paddingHorizontal: spacing.xs },
  buttons: { flexDirection: 'row' },
}));
