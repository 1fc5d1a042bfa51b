import { getDomainProblem } from '@fieldstone/domain';
import { useState } from 'react';
import { AppText, Button, Sheet, TextField } from '../../../components/ui/index.js';
import { useClaimDomain } from '../../../data/sso/ssoSettingsHooks.js';

export function DomainSheet({ currentDomain, onClose }) {
  const claim = useClaimDomain();
  const [domain, setDomain] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const problem = getDomainProblem(domain);

  function changeDomain(text) {
    setDomain(text);
    claim.reset();
  }

  async function submitDomain() {
    setIsSubmitted(true);
    if (problem || claim.isRunning) return;
    const { isOk } = await claim.run({ domain });
    if (isOk) onClose();
  }

  return (
    <Sheet
      title="Change domain"
      size="small"
      onDismiss={onClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Continue" loading={claim.isRunning} onPress={submitDomain} />
        </>
      }
    >
      <AppText variant="secondary" color="textSecondary">
        Nothing changes until you prove the new domain with a DNS record. People at {currentDomain}{' '}
        then keep their accounts and can sign in with e-mail codes.
      </AppText>
      <TextField
        label="New domain"
        icon="web"
        placeholder="company.com"
        value={domain}
        onChangeText={changeDomain}
        onSubmitEditing={submitDomain}
        error={(isSubmitted && problem) || claim.errorMessage}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
      />
    </Sheet>
  );
}
