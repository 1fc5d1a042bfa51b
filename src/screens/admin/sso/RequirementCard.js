import { accentColors } from '@fieldstone/domain';
import { Switch } from '../../../components/ui/index.js';
import { setRequirement } from '../../../data/sso/ssoCommands.js';
import { useConfirmedCommand } from '../parts/useConfirmedCommand.js';
import { SettingsCard } from './SettingsCard.js';

export function RequirementCard({ settings: { domain, isRequired }, disabled }) {
  const change = useConfirmedCommand(setRequirement);

  function requireSso() {
    change.run({
      question: {
        title: `Require SSO for ${domain}?`,
        message:
          'Members can no longer sign in with an e-mail code, and devices that used one sign in again within 30 days. Try single sign-on yourself first.',
        confirmLabel: 'Require SSO',
      },
      parameters: { isRequired: true },
      successMessage: 'Single sign-on is required',
    });
  }

  function allowCodes() {
    change.run({
      question: {
        title: 'Allow e-mail codes again?',
        message: `Anyone with a mailbox at ${domain} can then sign in without your identity provider.`,
        confirmLabel: 'Allow codes',
      },
      parameters: { isRequired: false },
      successMessage: 'Single sign-on is optional',
    });
  }

  return (
    <SettingsCard
      icon="shield-lock-outline"
      color={accentColors[0]}
      title="Require SSO"
      description="Members must use their company account. Admins keep e-mail codes, so nobody is locked out."
      trailing={
        <Switch
          accessibilityLabel="Require SSO"
          value={isRequired}
          disabled={disabled || change.isRunning}
          onValueChange={isRequired ? allowCodes : requireSso}
        />
      }
    />
  );
}
