import { Text } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';

/**
 * @param {string} [props.variant] A key of `theme.typography`.
 * @param {string} [props.color] A key of `theme.colors`, or a colour taken from the theme.
 */
export function AppText({ variant = 'body', color = 'text', align, isTabular, style, ...props }) {
  const { getColor } = useTheme();
  const styles = useStyles();
  return (
    <Text
      {...props}
      style={[
        styles[variant],
        { color: getColor(color) },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
}));
