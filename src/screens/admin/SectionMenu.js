import { ScrollView, View } from 'react-native';
import { useTimeContext } from '../../components/format/useTimeContext.js';
import {
  AppText,
  Card,
  Icon,
  IconTile,
  Skeleton,
  Touchable,
  UnderlineTabs,
} from '../../components/ui/index.js';
import { useSsoSettings } from '../../data/sso/ssoSettingsHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { SectionScroll } from './parts/SectionScroll.js';
import { StaleBanner } from './parts/StaleBanner.js';
import { sections } from './sections.js';

const sidebarWidth = 256;

function SectionRows({ overviewQuery, selectedKey, onOpen }) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const { data: overview, error, isOffline } = overviewQuery;
  const { data: ssoSettings } = useSsoSettings();
  const isLoading = !overview && !error && !isOffline;

  return sections.map(({ key, title, icon, color, describe }) => {
    const subtitle = overview && describe({ overview, ssoSettings, timeContext });
    const isSelected = key === selectedKey;
    return (
      <Touchable
        key={key}
        role="link"
        feedback="highlight"
        accessibilityLabel={[title, subtitle].filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => onOpen({ section: key })}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <IconTile icon={icon} color={color} size={38} />
        <View style={styles.text}>
          <AppText variant="itemTitle">{title}</AppText>
          {isLoading && <Skeleton width="60%" height={10} style={styles.skeleton} />}
          {subtitle ? (
            <AppText variant="metadata" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {!selectedKey && <Icon name="chevron-right" />}
      </Touchable>
    );
  });
}

/** The sections beside the content, on wide widths. */
export function SectionSidebar(props) {
  const styles = useStyles();
  const { fontScale } = useLayout();
  return (
    <Card padding="none" style={{ width: sidebarWidth * fontScale }}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.sidebar}>
        <SectionRows {...props} />
      </ScrollView>
    </Card>
  );
}

/** The sections above the content, on medium widths. */
export function SectionTabs({ selectedKey, onOpen }) {
  return (
    <Card padding="none">
      <UnderlineTabs
        accessibilityLabel="Sections"
        tabs={sections.map(({ key, title }) => ({ value: key, label: title }))}
        value={selectedKey}
        onChange={(section) => onOpen({ section })}
      />
    </Card>
  );
}

/** The sections as a screen of their own, on compact widths. */
export function SectionIndex({ overviewQuery, onOpen }) {
  return (
    <SectionScroll>
      <StaleBanner query={overviewQuery} />
      <Card padding="list">
        <SectionRows overviewQuery={overviewQuery} onOpen={onOpen} />
      </Card>
    </SectionScroll>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  sidebar: { padding: spacing.sm },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  selectedRow: { backgroundColor: colors.selected },
  text: { flex: 1 },
  skeleton: { marginVertical: 3 },
}));
