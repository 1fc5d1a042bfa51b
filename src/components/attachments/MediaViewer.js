import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery } from 'react-native-zoom-toolkit';

import {
  useAttachment,
  useDownload,
  useTransferProgress,
} from '../../data/attachments/attachmentHooks.js';
import { createStyles, mediaColors, useTheme } from '../../theme/index.js';
import { AppText } from '../ui/index.js';
import { getTransferText } from './describeAttachment.js';
import { FullScreenLayer, MediaBar, MediaButton } from './FullScreenLayer.js';
import { useAttachmentOrigin } from './useAttachmentOrigin.js';
import { useFileActions } from './useFileActions.js';
import { ViewerPage } from './ViewerPage.js';

const dismissDistance = 120;
const renderPage = (id) => <ViewerPage attachmentId={id} />;
const getPageKey = (id) => id;

function ViewerHeader({ attachment, onClose }) {
  const styles = useStyles();
  const describeOrigin = useAttachmentOrigin(attachment?.workspaceId);
  const { savePhoto, shareFile } = useFileActions();
  const disabled = !attachment || ['awaited', 'missing'].includes(attachment.state);
  return (
    <MediaBar edge="top">
      <MediaButton icon="close" accessibilityLabel="Close photo" onPress={onClose} />
      <View style={styles.fill}>
        <AppText variant="itemTitle" color={mediaColors.text} numberOfLines={1}>
          {attachment?.name}
        </AppText>
        <AppText variant="metadata" color={mediaColors.textSecondary} numberOfLines={1}>
          {attachment && describeOrigin(attachment)}
        </AppText>
      </View>
      <MediaButton
        icon="tray-arrow-down"
        accessibilityLabel="Save to photos"
        disabled={disabled}
        onPress={() => savePhoto(attachment)}
      />
      <MediaButton
        icon="share-variant-outline"
        accessibilityLabel="Share"
        disabled={disabled}
        onPress={() => shareFile(attachment)}
      />
    </MediaBar>
  );
}

function ViewerFooter({ attachment, download, index, count, onIndexChange }) {
  const styles = useStyles();
  const progress = useTransferProgress(attachment?.id);
  const statusText = download.error
    ? 'The full photo isn’t on this device yet'
    : attachment && getTransferText(attachment, progress);
  if (count === 1 && !statusText) return null;

  return (
    <MediaBar edge="bottom" style={styles.footer}>
      {count > 1 && (
        <MediaButton
          icon="chevron-left"
          accessibilityLabel="Previous photo"
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
      )}
      <View aria-live="polite" style={styles.position}>
        {count > 1 && (
          <AppText variant="secondaryStrong" color={mediaColors.text} isTabular>
            {`${index + 1} of ${count}`}
          </AppText>
        )}
        {statusText && (
          <AppText variant="metadata" color={mediaColors.textSecondary} align="center">
            {statusText}
          </AppText>
        )}
      </View>
      {download.error && (
        <MediaButton
          icon="refresh"
          accessibilityLabel="Retry download"
          onPress={() => download.refetch()}
        />
      )}
      {count > 1 && (
        <MediaButton
          icon="chevron-right"
          accessibilityLabel="Next photo"
          disabled={index === count - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      )}
    </MediaBar>
  );
}

/** Photos full screen: swipe to page, pinch or double-tap to zoom, pull to close. See `useMedia`. */
export function MediaViewer({ attachmentIds, initialIndex = 0, onClose }) {
  const { spacing } = useTheme();
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const [areBarsShown, setAreBarsShown] = useState(true);
  const attachment = useAttachment(attachmentIds[index]);
  const download = useDownload(attachment, attachment?.displayVariant, { isEnabled: true });
  const toggleBars = useCallback(() => setAreBarsShown((areShown) => !areShown), []);

  function handleVerticalPull({ translateY, released }) {
    'worklet';
    if (released && Math.abs(translateY) > dismissDistance) scheduleOnRN(onClose);
  }

  function showPhoto(nextIndex) {
    galleryRef.current.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  return (
    <FullScreenLayer accessibilityLabel="Photo viewer" onDismiss={onClose}>
      <Gallery
        ref={galleryRef}
        data={attachmentIds}
        initialIndex={initialIndex}
        keyExtractor={getPageKey}
        renderItem={renderPage}
        windowSize={3}
        gap={spacing.lg}
        maxScale={4}
        tapOnEdgeToItem={false}
        onTap={toggleBars}
        onIndexChange={setIndex}
        onVerticalPull={handleVerticalPull}
      />
      {areBarsShown && (
        <>
          <ViewerHeader attachment={attachment} onClose={onClose} />
          <ViewerFooter
            {...{ attachment, download, index }}
            count={attachmentIds.length}
            onIndexChange={showPhoto}
          />
        </>
      )}
    </FullScreenLayer>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  fill: { flex: 1 },
  footer: { justifyContent: 'center' },
  position: {
    flexShrink: 1,
    minWidth: 3 * sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
