import { limits } from '@fieldstone/domain';

import { formatCount } from '../../../components/format/formatCount.js';
import { Banner } from '../../../components/ui/index.js';
import { getErrorMessage } from '../../../data/runtime/CommandError.js';
import { useChoiceSuggestions } from '../../../data/tables/fieldValueHooks.js';
import { listNewLabels } from './choices.js';

const exampleCount = 4;

function describeLabels(labels, isComplete) {
  const examples = labels
    .slice(0, exampleCount)
    .map((label) => `“${label}”`)
    .join(', ');
  const otherCount = labels.length - exampleCount;
  const list = otherCount > 0 ? `${examples} and ${otherCount.toLocaleString()} more` : examples;
  return isComplete ? list : `${list}. Other values are too long or too many for a list.`;
}

/** Offers the existing values of a field that is becoming a list as its choices. */
export function ChoiceSuggestions({ field, choices, multiple, onAdd }) {
  const { data, error, refetch } = useChoiceSuggestions({ field, multiple });
  if (error) {
    const actions = [{ label: 'Retry', onPress: () => refetch() }];
    return <Banner tone="error" message={getErrorMessage(error)} actions={actions} />;
  }
  if (!data) return <Banner icon="auto-fix" message="Looking for choices in your rows…" />;

  const freeCount = limits.choicesPerList - choices.length;
  const labels = listNewLabels(data.labels, choices).slice(0, freeCount);
  if (labels.length === 0) return null;
  return (
    <Banner
      icon="auto-fix"
      title="Make choices from your rows"
      message={describeLabels(labels, data.isComplete)}
      actions={[
        { label: `Add ${formatCount(labels.length, 'choice')}`, onPress: () => onAdd(labels) },
      ]}
    />
  );
}
