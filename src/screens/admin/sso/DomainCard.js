import { accentColors } from '@fieldstone/domain';
import { useState } from 'react';
import { Banner, Button, useToast } from '../../../components/ui/index.js';
import { cancelDomainClaim } from '../../../data/sso/ssoCommands.js';
import { useVerifyDomainClaim } from '../../../data/sso/ssoSettingsHooks.js';
import { useLayout } from '../../../theme/index.js';
import { CopyField } from '../parts/CopyField.js';
import { useConfirmedCommand } from '../parts/useConfirmedCommand.js';
import { DomainSheet } from './DomainSheet.js';
import { CardActions, SettingsCard } from './SettingsCard.js';

function DomainClaimCard({ claim, currentDomain, disabled }) {
  const showToast = useToast();
  const verification = useVerifyDomainClaim();
  const cancellation = useConfirmedCommand(cancelDomainClaim);

  async function verifyDomain() {
    const { isOk } = await verification.run();
    if (isOk) showToast(`${claim.domain} is now your domain`);
  }

  function cancelChange() {
    cancellation.run({
      question: {
        title: `Stop verifying ${claim.domain}?`,
        message: 'If you start again later, you get a new record to add.',
        confirmLabel: 'Stop verifying',
        cancelLabel: 'Keep verifying',
        isDestructive: true,
      },
      successMessage: `Your domain stays ${currentDomain}`,
    });
  }

  return (
    <SettingsCard
      icon="dns-outline"
      color={accentColors[2]}
      title={claim.domain}
      status={{ label: 'Not verified', tone: 'warning', icon: 'clock-outline' }}
      description={`Add this TXT record at your DNS host. Once verified, this domain replaces ${currentDomain}.`}
    >
      <CopyField label="Record name" value={claim.recordName} />
      <CopyField label="Record value" value={claim.recordValue} />
      {verification.errorMessage && (
        <Banner
          tone={verification.error.code === 'domain_not_verified' ? 'warning' : 'error'}
          message={verification.errorMessage}
        />
      )}
      <CardActions>
        <Button
          label="Verify domain"
          loading={verification.isRunning}
          disabled={disabled}
          onPress={verifyDomain}
        />
        <Button
          label="Cancel change"
          variant="secondary"
          loading={cancellation.isRunning}
          disabled={disabled}
          onPress={cancelChange}
        />
      </CardActions>
    </SettingsCard>
  );
}

export function DomainCard({ settings: { domain, domainClaim }, disabled }) {
  const [isChanging, setIsChanging] = useState(false);
  const { isCompact } = useLayout();
  const changeButton = !domainClaim && (
    <Button
      label="Change domain"
      variant="secondary"
      disabled={disabled}
      onPress={() => setIsChanging(true)}
    />
  );

  return (
    <>
      <SettingsCard
        icon="web"
        color={accentColors[1]}
        title={domain}
        status={{ label: 'Verified', tone: 'success', icon: 'check' }}
        description="Addresses in this domain belong to your organization."
        trailing={!isCompact && changeButton}
      >
        {isCompact && changeButton && <CardActions>{changeButton}</CardActions>}
      </SettingsCard>
      {domainClaim && (
        <DomainClaimCard claim={domainClaim} currentDomain={domain} disabled={disabled} />
      )}
      {isChanging && <DomainSheet currentDomain={domain} onClose={() => setIsChanging(false)} />}
    </>
  );
}
