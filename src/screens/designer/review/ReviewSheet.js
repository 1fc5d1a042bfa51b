import { useState } from 'react';

import { Banner, Button, Sheet } from '../../../components/ui/index.js';
import { useConversionPreview } from '../../../data/tables/fieldValueHooks.js';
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
  isDownloading,
  isSaving,
  onConfirm,
  onDismiss,
}) {
  const { choices } = definition.options;
  const [answers, setAnswers] = useState({});
  const [hasTriedToConfirm, setHasTriedToConfirm] = useState(false);
  const removals = listRemovedChoicesInUse(field, definition, usage);
  const replacementIds = Object.fromEntries(
    removals.map(({ choice }) => [
      choice.id,
      choice.id in answers ? answers[choice.id] : getDefaultReplacementId(choice, choices),
    ]),
  );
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
      title={changesType ? `Convert “${field.name}”?` : 'What happens to these rows?'}
      subtitle={
        changesType
          ? `${describeType(field)} → ${describeType(definition)}`
          : `They have a choice that you removed from “${field.name}”.`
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
      {isDownloading && (
        <Banner
          tone="warning"
          message="This workspace is still downloading. Rows that haven’t arrived aren’t counted here, but they change too."
        />
      )}
      {removals.map(({ choice, rowCount }) => (
        <ReplacementPicker
          key={choice.id}
          {...{ choice, rowCount, choices }}
          value={replacementIds[choice.id]}
          error={hasTriedToConfirm && 'Choose where to move them'}
          onChange={(choiceId) => setAnswers({ ...answers, [choice.id]: choiceId })}
        />
      ))}
      {changesType && (
        <ConversionSummary {...{ preview, field, definition }} valueCount={usage.valueCount} />
      )}
      <Banner
        icon="history"
        message="Nothing is destroyed. Your server keeps every original value in its row’s history."
      />
    </Sheet>
  );
}
