import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import { MessageAttachments } from '../../components/attachments/MessageAttachments.js';
import { MessageText } from '../../components/chat/MessageText.js';
import { ReplyQuote } from '../../components/chat/Quote.js';
import { AppText, Icon } from '../../components/ui/index.js';
import { createStyles, getAccentColorForKey, useLayout, useTheme } from '../../theme/index.js';
import { MessageStamp, StampSpacer } from './MessageStamp.js';

const maximumBubbleWidth = 560;
const maximumAlbumWidth = 380;
const maximumSingleAttachmentWidth = 320;
// The avatar, the gutters and the free margin beside a bubble on a phone.
const compactMarginWidth = 84;
const maximumTapDistance = 12;
// A right-to-left line ends on the left, so the stamp cannot share it.
const rightToLeftPattern = /[\u0590-\u08ff]/;

function AuthorName({ authorId, name }) {
  const { getAccent } = useTheme();
  const styles = useStyles();
  const color = getAccent(getAccentColorForKey(authorId)).text;
  return (
    <AppText variant="secondaryStrong" color={color} numberOfLines={1} style={styles.author}>
      {name}
    </AppText>
  );
}

export function MessageBubble({ message, time, startsGroup, people, commands, search }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { isCompact, width: windowWidth } = useLayout();
  const { isOwn, authorId, body, attachmentIds, replyTo } = message;
  const { getName } = people;
  const pressStartXRef = useRef(0);
  const hasAttachments = attachmentIds.length > 0;
  const isStampInline = body !== '' && !rightToLeftPattern.test(body);
  const maxWidth = isCompact
    ? Math.min(windowWidth - compactMarginWidth, maximumBubbleWidth)
    : maximumBubbleWidth;
  const albumWidth = Math.min(
    maxWidth - spacing.sm,
    attachmentIds.length > 1 ? maximumAlbumWidth : maximumSingleAttachmentWidth,
  );
  const openActions = () => commands.openActions(message);
  const shape = [
    styles.bubble,
    isOwn ? styles.own : styles.other,
    !startsGroup && (isOwn ? styles.ownContinued : styles.otherContinued),
    { maxWidth },
  ];

  // A swipe that ends on the bubble is not a tap.
  function handlePress({ nativeEvent }) {
    const isSwipe = Math.abs(nativeEvent.pageX - pressStartXRef.current) > maximumTapDistance;
    if (!isSwipe) openActions();
  }

  if (message.isDeleted) {
    return (
      <View style={[shape, styles.deleted]}>
        <Icon name="cancel" size="sm" />
        <AppText variant="secondary" color="textSecondary">
          Message deleted
        </AppText>
      </View>
    );
  }

  // The bubble is not one accessible element, so that its links, quote and files stay reachable.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPressIn={({ nativeEvent }) => {
        pressStartXRef.current = nativeEvent.pageX;
      }}
      onPress={handlePress}
      onLongPress={openActions}
      style={({ pressed }) => [
        shape,
        hasAttachments && { width: albumWidth + spacing.sm },
        pressed && styles.pressed,
      ]}
    >
      {startsGroup && !isOwn && <AuthorName authorId={authorId} name={getName(authorId)} />}
      {replyTo && (
        <ReplyQuote
          replyTo={replyTo}
          getName={getName}
          onPress={() => commands.showMessage(replyTo.id)}
          onLongPress={openActions}
        />
      )}
      {hasAttachments && (
        <View
          style={[styles.attachments, !replyTo && (isOwn || !startsGroup) && styles.topAttachments]}
        >
          <MessageAttachments
            key={message.id}
            attachmentIds={attachmentIds}
            style={{ width: albumWidth }}
            fileStyle={styles.file}
            onLongPress={openActions}
          />
        </View>
      )}
      {body !== '' && (
        <MessageText body={body} getName={getName} search={search}>
          {isStampInline && <StampSpacer message={message} time={time} />}
        </MessageText>
      )}
      <MessageStamp
        message={message}
        time={time}
        authorName={getName(authorId)}
        onPress={openActions}
        style={isStampInline && styles.inlineStamp}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, shadows, spacing }) => ({
  bubble: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
    boxShadow: shadows.bubble,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  own: { backgroundColor: colors.ownBubble, borderBottomRightRadius: radii.bubbleJoint },
  other: { backgroundColor: colors.raised, borderBottomLeftRadius: radii.bubbleJoint },
  ownContinued: { borderTopRightRadius: radii.bubbleJoint },
  otherContinued: { borderTopLeftRadius: radii.bubbleJoint },
  pressed: { opacity: opacities.pressed },
  deleted: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  author: { marginBottom: spacing.xxs },
  attachments: { marginHorizontal: -spacing.sm, marginTop: spacing.xxs, marginBottom: spacing.xs },
  file: { paddingHorizontal: spacing.sm },
  topAttachments: { marginTop: -spacing.xs },
  inlineStamp: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
}));
