import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { SlidingIndicator, useItemLayouts } from './SlidingIndicator.js';
import { Touchable } from './Touchable.js';

const scrollMargin = 96;

/** A scrolling row of `tabs: [{value, label, detail?}]`. `trailing` follows the last tab. */
export function UnderlineTabs({ tabs, value, onChange, trailing, accessibilityLabel, style }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [layouts, recordLayout] = useItemLayouts();
  const selectedLeft = layouts[value]?.x;

  useEffect(() => {
    if (selectedLeft === undefined) return;
    scrollRef.current.scrollTo({ x: Math.max(0, selectedLeft - scrollMargin) });
  }, [selectedLeft]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" accessibilityLabel={accessibilityLabel} style={styles.tabs}>
        {tabs.map((tab) => (
          <Touchable
            key={tab.value}
            role="tab"
            accessibilityLabel={tab.label}
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            onLayout={(event) => recordLayout(tab.value, event)}
            style={styles.tab}
          >
            <AppText
              variant="itemTitle"
              color={tab.value === value ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={styles.label}
            >
              {tab.label}
            </AppText>
            {tab.detail !== undefined && (
              <AppText variant="metadata" color="textSecondary" isTabular>
                {tab.detail}
              </AppText>
            )}
          </Touchable>
        ))}
        {layouts[value] && <SlidingIndicator layout={layouts[value]} style={styles.underline} />}
      </View>
      {trailing}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  scroll: { flexGrow: 0 },
  content: { alignItems: 'center', paddingHorizontal: spacing.sm },
  tabs: { flexDirection: 'row' },
  tab: {
    minHeight: sizes.control,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
  underline: {
    bottom: 0,
    height: 3,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
}));
