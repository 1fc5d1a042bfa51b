import { isEmptyValue } from '@fieldstone/domain';
import { View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { AttachmentThumbnail } from '../attachments/AttachmentThumbnail.js';
import { AppText, Icon, Pill } from '../ui/index.js';
import { getSelectedChoices, useValueFormatter } from './formatValue.js';

// A truncated line never shows more, and laying out 20,000 characters per cell is slow.
const charactersPerLine = 200;
const singleLinePillCount = 2;
const thumbnailSize = 30;
const thumbnailSlotCount = 3;

function TextValue({ field, data, numberOfLines, variant = 'secondary', color }) {
  const text = useValueFormatter()(field, data);
  const shownText = numberOfLines ? text.trim().slice(0, numberOfLines * charactersPerLine) : text;
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={numberOfLines}
      isTabular={field.type === 'number'}
    >
      {numberOfLines === 1 ? shownText.replace(/\s*\n\s*/g, ' ') : shownText}
    </AppText>
  );
}

function ChoicePills({ field, data, numberOfLines }) {
  const styles = useStyles();
  const choices = getSelectedChoices(field, data);
  const isSingleLine = numberOfLines === 1;
  const shownChoices = isSingleLine ? choices.slice(0, singleLinePillCount) : choices;
  const hiddenCount = choices.length - shownChoices.length;
  return (
    <View style={[styles.pills, !isSingleLine && styles.wrappedPills]}>
      {shownChoices.map((choice) => (
        <Pill key={choice.id} label={choice.label} color={choice.color} />
      ))}
      {hiddenCount > 0 && <Pill label={`+${hiddenCount}`} style={styles.countPill} />}
    </View>
  );
}

function CheckMark() {
  return <Icon name="checkbox-marked" color="success" accessibilityLabel="Yes" />;
}

function FileThumbnails({ data }) {
  const styles = useStyles();
  const shownIds = data.length > thumbnailSlotCount ? data.slice(0, thumbnailSlotCount - 1) : data;
  const hiddenCount = data.length - shownIds.length;
  return (
    <View style={styles.pills}>
      {shownIds.map((id) => (
        <AttachmentThumbnail key={id} attachmentId={id} size={thumbnailSize} />
      ))}
      {hiddenCount > 0 && <Pill label={`+${hiddenCount}`} style={styles.countPill} />}
    </View>
  );
}

const renderersByFieldType = {
  text: TextValue,
  number: TextValue,
  date: TextValue,
  list: ChoicePills,
  checkbox: CheckMark,
  file: FileThumbnails,
};

/** Shows a value read-only, and nothing for an empty one. `variant` and `color` apply to text. */
export function ValueDisplay(props) {
  if (isEmptyValue(props.data)) return null;
  const Renderer = renderersByFieldType[props.field.type];
  return <Renderer {...props} />;
}

const useStyles = createStyles(({ spacing }) => ({
  pills: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappedPills: { flexWrap: 'wrap' },
  countPill: { flexShrink: 0 },
}));
