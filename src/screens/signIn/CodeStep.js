import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/AdapterContext.js';
import { AppText, Button, useBackHandler, useToast } from '../../components/ui/index.js';
import { useRequestCode, useSignIn } from '../../data/account/accountHooks.js';
import { createStyles } from '../../theme/index.js';
import { CodeInput } from './CodeInput.js';
import { RetryBanner } from './RetryBanner.js';
import { codeLength, findCode } from './signInCode.js';
import { SignInLayout } from './SignInLayout.js';
import { useCountdown } from './useCountdown.js';

const resendDelaySeconds = 30;

function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Submits the code as soon as it is complete. The root stack leaves this screen after sign-in. */
export function CodeStep({ email, backLabel, onBack }) {
  const styles = useStyles();
  const { clipboard, haptics } = useAdapters();
  const showToast = useToast();
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const [secondsLeft, restartCountdown] = useCountdown(resendDelaySeconds);
  const isCodeRefused = signIn.error?.code === 'invalid_code';
  useBackHandler(true, onBack);

  async function submitCode(completeCode) {
    requestCode.reset();
    const outcome = await signIn.run({ email, code: completeCode });
    if (outcome.isOk) return;
    haptics.playError();
    if (outcome.error.code === 'invalid_code') setCode('');
  }

  function changeCode(nextCode) {
    if (signIn.isRunning || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === codeLength) submitCode(nextCode);
    else signIn.reset();
  }

  function retrySignIn() {
    if (code.length === codeLength) {
      submitCode(code);
      return;
    }
    signIn.reset();
    inputRef.current.focus();
  }

  async function pasteCode() {
    // A refused clipboard read gets the same advice as an empty clipboard.
    const pastedCode = findCode(await clipboard.getText().catch(() => ''));
    if (pastedCode) changeCode(pastedCode);
    else showToast('Copy the six-digit code from the e-mail first');
  }

  async function resendCode() {
    signIn.reset();
    const outcome = await requestCode.run(email);
    restartCountdown(outcome.isOk ? resendDelaySeconds : (outcome.error.retryAfterSeconds ?? 0));
    if (!outcome.isOk) return;
    setCode('');
    showToast('A new code is on its way');
  }

  return (
    <SignInLayout
      title="Check your e-mail"
      message={
        <>
          Enter the six-digit code sent to <AppText variant="bodyStrong">{email}</AppText>
        </>
      }
      footer={<Button label={backLabel} icon="arrow-left" variant="text" onPress={onBack} />}
    >
      <CodeInput ref={inputRef} value={code} onChange={changeCode} hasError={isCodeRefused} />
      <RetryBanner message={signIn.errorMessage} onRetry={retrySignIn} />
      <RetryBanner message={requestCode.errorMessage} onRetry={resendCode} />
      <Button
        label={signIn.isRunning ? 'Signing in' : 'Paste code'}
        icon="content-paste"
        variant="secondary"
        isLarge
        loading={signIn.isRunning}
        onPress={pasteCode}
      />
      <View style={styles.resend}>
        {secondsLeft > 0 ? (
          <AppText variant="secondary" color="textSecondary" align="center" isTabular>
            You can ask for a new code in {formatCountdown(secondsLeft)}
          </AppText>
        ) : (
          <Button
            label="Send a new code"
            variant="text"
            loading={requestCode.isRunning}
            disabled={signIn.isRunning}
            onPress={resendCode}
          />
        )}
        <AppText variant="metadata" color="textSecondary" align="center">
          No e-mail? Check your spam folder, and that this address belongs to your organization or
          was invited.
        </AppText>
      </View>
    </SignInLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  resend: { gap: spacing.sm },
}));
