import { useState } from 'react';
import { View } from 'react-native';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { ActionMenu, Chip } from '../../../components/ui/index.js';
import { getMemberName } from '../../../data/members/memberQueries.js';
import { createStyles } from '../../../theme/index.js';
import { PersonPicker } from '../parts/PersonPicker.js';
import { auditCategories, describePeriod, listRecentPeriods } from './auditFilters.js';
import { PeriodSheet } from './PeriodSheet.js';

// Each filter is a chip that opens its choices, and once it is set, a chip that removes it.

function ActorFilter({ actor, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  const icon = 'account-outline';

  function selectUser(user) {
    setIsPicking(false);
    onChange({ id: user.id, name: getMemberName(user) });
  }

  if (actor)
    return <Chip label={actor.name} icon={icon} isSelected onRemove={() => onChange(null)} />;
  return (
    <>
      <Chip label="Person" icon={icon} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <PersonPicker
          title="Filter by person"
          onSelect={selectUser}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function CategoryFilter({ category, onChange }) {
  if (category) {
    return <Chip {...auditCategories[category]} isSelected onRemove={() => onChange(null)} />;
  }
  return (
    <ActionMenu
      title="Filter by action"
      actions={Object.entries(auditCategories).map(([key, details]) => ({
        ...details,
        onPress: () => onChange(key),
      }))}
      renderAnchor={(openMenu) => <Chip label="Action" icon="filter-variant" onPress={openMenu} />}
    />
  );
}

function PeriodFilter({ period, onChange }) {
  const timeContext = useTimeContext();
  const [isPicking, setIsPicking] = useState(false);
  const icon = 'calendar-outline';

  function applyPeriod(nextPeriod) {
    setIsPicking(false);
    onChange(nextPeriod);
  }

  if (period) {
    const label = describePeriod(period, timeContext);
    return <Chip label={label} icon={icon} isSelected onRemove={() => onChange(null)} />;
  }
  return (
    <>
      <ActionMenu
        title="Filter by date"
        actions={[
          ...listRecentPeriods(timeContext.now).map((recentPeriod) => ({
            label: recentPeriod.label,
            onPress: () => onChange(recentPeriod),
          })),
          { label: 'Choose dates…', onPress: () => setIsPicking(true) },
        ]}
        renderAnchor={(openMenu) => <Chip label="Date" icon={icon} onPress={openMenu} />}
      />
      {isPicking && <PeriodSheet onApply={applyPeriod} onDismiss={() => setIsPicking(false)} />}
    </>
  );
}

/** Edits `AuditFilters`. */
export function AuditFilterChips({ filters, onChange }) {
  const styles = useStyles();
  const { actor, category, period } = filters;
  return (
    <View style={styles.chips}>
      <ActorFilter actor={actor} onChange={(value) => onChange({ ...filters, actor: value })} />
      <CategoryFilter
        category={category}
        onChange={(value) => onChange({ ...filters, category: value })}
      />
      <PeriodFilter period={period} onChange={(value) => onChange({ ...filters, period: value })} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
