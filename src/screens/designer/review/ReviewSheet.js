import { useState } from 'react';

import { Banner, Button, Sheet } from '../../../components/ui/index.js';
import { useConversionPreview } from '../../../data/tables/fieldValueHooks.js';
import { createStyles } from '../../../theme/index.js';
import { findChoiceByLabel } from '../options/choices.js';
import { describeType, isTypeChange, listRemovedChoicesInUse } from './changeReview.js';
import { ConversionSummary } from './ConversionSummary.js';
import { ReplacementPicker } from './ReplacementPicker.js';

function getDefaultReplacementId(choice, choices) {
  return choices.length === 0 ? null : findChoiceByLabel(choices, choice.label)?.id;
}

/** Shows what `definition` does to the values of `field`, and calls `onConfirm(replacementIds)`. */
export function ReviewSheet({
  field,
  definition,
  usage,
  mayLackRows,
  isSaving,
  onConfirm,
  onDismiss,
}) {
  const styles = useStyles();
  const { choices } = definition.options;
  const [answers, setAnswers] = useState({});
  const [hasTriedToConfirm, setHasTriedToConfirm] = useState(false);
  const removals = listRemovedChoicesInUse(field, definition, usage, { mayLackRows });
  const replacementIds = Object.fromEntries(
    removals.map(({ choice }) => [
      choice.id,
      choice.id in answers ? answers[choice.id] : getDefaultReplacementId(choice, choices),
    ]),
  );
  const removalTitle = removals.some(({ rowCount }) => rowCount > 0)
    ? 'Remove a choice that’s in use?'
    : 'Remove a choice that may be in use?';
  const changesType = isTypeChange(field, definition);
  const preview = useConversionPreview({
    field,
    definition: { ...definition, replacementIds },
    enabled: changesType,
  });

  function confirmChange() {
    setHasTriedToConfirm(true);
    if (!Object.values(replacementIds).includes(undefined)) onConfirm(replacementIds);
  }

  return (
    <Sheet
      size="small"
      contentStyle={styles.content}
      title={changesType ? `Convert “${field.name}”?` : removalTitle}
      subtitle={
        changesType
          ? `${describeType(field)} → ${describeType(definition)}`
          : `Decide what its rows get in “${field.name}”.`
      }
      onDismiss={onDismiss}
      footer={
        <>
          <Button label="Keep editing" variant="secondary" onPress={onDismiss} />
          <Button
            label={changesType ? 'Convert and save' : 'Remove and save'}
            loading={isSaving}
            disabled={changesType && !preview.data}
            onPress={confirmChange}
          />
        </>
      }
    >
      {mayLackRows && (
        <Banner
          tone="warning"
          message="This device isn’t up to date. Rows that haven’t arrived yet aren’t counted here, but they change too."
        />
      )}
      {removals.map(({ choice, rowCount }) => (
        <ReplacementPicker
          key={choice.id}
          {...{ choice, rowCount, choices }}
          value={replacementIds[choice.id]}
          error={hasTriedToConfirm && 'Pick the choice that replaces it'}
          onChange={(choiceId) => setAnswers({ ...answers, [choice.id]: choiceId })}
        />
      ))}
      {changesType && (
        <ConversionSummary {...{ preview, field, definition }} valueCount={usage.valueCount} />
      )}
      <Banner
        icon="history"
        message="Nothing is lost: the original values stay in each row’s history on your server."
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingTop: spacing.md },
}));
