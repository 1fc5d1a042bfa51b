import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';

/** Fills its parent with a centred icon, text and one `action`, given as Button props. */
export function EmptyState({ icon, tone = 'info', title, message, action, style, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, style]}
    >
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText variant="section" role="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}

export function ErrorState({ title = 'Something went wrong', onRetry, ...props }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      action={onRetry && { label: 'Retry', icon: 'refresh', onPress: () => onRetry() }}
      {...props}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  text: { maxWidth: 360, gap: spacing.xs },
}));
