import { useState } from 'react';
import { formatServerUrl } from '../../components/format/formatServerUrl.js';
import { Button, Sheet, TextField } from '../../components/ui/index.js';
import { useAccount, useChangeServer } from '../../data/account/accountHooks.js';

export function ServerSheet({ onChanged, onClose }) {
  const { serverUrl } = useAccount();
  const changeServer = useChangeServer();
  const [address, setAddress] = useState(formatServerUrl(serverUrl));

  async function submitAddress() {
    const { isOk } = await changeServer.run(address);
    if (!isOk) return;
    onClose();
    onChanged();
  }

  function changeAddress(text) {
    setAddress(text);
    changeServer.reset();
  }

  return (
    <Sheet
      title="Your server"
      size="small"
      onDismiss={onClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Connect" loading={changeServer.isRunning} onPress={submitAddress} />
        </>
      }
    >
      <TextField
        label="Server address"
        icon="server-outline"
        placeholder="fieldstone.example.com"
        hint="Your IT team has it. The link in an invitation also fills it in."
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
        error={changeServer.errorMessage}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
      />
    </Sheet>
  );
}
