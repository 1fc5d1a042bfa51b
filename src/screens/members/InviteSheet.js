import { parseEmailList } from '@fieldstone/domain';
import { useState } from 'react';
import { formatCount } from '../../components/format/formatCount.js';
import {
  AppText,
  Banner,
  Button,
  ProgressBar,
  Sheet,
  useConfirm,
} from '../../components/ui/index.js';
import { inviteMembers } from '../../data/members/memberCommands.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { InviteForm } from './InviteForm.js';
import { InviteOutcomes } from './InviteOutcomes.js';

const maximumQuotedLength = 60;

function getAddressProblem({ emails, invalidEntries }) {
  if (invalidEntries.length === 0) return emails.length === 0 ? 'Enter an e-mail address' : null;
  const entry = `“${invalidEntries[0].slice(0, maximumQuotedLength)}”`;
  if (invalidEntries.length === 1) return `${entry} isn’t an e-mail address`;
  return `${entry} and ${invalidEntries.length - 1} more aren’t e-mail addresses`;
}

function describeOutcomes(outcomes) {
  const invitedCount = outcomes.filter(({ errorMessage }) => !errorMessage).length;
  if (invitedCount === 0) return 'Nobody was invited';
  if (invitedCount < outcomes.length) return `${invitedCount} of ${outcomes.length} invited`;
  return `${formatCount(invitedCount, 'person', 'people')} invited`;
}

/** Mount it while it is open. `notice` is the result of `getSharingNotice`. */
export function InviteSheet({ workspace, notice, onDismiss }) {
  const confirm = useConfirm();
  const { run, isRunning, errorMessage } = useCommand(inviteMembers);
  const [text, setText] = useState('');
  const [role, setRole] = useState('editor');
  const [problem, setProblem] = useState(null);
  const [completedCount, setCompletedCount] = useState(0);
  const [outcomes, setOutcomes] = useState(null);
  const { emails, invalidEntries } = parseEmailList(text);

  function changeText(nextText) {
    setText(nextText);
    setProblem(null);
  }

  async function sendInvitations() {
    const addressProblem = getAddressProblem({ emails, invalidEntries });
    setProblem(addressProblem);
    if (addressProblem) return;
    setCompletedCount(0);
    const parameters = { workspaceId: workspace.id, emails, role, onProgress: setCompletedCount };
    const { isOk, result } = await run(parameters);
    if (!isOk) return;
    const failures = result.filter(({ status }) => status === 'failed');
    setText(failures.map(({ email }) => email).join('\n'));
    setOutcomes(result);
  }

  async function dismissForm() {
    if (isRunning) return;
    const question = {
      title: 'Close without inviting?',
      message: 'The addresses you entered won’t be kept.',
      confirmLabel: 'Close',
      cancelLabel: 'Keep editing',
    };
    if (text.trim() === '' || (await confirm(question))) onDismiss();
  }

  if (outcomes) {
    return (
      <Sheet
        title={describeOutcomes(outcomes)}
        subtitle={workspace.name}
        onDismiss={onDismiss}
        footer={
          <>
            <Button
              label={text ? 'Try again' : 'Invite more'}
              variant="secondary"
              onPress={() => setOutcomes(null)}
            />
            <Button label="Done" onPress={onDismiss} />
          </>
        }
      >
        <InviteOutcomes outcomes={outcomes} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Invite people"
      subtitle={`They get an e-mail with a link to ${workspace.name}.`}
      onDismiss={dismissForm}
      footer={
        <>
          <Button label="Cancel" variant="secondary" disabled={isRunning} onPress={dismissForm} />
          <Button
            label={emails.length > 1 ? `Send ${emails.length} invitations` : 'Send invitation'}
            loading={isRunning}
            disabled={Boolean(notice)}
            onPress={sendInvitations}
          />
        </>
      }
    >
      {notice && <Banner {...notice} />}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {isRunning && emails.length > 1 ? (
        <>
          <AppText color="textSecondary">{`${completedCount} of ${emails.length} sent`}</AppText>
          <ProgressBar progress={completedCount / emails.length} accessibilityLabel="Inviting" />
        </>
      ) : (
        <InviteForm
          text={text}
          onChangeText={changeText}
          emailCount={emails.length}
          error={problem}
          role={role}
          onChangeRole={setRole}
        />
      )}
    </Sheet>
  );
}
