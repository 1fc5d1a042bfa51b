import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTyping } from '../../data/chat/useTyping.js';
import { useStoredDraft } from '../../data/drafts/draftHooks.js';
import { createStyles, useLayout, useTheme } from '../../theme/index.js';
import { PendingFiles } from '../attachments/PendingFiles.js';
import { AppText, Banner, Icon, Touchable } from '../ui/index.js';
import { getActiveContent, getDraftId, setActiveContent } from './composerDraft.js';
import { ComposerFileButtons } from './ComposerFileButtons.js';
import { ComposerTarget } from './ComposerTarget.js';
import { MentionSuggestions } from './MentionSuggestions.js';
import { convertFromBody } from './mentionText.js';
import { useComposerDraft } from './useComposerDraft.js';
import { useMentionInput } from './useMentionInput.js';
import { usePeople } from './usePeople.js';

const maximumLineCount = 6;
const shortWindowLineCount = 2;

function SendButton({ isEditing, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={isEditing ? 'Save message' : 'Send'}
      disabled={disabled}
      onPress={onPress}
      style={[styles.sendButton, disabled && styles.disabled]}
    >
      <Icon name={isEditing ? 'check' : 'send'} size={22} color="onFill" />
    </Touchable>
  );
}

function DraftEditor({
  ref,
  label = 'Message',
  placeholder = label,
  isOnCard,
  onFocus,
  style,
  ...options
}) {
  const { colors, scheme, spacing, typography } = useTheme();
  const styles = useStyles();
  const { isShort, fontScale } = useLayout();
  const { workspaceId, rowId } = options;
  const { activePeople, currentUserId, getName } = usePeople(workspaceId);
  const { reportTyping } = useTyping({ workspaceId, rowId });
  const { draft, updateDraft, submitDraft, errorMessage } = useComposerDraft(options);
  const inputRef = useRef(null);
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const content = getActiveContent(draft);
  const isEditing = Boolean(draft.edit);
  const targetId = draft.edit?.messageId ?? draft.replyToId;
  const hasFiles = draft.files.length > 0 && !isEditing;
  const lineCount = isShort ? shortWindowLineCount : maximumLineCount;

  const { inputProps, suggestions, mentionPerson } = useMentionInput({
    content,
    people: activePeople.filter(({ userId }) => userId !== currentUserId),
    updateContent(update) {
      updateDraft((current) => setActiveContent(current, update(getActiveContent(current))));
      if (!isEditing) reportTyping();
    },
  });

  // An effect, so that the focus follows the render that closes the message's menu.
  useEffect(() => {
    if (focusRequestCount > 0) inputRef.current.focus();
  }, [focusRequestCount]);

  function changeAndFocus(changes) {
    updateDraft((current) => ({ ...current, ...changes }));
    setFocusRequestCount((count) => count + 1);
  }

  useImperativeHandle(ref, () => ({
    startReply: (message) => changeAndFocus({ replyToId: message.id, edit: null }),
    startEdit: ({ id, body }) =>
      changeAndFocus({ edit: { messageId: id, content: convertFromBody(body, getName) } }),
  }));

  function cancelTarget() {
    updateDraft((current) => ({ ...current, [isEditing ? 'edit' : 'replyToId']: null }));
  }

  function updateFiles(update) {
    updateDraft((current) => ({ ...current, files: update(current.files) }));
  }

  function selectPerson(person) {
    mentionPerson(person);
    inputRef.current.focus();
  }

  return (
    <View style={[styles.composer, style]}>
      {suggestions.length > 0 && (
        <MentionSuggestions people={suggestions} onSelect={selectPerson} />
      )}
      {errorMessage && (
        <AppText variant="label" color="error" role="alert" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={[styles.frame, isOnCard && styles.frameOnCard]}>
          {targetId && (
            <ComposerTarget
              messageId={targetId}
              isEditing={isEditing}
              getName={getName}
              onCancel={cancelTarget}
            />
          )}
          {hasFiles && (
            <PendingFiles
              files={draft.files}
              onRemove={(file) => updateFiles((files) => files.filter(({ id }) => id !== file.id))}
            />
          )}
          <View style={styles.inputRow}>
            <TextInput
              {...inputProps}
              ref={inputRef}
              multiline
              accessibilityLabel={label}
              placeholder={hasFiles ? 'Add a caption' : placeholder}
              placeholderTextColor={colors.textSecondary}
              cursorColor={colors.accentText}
              keyboardAppearance={scheme}
              onFocus={onFocus}
              style={[
                styles.input,
                { maxHeight: lineCount * typography.body.lineHeight * fontScale + spacing.xxl },
              ]}
            />
            {!isEditing && (
              <ComposerFileButtons
                fileCount={draft.files.length}
                hasCameraButton={content.text === ''}
                onFiles={(newFiles) => updateFiles((files) => [...files, ...newFiles])}
              />
            )}
          </View>
        </View>
        <SendButton
          isEditing={isEditing}
          disabled={!isEditing && !hasFiles && content.text.trim() === ''}
          onPress={submitDraft}
        />
      </View>
    </View>
  );
}

/**
 * Writes, sends and edits the messages of a workspace's chat, or the comments of `rowId`. It keeps
 * a stored draft with its mentions, files and reply. `ref` has `startReply(message)` and
 * `startEdit(message)`. Optional: `label`, `placeholder`, `isOnCard`, `style`, `onFocus` and
 * `onSent(messageId)`.
 */
export function Composer(props) {
  const styles = useStyles();
  const draftId = getDraftId(props);
  const { data: initialDraft, isPending, error, refetch } = useStoredDraft(draftId);

  if (isPending) return <View style={[styles.placeholder, props.style]} />;
  if (initialDraft === undefined && error) {
    const actions = [{ label: 'Retry', onPress: () => refetch() }];
    return <Banner tone="error" title="Your draft could not be opened" actions={actions} />;
  }
  return <DraftEditor key={draftId} initialDraft={initialDraft} {...props} />;
}

const useStyles = createStyles(
  ({ colors, opacities, radii, shadows, sizes, spacing, typography }) => ({
    composer: { gap: spacing.sm },
    placeholder: { height: sizes.control },
    error: { paddingHorizontal: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    frame: {
      flex: 1,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: sizes.control / 2,
      backgroundColor: colors.raised,
      boxShadow: shadows.card,
    },
    frameOnCard: { borderColor: colors.border, boxShadow: 'none' },
    inputRow: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: spacing.xs },
    input: {
      ...typography.body,
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingTop: (sizes.touchTarget - typography.body.lineHeight) / 2,
      paddingBottom: (sizes.touchTarget - typography.body.lineHeight) / 2,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    sendButton: {
      width: sizes.control,
      height: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
    disabled: { opacity: opacities.disabled },
  }),
);
