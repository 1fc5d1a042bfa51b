import { View } from 'react-native';

import { useAttachment, useTransferProgress } from '../../data/attachments/attachmentHooks.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { AppText, Touchable } from '../ui/index.js';
import { getFileSubtitle, getTransferText } from './describeAttachment.js';
import { FileBadge } from './FileBadge.js';
import { hasTransferButton, TransferButton } from './TransferButton.js';
import { useFileActions } from './useFileActions.js';

/**
 * A file's badge, name and state. A press opens it in the system's viewer.
 *
 * @param {(attachment: object) => string} [props.describe] The subtitle while nothing is in transit.
 * @param {(attachment: object) => React.ReactNode} [props.renderAction] A control at the end.
 */
export function FileRow({ attachmentId, describe, renderAction, onLongPress, style }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const attachment = useAttachment(attachmentId);
  const progress = useTransferProgress(attachmentId);
  const { openFile } = useFileActions();
  if (!attachment) return <View style={[styles.row, style]} />;

  const { name, state } = attachment;
  const isSettled = getTransferText(attachment, progress) === null;
  const subtitle =
    isSettled && describe ? describe(attachment) : getFileSubtitle(attachment, progress);
  const isUnavailable = state === 'awaited' || state === 'missing';

  return (
    <View style={[styles.row, style]}>
      <Touchable
        accessibilityLabel={name}
        aria-valuetext={subtitle}
        onPress={() => progress === null && openFile(attachment)}
        onLongPress={onLongPress}
        style={styles.body}
      >
        <FileBadge name={name} size={sizes.touchTarget} style={isUnavailable && styles.faded} />
        <View style={styles.text}>
          <AppText variant="secondaryStrong" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </AppText>
          <AppText
            variant="metadata"
            color={state === 'failed' ? 'error' : 'textSecondary'}
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      {hasTransferButton(attachment, progress) && (
        <TransferButton attachment={attachment} progress={progress} />
      )}
      {renderAction?.(attachment)}
    </View>
  );
}

const useStyles = createStyles(({ opacities, sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  faded: { opacity: opacities.disabled },
}));
