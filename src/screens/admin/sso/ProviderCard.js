import { accentColors } from '@fieldstone/domain';
import { useState } from 'react';
import { Button } from '../../../components/ui/index.js';
import { removeProvider } from '../../../data/sso/ssoCommands.js';
import { useTestConnection } from '../../../data/sso/ssoSettingsHooks.js';
import { DetailGroup, DetailValue } from '../parts/Details.js';
import { useConfirmedCommand } from '../parts/useConfirmedCommand.js';
import { ProviderSheet } from './ProviderSheet.js';
import { CardActions, SettingsCard } from './SettingsCard.js';
import { TestResult } from './TestResult.js';

const cardProps = { icon: 'login-variant', color: accentColors[4], title: 'Identity provider' };

function ConnectedProvider({ settings: { domain, provider }, disabled, onEdit }) {
  const connectionTest = useTestConnection();
  const removal = useConfirmedCommand(removeProvider);

  function editProvider() {
    connectionTest.reset();
    onEdit();
  }

  function turnOff() {
    removal.run({
      question: {
        title: `Turn off single sign-on for ${domain}?`,
        message:
          'Everyone signs in with e-mail codes again, and the client secret is deleted. Nobody is signed out.',
        confirmLabel: 'Turn off',
        isDestructive: true,
      },
      successMessage: 'Single sign-on is off',
    });
  }

  return (
    <SettingsCard
      {...cardProps}
      status={{ label: 'On', tone: 'success', icon: 'check' }}
      description={`People at ${domain} can sign in with their company account.`}
    >
      <DetailGroup>
        <DetailValue label="Issuer" value={provider.issuer} />
        <DetailValue label="Client ID" value={provider.clientId} />
        <DetailValue label="Client secret" value="Saved and encrypted" />
      </DetailGroup>
      <TestResult connectionTest={connectionTest} />
      <CardActions>
        <Button
          label="Test connection"
          icon="connection"
          variant="tonal"
          loading={connectionTest.isRunning}
          disabled={disabled}
          onPress={() => connectionTest.run(provider)}
        />
        <Button label="Edit" variant="secondary" disabled={disabled} onPress={editProvider} />
        <Button
          label="Turn off"
          variant="dangerText"
          loading={removal.isRunning}
          disabled={disabled}
          onPress={turnOff}
        />
      </CardActions>
    </SettingsCard>
  );
}

function MissingProvider({ settings: { domain }, disabled, onEdit }) {
  return (
    <SettingsCard
      {...cardProps}
      status={{ label: 'Off' }}
      description={`Let people at ${domain} sign in with their company account, through any OpenID Connect provider.`}
    >
      <CardActions>
        <Button label="Connect a provider" icon="plus" disabled={disabled} onPress={onEdit} />
      </CardActions>
    </SettingsCard>
  );
}

export function ProviderCard({ settings, disabled }) {
  const [isEditing, setIsEditing] = useState(false);
  const Content = settings.provider ? ConnectedProvider : MissingProvider;
  return (
    <>
      <Content settings={settings} disabled={disabled} onEdit={() => setIsEditing(true)} />
      {isEditing && <ProviderSheet settings={settings} onClose={() => setIsEditing(false)} />}
    </>
  );
}
