import { useState } from 'react';
import { Banner, Button, useConfirm } from '../../../components/ui/index.js';
import { CopyField } from '../parts/CopyField.js';
import { DetailSheet } from '../parts/Details.js';
import { describeAccess, describeScope } from './describeKey.js';

const leaveQuestion = {
  title: 'Close without copying the key?',
  message: 'It can’t be shown again. If you lose it, revoke it and create another.',
  confirmLabel: 'Close anyway',
  cancelLabel: 'Go back',
  isDestructive: true,
};

/** Shows a new key for the only time. Until it is copied, every way to close the sheet asks first. */
export function CreatedKeySheet({ apiKey, onDismiss }) {
  const confirm = useConfirm();
  const [isCopied, setIsCopied] = useState(false);

  async function confirmDismiss() {
    if (isCopied || (await confirm(leaveQuestion))) onDismiss();
  }

  return (
    <DetailSheet
      title="Copy your new key"
      subtitle={`${apiKey.label} · ${describeAccess(apiKey)} · ${describeScope(apiKey)}`}
      size="large"
      onDismiss={confirmDismiss}
      footer={<Button label="Done" onPress={confirmDismiss} />}
    >
      <Banner
        tone="warning"
        icon="eye-off-outline"
        title="You’ll see it only once"
        message="Keep it somewhere safe, like a password. Fieldstone can’t show it again."
      />
      <CopyField
        label="API key"
        value={apiKey.key}
        hint="Your integration sends it as the bearer token of each request."
        onCopy={() => setIsCopied(true)}
      />
    </DetailSheet>
  );
}
