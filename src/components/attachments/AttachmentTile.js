import { StyleSheet, View } from 'react-native';

import { useAttachment, useTransferProgress } from '../../data/attachments/attachmentHooks.js';
import { createStyles, mediaColors } from '../../theme/index.js';
import { Icon, Touchable } from '../ui/index.js';
import { Thumbnail } from './AttachmentThumbnail.js';
import { getTransferText } from './describeAttachment.js';
import { hasTransferButton, TransferButton } from './TransferButton.js';

function CornerMark({ icon, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, style]}>
      <Icon name={icon} size="sm" color={mediaColors.text} />
    </View>
  );
}

/**
 * A pressable thumbnail with its transfer state, as large as `style` says.
 *
 * @param {(attachment: object) => void} [props.onOpen]
 * @param {(attachment: object) => void} [props.onRemove] Adds a remove button.
 */
export function AttachmentTile({ attachmentId, onOpen, onRemove, onLongPress, style }) {
  const styles = useStyles();
  const attachment = useAttachment(attachmentId);
  const progress = useTransferProgress(attachmentId);
  const thumbnail = <Thumbnail attachment={attachment} style={StyleSheet.absoluteFill} />;
  if (!attachment) return <View style={style}>{thumbnail}</View>;

  const isWaiting = progress === null && ['registered', 'queued'].includes(attachment.state);
  return (
    <View style={style}>
      <Touchable
        role={onOpen ? 'button' : 'img'}
        accessibilityLabel={attachment.name}
        aria-valuetext={getTransferText(attachment, progress) ?? undefined}
        disabled={!onOpen}
        onPress={() => onOpen(attachment)}
        onLongPress={onLongPress}
        style={StyleSheet.absoluteFill}
      >
        {thumbnail}
        {isWaiting && <CornerMark icon="clock-outline" style={styles.waitingMark} />}
      </Touchable>
      {onRemove && (
        <Touchable
          accessibilityLabel={`Remove ${attachment.name}`}
          onPress={() => onRemove(attachment)}
          style={styles.removeButton}
        >
          <CornerMark icon="close" />
        </Touchable>
      )}
      {hasTransferButton(attachment, progress) && (
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <TransferButton attachment={attachment} progress={progress} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  mark: { padding: spacing.xxs, borderRadius: radii.round, backgroundColor: mediaColors.scrim },
  waitingMark: { position: 'absolute', left: spacing.xs, top: spacing.xs },
  // The target reaches past the corner, so that it leaves the tile's middle to the tile.
  removeButton: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
}));
