import { useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { useAdapters } from '../../adapters/AdapterContext.js';
import { useAttachment } from '../../data/attachments/attachmentHooks.js';
import { createStyles, mediaColors } from '../../theme/index.js';
import { Icon } from '../ui/index.js';

const placeholderIconSize = 64;

/** One photo, fitted to the window. Its thumbnail stands in until the full picture is downloaded. */
export function ViewerPage({ attachmentId }) {
  const styles = useStyles();
  const { FileImage } = useAdapters();
  const windowSize = useWindowDimensions();
  const attachment = useAttachment(attachmentId);
  const { paths = {}, displayVariant, width, height, name } = attachment ?? {};
  const path = paths[displayVariant] ?? paths.thumbnail;
  const size = fitContainer(
    width && height ? width / height : windowSize.width / windowSize.height,
    windowSize,
  );

  return (
    <View style={[styles.page, size]}>
      {path && (
        <FileImage
          path={path}
          accessibilityLabel={name}
          contentFit="contain"
          allowDownscaling={false}
          style={size}
        />
      )}
      {attachment && !path && (
        <Icon name="image-outline" size={placeholderIconSize} color={mediaColors.track} />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  page: { alignItems: 'center', justifyContent: 'center' },
}));
