import { View } from 'react-native';
import { formatCount } from '../../components/format/formatCount.js';
import {
  getChangeContents,
  listChangedProperties,
} from '../../components/sync/describeFailedChange.js';
import { AppText } from '../../components/ui/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { ReadableValue } from '../../components/values/ReadableValue.js';

const maximumLineCount = 6;
const maximumValueCount = 6;

function DetailBox({ label, children }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

function TextBox({ label, text }) {
  return (
    <DetailBox label={label}>
      <AppText variant="bodyStrong" numberOfLines={maximumLineCount}>
        {text}
      </AppText>
    </DetailBox>
  );
}

function ValueBox({ label, value: { field, data } }) {
  if (!field) return <TextBox label={label} text={String(data ?? 'Empty')} />;
  return (
    <DetailBox label={label}>
      <ReadableValue
        field={field}
        data={data}
        variant="bodyStrong"
        numberOfLines={maximumLineCount}
      />
    </DetailBox>
  );
}

/** Shows what a failed change holds: the user's value beside the current one, or its parts. */
export function ChangeDetails({ change }) {
  const styles = useStyles();
  const { getAccent } = useTheme();
  const { fieldId, values } = change;

  if (fieldId) {
    const [value] = values;
    return (
      <View style={styles.boxes}>
        <ValueBox label="Yours" value={value} />
        {value.current && <ValueBox label="Now" value={value.current} />}
      </View>
    );
  }

  const properties = listChangedProperties(change, (color) => getAccent(color).name);
  const contents = getChangeContents(change);
  const hiddenCount = values.length - maximumValueCount;
  if (values.length === 0 && properties.length === 0 && !contents) return null;
  return (
    <View style={styles.boxes}>
      {values.slice(0, maximumValueCount).map((value, index) => (
        <ValueBox key={index} label={value.field?.name ?? 'Value'} value={value} />
      ))}
      {hiddenCount > 0 && <TextBox label="And" text={formatCount(hiddenCount, 'more value')} />}
      {properties.map(({ label, text }) => (
        <TextBox key={label} label={label} text={text} />
      ))}
      {contents ? <TextBox label="Contains" text={contents} /> : null}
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
}));
