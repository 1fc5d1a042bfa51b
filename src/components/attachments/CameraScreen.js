import { format } from 'date-fns';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters/AdapterContext.js';
import { createStyles, mediaColors } from '../../theme/index.js';
import { formatCount } from '../format/formatCount.js';
import { AppText, Button, Spinner, Touchable, useConfirm, useToast } from '../ui/index.js';
import { FullScreenLayer, MediaBar, MediaButton } from './FullScreenLayer.js';
import { PendingFiles } from './PendingFiles.js';
import { usePrepareFiles } from './usePrepareFiles.js';

const shutterSize = 72;
const flashModes = {
  auto: { icon: 'flash-auto', label: 'Flash: automatic', next: 'on' },
  on: { icon: 'flash', label: 'Flash: on', next: 'off' },
  off: { icon: 'flash-off', label: 'Flash: off', next: 'auto' },
};

function Shutter({ isBusy, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel="Take photo"
      feedback="scale"
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.shutter, disabled && styles.disabled]}
    >
      <View style={styles.shutterFill}>{isBusy && <Spinner color={mediaColors.page} />}</View>
    </Touchable>
  );
}

/** Takes up to `maximumCount` photos. `onClose` receives them, or null if the camera fails. */
export function CameraScreen({ maximumCount, onClose }) {
  const styles = useStyles();
  const { camera, clock } = useAdapters();
  const confirm = useConfirm();
  const showToast = useToast();
  const prepareSources = usePrepareFiles();
  const viewfinderRef = useRef(null);
  const [files, setFiles] = useState([]);
  const [facing, setFacing] = useState('back');
  const [flash, setFlash] = useState('auto');
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const isFull = files.length >= maximumCount;
  const countText = formatCount(files.length, 'photo');

  async function takePhoto() {
    setIsCapturing(true);
    try {
      const uri = await viewfinderRef.current.takePhoto();
      const name = `Photo ${format(clock.now(), 'yyyy-MM-dd HH.mm.ss')}.jpg`;
      const newFiles = await prepareSources([{ uri, name }], 'photo');
      setFiles((currentFiles) => [...currentFiles, ...newFiles]);
    } catch {
      showToast('The camera couldn’t take a photo. Try again.', { tone: 'error' });
    }
    setIsCapturing(false);
  }

  async function dismiss() {
    const question = {
      title: `Discard ${countText}?`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    };
    if (files.length === 0 || (await confirm(question))) onClose([]);
  }

  return (
    <FullScreenLayer accessibilityLabel="Camera" onDismiss={dismiss}>
      <camera.Viewfinder
        ref={viewfinderRef}
        facing={facing}
        flash={flash}
        onReady={() => setIsReady(true)}
        onError={() => onClose(files.length > 0 ? files : null)}
        style={StyleSheet.absoluteFill}
      />
      <MediaBar edge="top">
        <MediaButton icon="close" accessibilityLabel="Close camera" onPress={dismiss} />
        <AppText variant="secondaryStrong" color={mediaColors.text} style={styles.fill}>
          {isFull ? 'There is no room for more photos' : ''}
        </AppText>
        <MediaButton
          icon={flashModes[flash].icon}
          accessibilityLabel={flashModes[flash].label}
          onPress={() => setFlash(flashModes[flash].next)}
        />
        <MediaButton
          icon="camera-flip-outline"
          accessibilityLabel="Switch camera"
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </MediaBar>
      <MediaBar edge="bottom" style={styles.footer}>
        <PendingFiles
          files={files}
          isOpenable={false}
          onRemove={(file) => setFiles(files.filter((other) => other !== file))}
        />
        <View style={styles.controls}>
          <View style={styles.fill} />
          <Shutter isBusy={isCapturing} disabled={!isReady || isFull} onPress={takePhoto} />
          <View style={[styles.fill, styles.end]}>
            {files.length > 0 && (
              <Button
                label={`Add ${countText}`}
                disabled={isCapturing}
                onPress={() => onClose(files)}
              />
            )}
          </View>
        </View>
      </MediaBar>
    </FullScreenLayer>
  );
}

const useStyles = createStyles(({ opacities, radii, spacing }) => ({
  fill: { flex: 1 },
  end: { alignItems: 'flex-end' },
  footer: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  shutter: {
    width: shutterSize,
    height: shutterSize,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: mediaColors.text,
    borderRadius: radii.round,
  },
  shutterFill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: mediaColors.text,
  },
  disabled: { opacity: opacities.disabled },
}));
