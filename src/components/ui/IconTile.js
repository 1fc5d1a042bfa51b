import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';

/** A rounded square with a white glyph on the accent `color`, or a tinted one for a `tone`. */
export function IconTile({ icon, color, tone, size = 44, style }) {
  const { getAccent, tones } = useTheme();
  const styles = useStyles();
  const backgroundColor = tone ? tones[tone].tint : getAccent(color).fill;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone ? tones[tone].text : 'onFill'} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
}));
