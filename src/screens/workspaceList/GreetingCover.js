import { View } from 'react-native';
import { Cover } from '../../components/brand/Cover.js';
import { AppText } from '../../components/ui/index.js';
import { createStyles, useLayout, useTheme } from '../../theme/index.js';
import { getFirstName, getGreeting } from './workspaceText.js';

const coverHeights = { compact: 128, medium: 144, wide: 144 };
// The width at the right edge that the sun covers.
const sunWidth = 84;

export function GreetingCover({ name, summary, timeContext: { now, languageTag } }) {
  const { brand } = useTheme();
  const styles = useStyles();
  const { widthClass, isCompact } = useLayout();
  const height = coverHeights[widthClass];
  const date = new Date(now);

  return (
    <Cover
      sceneHeight={isCompact ? 104 : height}
      style={[styles.cover, isCompact && styles.compactCover, { minHeight: height }]}
    >
      <AppText variant="secondary" color={brand.textSecondary}>
        {date.toLocaleDateString(languageTag, { weekday: 'long', day: 'numeric', month: 'long' })}
      </AppText>
      <AppText variant="title" color={brand.text} numberOfLines={2} maxFontSizeMultiplier={1.5}>
        {getGreeting(date.getHours())}, {getFirstName(name)}
      </AppText>
      {summary && (
        <View style={styles.summary}>
          <AppText variant="label" color={brand.text}>
            {summary}
          </AppText>
        </View>
      )}
    </Cover>
  );
}

const useStyles = createStyles(({ brand, radii, spacing }) => ({
  cover: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
    paddingLeft: spacing.xxl,
    paddingRight: sunWidth * 2,
  },
  compactCover: { paddingLeft: spacing.lg, paddingRight: sunWidth },
  summary: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: brand.scrim,
  },
}));
