import { isEmptyValue } from '@fieldstone/domain';
import { View } from 'react-native';

import { formatCount } from '../../../components/format/formatCount.js';
import { AppText, Banner, Icon, IconTile, ProgressBar } from '../../../components/ui/index.js';
import { ValueDisplay } from '../../../components/values/ValueDisplay.js';
import { getErrorMessage } from '../../../data/runtime/CommandError.js';
import { createStyles } from '../../../theme/index.js';
import { describeSideEffect } from './changeReview.js';

function Example({ field, definition, before, after }) {
  const styles = useStyles();
  return (
    <View style={styles.example}>
      <View style={styles.fill}>
        <ValueDisplay field={field} data={before} numberOfLines={2} />
      </View>
      <Icon name="arrow-right" size="sm" accessibilityLabel="becomes" />
      <View style={styles.fill}>
        {isEmptyValue(after) ? (
          <AppText variant="secondary" color="textSecondary">
            {after === false ? 'No' : 'Empty'}
          </AppText>
        ) : (
          <ValueDisplay field={definition} data={after} numberOfLines={2} />
        )}
      </View>
    </View>
  );
}

function Outcome({ outcome, tone, icon, verb, note, field, definition }) {
  const styles = useStyles();
  if (outcome.count === 0) return null;
  return (
    <View style={styles.outcome}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={36} />
        <View style={styles.fill}>
          <AppText variant="itemTitle">{`${formatCount(outcome.count, 'value')} ${verb}`}</AppText>
          {note ? (
            <AppText variant="metadata" color="textSecondary">
              {note}
            </AppText>
          ) : null}
        </View>
      </View>
      {outcome.examples.map((example, index) => (
        <Example key={index} field={field} definition={definition} {...example} />
      ))}
    </View>
  );
}

/** Shows the progress and then the result of `useConversionPreview`. */
export function ConversionSummary({ preview, valueCount, field, definition }) {
  const styles = useStyles();
  if (preview.error) {
    const actions = [{ label: 'Retry', onPress: () => preview.refetch() }];
    return <Banner tone="error" message={getErrorMessage(preview.error)} actions={actions} />;
  }
  if (!preview.data) {
    return (
      <View style={styles.progress}>
        <AppText color="textSecondary">Checking {formatCount(valueCount, 'value')}…</AppText>
        <ProgressBar
          progress={Math.min(1, preview.checkedCount / Math.max(1, valueCount))}
          accessibilityLabel="Checking values"
        />
      </View>
    );
  }

  return (
    <>
      <Outcome
        outcome={preview.data.converted}
        tone="success"
        icon="check"
        verb="will convert"
        note={describeSideEffect(field, definition)}
        {...{ field, definition }}
      />
      <Outcome
        outcome={preview.data.unconverted}
        tone="warning"
        icon="alert-outline"
        verb="won’t convert"
        note="The field will be empty in those rows."
        {...{ field, definition }}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  fill: { flex: 1 },
  progress: { gap: spacing.md, paddingVertical: spacing.xxl },
  outcome: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.row,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
