import { useState } from 'react';
import { useAdapters } from '../../../adapters/AdapterContext.js';
import { Button, useToast } from '../../../components/ui/index.js';
import { SignInLayout } from '../SignInLayout.js';
import { FailureStep } from './FailureStep.js';
import { ProviderPage } from './ProviderPage.js';

/** Some providers refuse a WebView, so the user can move to the system browser at any time. */
export function ProviderStep({ url, restart, onCode, onClose }) {
  const { systemBrowser } = useAdapters();
  const showToast = useToast();
  const [mode, setMode] = useState('embedded');

  async function openBrowser() {
    try {
      await systemBrowser.open(url);
      setMode('browser');
    } catch {
      showToast('No browser could be opened on this device', { tone: 'error' });
    }
  }

  const browserButtonProps = { icon: 'open-in-new', variant: 'secondary', onPress: openBrowser };

  if (mode === 'browser') {
    return (
      <SignInLayout
        title="Finish in your browser"
        message="Sign in there with your company account. The browser then brings you back here."
        footer={
          <Button label="Back to sign-in" icon="arrow-left" variant="text" onPress={onClose} />
        }
      >
        <Button label="Open the browser again" isLarge {...browserButtonProps} />
      </SignInLayout>
    );
  }
  if (mode === 'failed') {
    return (
      <FailureStep
        message="Your company’s sign-in page couldn’t be loaded. Check your connection and try again."
        retry={restart}
        onClose={onClose}
      >
        <Button label="Open in browser" isLarge {...browserButtonProps} />
      </FailureStep>
    );
  }
  return (
    <ProviderPage
      url={url}
      onCode={onCode}
      onError={() => setMode('failed')}
      onOpenBrowser={openBrowser}
      onClose={onClose}
    />
  );
}
