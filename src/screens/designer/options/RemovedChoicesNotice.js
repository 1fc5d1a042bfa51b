import { limits } from '@fieldstone/domain';

import { formatCount } from '../../../components/format/formatCount.js';
import { Banner } from '../../../components/ui/index.js';
import { listRemovedChoicesInUse } from '../review/changeReview.js';
import { findChoiceByLabel } from './choices.js';

/** Names each removed choice that rows still have, and offers to put it back. */
export function RemovedChoicesNotice({ field, usage, choices, onChange }) {
  const definition = { type: 'list', options: { choices } };

  function restoreChoice(choice) {
    const index = field.options.choices.indexOf(choice);
    onChange([...choices.slice(0, index), choice, ...choices.slice(index)]);
  }

  return listRemovedChoicesInUse(field, definition, usage).map(({ choice, rowCount }) => {
    const canRestore =
      choices.length < limits.choicesPerList && !findChoiceByLabel(choices, choice.label);
    return (
      <Banner
        key={choice.id}
        tone="warning"
        title={`“${choice.label}” is in ${formatCount(rowCount, 'row')}`}
        message="When you save, you decide whether another choice replaces it."
        actions={canRestore ? [{ label: 'Put it back', onPress: () => restoreChoice(choice) }] : []}
      />
    );
  });
}
