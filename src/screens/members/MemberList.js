import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../components/format/formatCount.js';
import { useBottomInset } from '../../components/shell/screenInsets.js';
import { AppText, Divider, EmptyState, SearchField } from '../../components/ui/index.js';
import { searchMembers } from '../../data/members/searchMembers.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { MemberColumnHeaders, MemberRow } from './MemberRow.js';

const minimumSearchableCount = 8;

function describeCounts(members) {
  const activeMembers = members.filter(({ status }) => status === 'active');
  const guestCount = activeMembers.filter(({ isGuest }) => isGuest).length;
  const invitationCount = members.filter(({ status }) => status === 'invited').length;
  const counts = [
    [activeMembers.length - guestCount, 'member'],
    [guestCount, 'guest'],
    [invitationCount, 'invitation'],
  ];
  return counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(' · ');
}

/** A virtualized list that is drawn as one card. `header` and `footer` scroll with it. */
export function MemberList({ workspace, members, isEditable, action, header, footer }) {
  const styles = useStyles();
  const { isCompact, isWide, gap } = useLayout();
  const bottomInset = useBottomInset();
  const [search, setSearch] = useState('');
  const matchingMembers = searchMembers(members, search);
  const searchField = (members.length >= minimumSearchableCount || search !== '') && (
    <SearchField
      value={search}
      onChangeText={setSearch}
      placeholder="Search name or e-mail"
      style={isCompact ? styles.searchBelowToolbar : styles.fill}
    />
  );

  return (
    <View style={[styles.fill, isWide && styles.pane]}>
      <FlashList
        data={matchingMembers}
        keyExtractor={(member) => member.id ?? member.userId}
        renderItem={({ item }) => (
          <View style={styles.surface}>
            <Divider />
            <MemberRow workspace={workspace} member={item} isEditable={isEditable} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ListHeaderComponent={
          <View style={{ gap }}>
            {header}
            <View style={[styles.surface, styles.top]}>
              <View style={styles.toolbar}>
                <View style={styles.fill}>
                  <AppText variant="section" role="heading">
                    People with access
                  </AppText>
                  <AppText variant="metadata" color="textSecondary">
                    {describeCounts(members)}
                  </AppText>
                </View>
                {!isCompact && searchField}
                {action}
              </View>
              {isCompact && searchField}
              {!isCompact && <MemberColumnHeaders />}
            </View>
          </View>
        }
        ListEmptyComponent={
          <View style={styles.surface}>
            <EmptyState
              icon="account-search-outline"
              title="Nobody found"
              message={`No name or address matches “${search.trim()}”.`}
              action={{ label: 'Show everyone', variant: 'tonal', onPress: () => setSearch('') }}
            />
          </View>
        }
        ListFooterComponent={
          <View style={{ gap }}>
            <View style={[styles.surface, styles.bottom]} />
            {footer}
          </View>
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pane: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  surface: { backgroundColor: colors.card },
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    height: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  fill: { flex: 1 },
  searchBelowToolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
