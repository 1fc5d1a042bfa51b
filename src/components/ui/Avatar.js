import { View } from 'react-native';
import { createStyles, getAccentColorForKey, useTheme } from '../../theme/index.js';
import { AppText } from './AppText.js';

/** Returns the first letters of the first and last words of a name, or of an address's local part. */
export function getInitials(name) {
  const words = name
    .split('@')[0]
    .split(/[\s._]+/)
    .filter(Boolean);
  const initialWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return initialWords.map((word) => Array.from(word)[0].toUpperCase()).join('');
}

function AvatarCircle({ text, size, fill, textColor, style }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: fill }, style]}
    >
      <AppText
        variant="metadataStrong"
        color={textColor}
        allowFontScaling={false}
        style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {text}
      </AppText>
    </View>
  );
}

/** A decorative circle with initials. `colorKey` is the user id, so a rename keeps the colour. */
export function Avatar({ name, colorKey, size = 36, isMuted = false, style }) {
  const { colors } = useTheme();
  return (
    <AvatarCircle
      text={getInitials(name)}
      size={size}
      fill={isMuted ? colors.inset : getAccentColorForKey(colorKey ?? name)}
      textColor={isMuted ? 'textSecondary' : 'onFill'}
      style={style}
    />
  );
}

/** Overlapping avatars for `people: [{id, name}]`, with "+N" for those not shown. */
export function AvatarStack({ people, totalCount = people.length, maximumCount = 4, size = 32 }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const visiblePeople = people.slice(0, maximumCount);
  const hiddenCount = totalCount - visiblePeople.length;
  return (
    <View style={styles.stack}>
      {visiblePeople.map(({ id, name }) => (
        <Avatar key={id} name={name} colorKey={id} size={size} style={styles.stacked} />
      ))}
      {hiddenCount > 0 && (
        <AvatarCircle
          text={`+${Math.min(hiddenCount, 99)}`}
          size={size}
          fill={colors.inset}
          textColor="textSecondary"
          style={styles.stacked}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  stack: { flexDirection: 'row', paddingRight: spacing.xs },
  stacked: { marginRight: -spacing.xs, borderWidth: 2, borderColor: colors.card },
}));
