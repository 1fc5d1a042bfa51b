import { limits } from '@fieldstone/domain';
import { useState } from 'react';
import { Button, Sheet, TextField, useToast } from '../../components/ui/index.js';
import { updateDisplayName } from '../../data/account/accountCommands.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { useConnection } from '../../data/sync/syncHooks.js';

/** Mount it while it is open. */
export function NameSheet({ initialName, onDismiss }) {
  const showToast = useToast();
  const isOffline = useConnection() === 'offline';
  const [displayName, setDisplayName] = useState(initialName);
  const { run, isRunning, errorMessage, reset } = useCommand(updateDisplayName);

  function changeName(text) {
    setDisplayName(text);
    if (errorMessage) reset();
  }

  async function saveName() {
    if (isRunning || !(await run({ displayName })).isOk) return;
    showToast('Name saved');
    onDismiss();
  }

  return (
    <Sheet
      title="Your name"
      size="small"
      onDismiss={onDismiss}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onDismiss} />
          <Button label="Save" loading={isRunning} onPress={saveName} />
        </>
      }
    >
      <TextField
        label="Name"
        value={displayName}
        onChangeText={changeName}
        error={errorMessage}
        hint={
          isOffline
            ? 'You’re offline. Changing your name needs a connection.'
            : 'Everyone in your workspaces sees this name.'
        }
        maxLength={limits.nameLength}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
