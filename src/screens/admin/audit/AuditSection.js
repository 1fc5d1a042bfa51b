import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { groupByDay } from '../../../components/format/groupByDay.js';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { SearchField } from '../../../components/ui/index.js';
import { useAuditEntries } from '../../../data/admin/adminHooks.js';
import { createStyles } from '../../../theme/index.js';
import { SectionList } from '../parts/SectionList.js';
import { useSearch } from '../parts/useSearch.js';
import { AuditFilterChips } from './AuditFilterChips.js';
import { emptyFilters, getAuditParameters } from './auditFilters.js';
import { AuditDayHeading, AuditEntryRow } from './AuditRows.js';
import { ExportButton } from './ExportButton.js';

const emptyLogState = {
  icon: 'text-box-search-outline',
  title: 'Nothing recorded yet',
  message: 'Sign-ins, sharing, changes to tables and admin actions appear here.',
};

export function AuditSection({ link: { actorId, actorName } }) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const { search, clearSearch, searchProps } = useSearch();
  const [filters, setFilters] = useState({
    ...emptyFilters,
    actor: actorId ? { id: actorId, name: actorName ?? 'One person' } : null,
  });
  const parameters = { search, ...getAuditParameters(filters) };
  const list = useAuditEntries(parameters);
  const items = useMemo(() => list.data && groupByDay(list.data), [list.data]);

  function showAllEntries() {
    clearSearch();
    setFilters(emptyFilters);
  }

  const noResultState = {
    icon: 'magnify',
    title: 'No results',
    message: 'No entry matches this search and these filters.',
    action: { label: 'Show all', variant: 'tonal', onPress: showAllEntries },
  };

  return (
    <SectionList
      list={list}
      items={items}
      noun="audit log"
      toolbar={
        <View style={styles.toolbar}>
          <View style={styles.line}>
            <SearchField {...searchProps} placeholder="Search the log" style={styles.search} />
            <ExportButton parameters={parameters} disabled={list.isOffline || !items?.length} />
          </View>
          <AuditFilterChips filters={filters} onChange={setFilters} />
        </View>
      }
      emptyState={Object.values(parameters).some(Boolean) ? noResultState : emptyLogState}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ type, day, entry, isFirst }) =>
        type === 'day' ? (
          <AuditDayHeading day={day} timeContext={timeContext} />
        ) : (
          <AuditEntryRow entry={entry} isFirst={isFirst} timeContext={timeContext} />
        )
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: { gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
}));
