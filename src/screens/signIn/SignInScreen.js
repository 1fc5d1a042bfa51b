import { normalizeEmail } from '@fieldstone/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../data/account/accountHooks.js';
import { CodeStep } from './CodeStep.js';
import { EmailStep } from './EmailStep.js';
import { ExpiredSessionStep } from './ExpiredSessionStep.js';
import { SsoRequiredStep } from './sso/SsoRequiredStep.js';

function SignInSteps({ initialEmail }) {
  const { isSessionExpired, user } = useAccount();
  const [email, setEmail] = useState(initialEmail);
  const [codeRequest, setCodeRequest] = useState(null);

  if (codeRequest) {
    const stepProps = {
      email: normalizeEmail(codeRequest.email),
      backLabel: isSessionExpired ? 'Back' : 'Use another address',
      onBack: () => setCodeRequest(null),
    };
    if (!codeRequest.isSsoRequired) return <CodeStep {...stepProps} />;
    const enterCode = () => setCodeRequest({ email: codeRequest.email });
    return <SsoRequiredStep {...stepProps} onEnterCode={enterCode} />;
  }
  if (isSessionExpired) return <ExpiredSessionStep user={user} onCodeSent={setCodeRequest} />;
  return <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={setCodeRequest} />;
}

/** An invitation passes its address as the `email` parameter, which restarts the steps. */
export function SignInScreen() {
  const { email } = useLocalSearchParams();
  const initialEmail = typeof email === 'string' ? email : '';
  return <SignInSteps key={initialEmail} initialEmail={initialEmail} />;
}
