import { useState } from 'react';

import { formatCount } from '../../../components/format/formatCount.js';
import { Button, Sheet, TextField, useConfirm } from '../../../components/ui/index.js';
import { readPastedLabels } from './choices.js';

const discardQuestion = {
  title: 'Discard these choices?',
  message: 'They haven’t been added to the list.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function PasteChoicesSheet({ choices, onAdd, onClose }) {
  const confirm = useConfirm();
  const [text, setText] = useState('');
  const { labels, duplicateCount, problem } = readPastedLabels(text, choices);

  function addLabels() {
    onAdd(labels);
    onClose();
  }

  async function dismissSheet() {
    if (labels.length === 0 || (await confirm(discardQuestion))) onClose();
  }

  return (
    <Sheet
      size="small"
      title="Paste many choices"
      subtitle="Type them, or paste a column from a spreadsheet."
      onDismiss={dismissSheet}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={dismissSheet} />
          <Button
            label={
              labels.length > 0 ? `Add ${formatCount(labels.length, 'choice')}` : 'Add choices'
            }
            disabled={labels.length === 0 || Boolean(problem)}
            onPress={addLabels}
          />
        </>
      }
    >
      <TextField
        label="One choice per line"
        placeholder={'Open\nIn progress\nDone'}
        value={text}
        error={problem}
        hint={duplicateCount > 0 && `${formatCount(duplicateCount, 'repeat')} will be left out.`}
        multiline
        autoFocus
        onChangeText={setText}
      />
    </Sheet>
  );
}
