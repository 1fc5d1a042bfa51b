import { reactionEmojis } from '@fieldstone/domain';
import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText, Touchable } from '../ui/index.js';

const pillHitSlop = { top: 8, bottom: 8 };

/** Returns `[{ emoji, userIds }]` in the picker's order, so that every device shows the same. */
export function listReactions(reactions) {
  return reactionEmojis
    .map((emoji) => ({ emoji, userIds: reactions[emoji] ?? [] }))
    .filter(({ userIds }) => userIds.length > 0);
}

/** One pill per emoji. Pressing a pill adds or removes the user's own reaction. */
export function Reactions({ reactions, people, isOnCard, onToggle, style }) {
  const styles = useStyles();
  const entries = listReactions(reactions);
  if (entries.length === 0) return null;

  return (
    <View style={[styles.reactions, style]}>
      {entries.map(({ emoji, userIds }) => (
        <Touchable
          key={emoji}
          accessibilityLabel={`${emoji} from ${userIds.map(people.getName).join(', ')}`}
          hitSlop={pillHitSlop}
          onPress={() => onToggle(emoji)}
          style={[
            styles.pill,
            isOnCard && styles.pillOnCard,
            userIds.includes(people.currentUserId) && styles.ownPill,
          ]}
        >
          <AppText variant="secondary">{emoji}</AppText>
          <AppText variant="metadataStrong" color="accentText" isTabular>
            {userIds.length}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  reactions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  pill: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.raised,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  pillOnCard: { borderColor: colors.inset, backgroundColor: colors.inset },
  ownPill: { borderColor: colors.selectedBorder, backgroundColor: colors.selected },
}));
