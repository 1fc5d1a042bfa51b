import { isEmailAddress } from '@fieldstone/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { formatServerUrl } from '../../components/format/formatServerUrl.js';
import { AppText, Banner, Button, TextField } from '../../components/ui/index.js';
import { useAccount, useRequestCode } from '../../data/account/accountHooks.js';
import { createStyles } from '../../theme/index.js';
import { RetryBanner } from './RetryBanner.js';
import { ServerSheet } from './ServerSheet.js';
import { SignInLayout } from './SignInLayout.js';
import { SsoButton } from './sso/SsoButton.js';
import { useOpenSso } from './sso/useOpenSso.js';

export function EmailStep({ email, onChangeEmail, onCodeSent }) {
  const styles = useStyles();
  const { serverUrl, signOutMessage } = useAccount();
  const requestCode = useRequestCode();
  const openSso = useOpenSso();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const isEmailValid = isEmailAddress(email);
  const isBusy = requestCode.isRunning || openSso.isRunning;

  function clearErrors() {
    requestCode.reset();
    openSso.reset();
  }

  /** Shows what is missing, and returns whether a request can be sent. */
  function prepareRequest() {
    setIsSubmitted(true);
    if (!isEmailValid || isBusy) return false;
    clearErrors();
    if (!serverUrl) setIsServerSheetOpen(true);
    return Boolean(serverUrl);
  }

  async function submitEmail() {
    if (!prepareRequest()) return;
    const { isOk, result } = await requestCode.run(email);
    if (isOk) onCodeSent({ email, isSsoRequired: result.isSsoRequired });
  }

  function continueWithSso() {
    if (prepareRequest()) openSso.run(email);
  }

  const serverRow = (
    <View style={styles.serverRow}>
      <AppText variant="label" color="textSecondary" numberOfLines={2} style={styles.serverName}>
        {serverUrl ? `Server: ${formatServerUrl(serverUrl)}` : 'No server chosen yet'}
      </AppText>
      <Button
        variant="text"
        label={serverUrl ? 'Change' : 'Choose'}
        accessibilityLabel={serverUrl ? 'Change server' : 'Choose server'}
        disabled={isBusy}
        onPress={() => setIsServerSheetOpen(true)}
      />
    </View>
  );

  return (
    <SignInLayout
      title="Fieldstone"
      message="Your team’s tables, with or without a signal."
      footer={serverRow}
    >
      {signOutMessage && <Banner tone="warning" message={signOutMessage} />}
      <TextField
        label="Work e-mail"
        icon="email-outline"
        placeholder="name@company.com"
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={submitEmail}
        error={isSubmitted && !isEmailValid ? 'Enter an address like name@company.com' : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        frameStyle={styles.emailFrame}
      />
      <RetryBanner message={requestCode.errorMessage} onRetry={submitEmail} />
      <RetryBanner message={openSso.errorMessage} onRetry={continueWithSso} />
      <Button
        label="Send me a code"
        isLarge
        loading={requestCode.isRunning}
        onPress={submitEmail}
      />
      <SsoButton loading={openSso.isRunning} onPress={continueWithSso} />
      {isServerSheetOpen && (
        <ServerSheet onChanged={clearErrors} onClose={() => setIsServerSheetOpen(false)} />
      )}
    </SignInLayout>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  emailFrame: { minHeight: sizes.largeControl },
  serverRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
  serverName: { flexShrink: 1 },
}));
