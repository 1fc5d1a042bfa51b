import { getNameProblem } from '@fieldstone/domain';
import { useState } from 'react';
import { Avatar, Button, TextField } from '../../components/ui/index.js';
import { updateDisplayName } from '../../data/account/accountCommands.js';
import { useAccount } from '../../data/account/accountHooks.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { createStyles } from '../../theme/index.js';
import { RetryBanner } from './RetryBanner.js';
import { SignInLayout } from './SignInLayout.js';
import { SignOutButton } from './SignOutButton.js';

/** Asks a new user for their name. The root stack leaves this screen once the name is stored. */
export function WelcomeScreen() {
  const styles = useStyles();
  const { user } = useAccount();
  const saveName = useCommand(updateDisplayName);
  const [name, setName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameProblem = getNameProblem(name);
  if (!user) return null;

  function submitName() {
    setIsSubmitted(true);
    if (!nameProblem && !saveName.isRunning) saveName.run({ displayName: name });
  }

  return (
    <SignInLayout
      title="Welcome"
      message="What’s your name? Your teammates see it beside the changes you make."
      footer={<SignOutButton />}
    >
      <TextField
        label="Your name"
        placeholder="First and last name"
        hint={`Signed in as ${user.email}`}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        error={isSubmitted ? nameProblem : null}
        leading={<Avatar name={name.trim() || user.email} colorKey={user.id} size={32} />}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        frameStyle={styles.nameFrame}
      />
      <RetryBanner message={saveName.errorMessage} onRetry={submitName} />
      <Button label="Continue" isLarge loading={saveName.isRunning} onPress={submitName} />
    </SignInLayout>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  nameFrame: { minHeight: sizes.largeControl, paddingLeft: spacing.sm },
}));
