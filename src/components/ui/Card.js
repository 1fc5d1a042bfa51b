import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/**
 * @param {'standard' | 'list' | 'none'} [props.padding] `list` suits ListRow children; `none` also
 * clips the children to the corners.
 */
export function Card({ title, padding = 'standard', onPress, style, children, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[padding], style];
  const content = (
    <>
      {title && (
        <AppText
          variant="itemTitle"
          role="heading"
          style={padding === 'standard' ? styles.title : styles.insetTitle}
        >
          {title}
        </AppText>
      )}
      {children}
    </>
  );

  return onPress ? (
    <Touchable {...props} feedback="scale" onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...props} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: shadows.card },
  standard: { padding: spacing.lg },
  list: { padding: spacing.xs },
  none: { overflow: 'hidden' },
  title: { marginBottom: spacing.md },
  insetTitle: { padding: spacing.md, paddingBottom: spacing.xs },
}));
