import { View } from 'react-native';

import { createStyles, useTheme } from '../../theme/index.js';
import { AppText, Icon } from '../ui/index.js';
import { getFileBadge } from './describeAttachment.js';

const minimumLabelledSize = 32;

/** A coloured square with the file's extension. */
export function FileBadge({ name, size, style }) {
  const styles = useStyles();
  const { getAccent } = useTheme();
  const { label, color } = getFileBadge(name);
  const backgroundColor = getAccent(color).fill;
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor }, style]}>
      {label !== '' && size >= minimumLabelledSize ? (
        <AppText variant="metadataStrong" color="onFill" allowFontScaling={false}>
          {label}
        </AppText>
      ) : (
        <Icon name="file-document-outline" size={Math.round(size * 0.56)} color="onFill" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
