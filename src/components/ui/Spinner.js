import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../../theme/index.js';

export function Spinner({ size = 20, color = 'accentText', accessibilityLabel, style }) {
  const { getColor } = useTheme();
  return (
    <ActivityIndicator
      size={size}
      color={getColor(color)}
      accessibilityLabel={accessibilityLabel}
      aria-hidden={!accessibilityLabel}
      style={style}
    />
  );
}
