import { useState } from 'react';
import { View } from 'react-native';
import {
  getChangeContents,
  listChangedProperties,
  listMessageTexts,
} from '../../components/sync/describeFailedChange.js';
import { AppText, Button } from '../../components/ui/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { ReadableValue } from '../../components/values/ReadableValue.js';

const collapsedLineCount = 4;
const collapsedValueCount = 6;
const maximumShortTextLength = 40;

function isLongText(data) {
  return typeof data === 'string' && (data.length > maximumShortTextLength || data.includes('\n'));
}

/** Long text takes a whole line of the card; other boxes share one. */
function DetailBox({ label, data, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isLongText(data) && styles.wideBox]}>
      <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

function listDetails(change, getColorName) {
  const { fieldId, values } = change;
  if (fieldId) {
    const [{ field, data, current }] = values;
    const ownDetail = { label: 'Yours', field, data };
    return current ? [ownDetail, { ...current, label: 'Now' }] : [ownDetail];
  }
  const contents = getChangeContents(change);
  return [
    ...values.map(({ field, data }) => ({ label: field?.name ?? 'Value', field, data })),
    ...[...listChangedProperties(change, getColorName), ...listMessageTexts(change)].map(
      ({ label, text }) => ({
        label,
        data: text,
      }),
    ),
    ...(contents ? [{ label: 'Contains', data: contents }] : []),
  ];
}

function isTruncatable({ data }) {
  if (typeof data !== 'string') return false;
  const lineCount = data
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / maximumShortTextLength)), 0);
  return lineCount > collapsedLineCount;
}

/** Shows what a failed change holds: the user's value beside the current one, or its parts. */
export function ChangeDetails({ change }) {
  const styles = useStyles();
  const { getAccent } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const details = listDetails(change, (color) => getAccent(color).name);
  if (details.length === 0) return null;

  const isCollapsible = details.length > collapsedValueCount || details.some(isTruncatable);
  const isCollapsed = isCollapsible && !isExpanded;
  const shownDetails = isCollapsed ? details.slice(0, collapsedValueCount) : details;
  const textProps = {
    variant: 'bodyStrong',
    numberOfLines: isCollapsed ? collapsedLineCount : undefined,
  };

  return (
    <View>
      <View style={styles.boxes}>
        {shownDetails.map(({ label, field, data }, index) => (
          <DetailBox key={index} label={label} data={data}>
            {field ? (
              <ReadableValue field={field} data={data} {...textProps} />
            ) : (
              <AppText {...textProps}>{String(data ?? 'Empty')}</AppText>
            )}
          </DetailBox>
        ))}
      </View>
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show less' : 'Show all'}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  boxes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  box: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  wideBox: { flexBasis: '100%' },
  toggle: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
}));
