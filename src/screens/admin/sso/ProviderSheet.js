import { getProviderProblems, isSameClient } from '@fieldstone/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  Banner,
  Button,
  Sheet,
  TextField,
  useConfirm,
  useToast,
} from '../../../components/ui/index.js';
import { useSaveProvider, useTestConnection } from '../../../data/sso/ssoSettingsHooks.js';
import { CopyField } from '../parts/CopyField.js';
import { TestResult } from './TestResult.js';

const discardQuestion = {
  title: 'Discard these settings?',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function ProviderSheet({ settings: { provider, redirectUri }, onClose }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const saving = useSaveProvider();
  const connectionTest = useTestConnection();
  const [initialValues] = useState({ issuer: '', clientId: '', clientSecret: '', ...provider });
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const problems = getProviderProblems(values, provider);
  const keepsSecret = isSameClient(values, provider);

  function clearResults() {
    saving.reset();
    connectionTest.reset();
  }

  function getFieldProps(name) {
    return {
      value: values[name],
      onChangeText(text) {
        setValues((current) => ({ ...current, [name]: text }));
        clearResults();
      },
      error: isSubmitted ? problems[name] : null,
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
    };
  }

  /** Resolves to the command's outcome, or to null while a field has a problem. */
  async function submit(command) {
    setIsSubmitted(true);
    if (Object.values(problems).some(Boolean)) return null;
    clearResults();
    // The result appears above the fields, where the keyboard would keep it out of view.
    Keyboard.dismiss();
    return command.run(values);
  }

  async function save() {
    if (!(await submit(saving))?.isOk) return;
    onClose();
    showToast('Single sign-on saved');
  }

  async function dismiss() {
    const isChanged = Object.keys(values).some((name) => values[name] !== initialValues[name]);
    if (!isChanged || (await confirm(discardQuestion))) onClose();
  }

  return (
    <Sheet
      title={provider ? 'Edit the provider' : 'Connect a provider'}
      onDismiss={dismiss}
      footer={
        <>
          <Button
            label="Test connection"
            variant="secondary"
            loading={connectionTest.isRunning}
            disabled={saving.isRunning}
            onPress={() => submit(connectionTest)}
          />
          <Button label="Save" loading={saving.isRunning} onPress={save} />
        </>
      }
    >
      <TestResult connectionTest={connectionTest} />
      {saving.errorMessage && <Banner tone="error" message={saving.errorMessage} />}
      {!provider && (
        <CopyField
          label="Redirect address"
          value={redirectUri}
          hint="At your provider, create a web application with this address. It gives you the rest."
        />
      )}
      <TextField
        label="Issuer"
        placeholder="https://login.company.com"
        inputMode="url"
        {...getFieldProps('issuer')}
      />
      <TextField label="Client ID" {...getFieldProps('clientId')} />
      <TextField
        label="Client secret"
        placeholder={keepsSecret ? 'Leave empty to keep the saved one' : undefined}
        hint="It is stored encrypted and never shown again."
        secureTextEntry
        {...getFieldProps('clientSecret')}
      />
    </Sheet>
  );
}
