import { normalizeEmail } from '@fieldstone/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../data/account/accountHooks.js';
import { CodeStep } from './CodeStep.js';
import { EmailStep } from './EmailStep.js';
import { ExpiredSessionStep } from './ExpiredSessionStep.js';

function SignInSteps({ initialEmail }) {
  const { isSessionExpired, user } = useAccount();
  const [email, setEmail] = useState(initialEmail);
  const [codeRecipient, setCodeRecipient] = useState(null);

  if (codeRecipient) {
    return (
      <CodeStep
        email={normalizeEmail(codeRecipient)}
        backLabel={isSessionExpired ? 'Back' : 'Use another address'}
        onBack={() => setCodeRecipient(null)}
      />
    );
  }
  if (isSessionExpired) return <ExpiredSessionStep user={user} onCodeSent={setCodeRecipient} />;
  return <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={setCodeRecipient} />;
}

/** An invitation passes its address as the `email` parameter, which restarts the steps. */
export function SignInScreen() {
  const { email } = useLocalSearchParams();
  const initialEmail = typeof email === 'string' ? email : '';
  return <SignInSteps key={initialEmail} initialEmail={initialEmail} />;
}
