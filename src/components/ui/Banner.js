import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';

const defaultIcons = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline notice in a key of `theme.tones`, with `actions: [{label, onPress, loading?}]`. */
export function Banner({ tone = 'info', icon, title, message, actions = [], style, children }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const { tint, text } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: tint }, style]}>
      <Icon name={icon ?? defaultIcons[tone]} color={text} />
      <View style={styles.content}>
        {title ? <AppText variant="button">{title}</AppText> : null}
        {message ? (
          <AppText variant="secondary" role={tone === 'error' ? 'alert' : undefined}>
            {message}
          </AppText>
        ) : null}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: spacing.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
}));
