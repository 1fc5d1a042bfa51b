import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { cancelTransfer, retryUpload } from '../../data/attachments/attachmentCommands.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { createStyles, mediaColors, useTheme } from '../../theme/index.js';
import { Icon, Touchable, useToast } from '../ui/index.js';

const strokeWidth = 3;
const minimumShownProgress = 0.04;

function ProgressRing({ progress }) {
  const size = useTheme().sizes.touchTarget;
  const center = size / 2;
  const radius = center - 2 * strokeWidth;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };
  return (
    <Svg width={size} height={size} style={[StyleSheet.absoluteFill, ringStyle]}>
      <Circle {...circle} stroke={mediaColors.track} />
      <Circle
        {...circle}
        stroke={mediaColors.text}
        strokeLinecap="round"
        strokeDasharray={[circumference * Math.max(progress, minimumShownProgress), circumference]}
      />
    </Svg>
  );
}

const ringStyle = { transform: [{ rotate: '-90deg' }] };

export function hasTransferButton(attachment, progress) {
  return attachment.state === 'failed' || progress !== null;
}

/** Retry for a failed upload; otherwise the progress of a transfer, which a press cancels. */
export function TransferButton({ attachment, progress, style }) {
  const styles = useStyles();
  const showToast = useToast();
  const hasFailed = attachment.state === 'failed';
  const command = useCommand(hasFailed ? retryUpload : cancelTransfer);
  const noun = attachment.state === 'available' ? 'download' : 'upload';

  async function runCommand() {
    const { isOk, errorMessage } = await command.run({ attachmentId: attachment.id });
    if (!isOk) showToast(errorMessage, { tone: 'error' });
  }

  return (
    <Touchable
      accessibilityLabel={`${hasFailed ? 'Retry' : 'Cancel'} ${noun} of ${attachment.name}`}
      onPress={runCommand}
      style={[styles.button, hasFailed && styles.failed, style]}
    >
      {!hasFailed && <ProgressRing progress={progress} />}
      <Icon
        name={hasFailed ? 'refresh' : 'close'}
        size={hasFailed ? 'lg' : 'sm'}
        color={mediaColors.text}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: mediaColors.scrim,
  },
  failed: { backgroundColor: colors.danger },
}));
