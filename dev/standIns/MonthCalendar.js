import {
  addDays,
  addMonths,
  isSameDay,
  isSameMonth,
  isToday,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText.js';
import { IconButton } from '../../src/components/ui/IconButton.js';
import { Touchable } from '../../src/components/ui/Touchable.js';
import { createStyles } from '../../src/theme/index.js';

const monthSteps = [
  { monthCount: -12, icon: 'chevron-double-left', label: 'Previous year' },
  { monthCount: -1, icon: 'chevron-left', label: 'Previous month' },
  { monthCount: 1, icon: 'chevron-right', label: 'Next month' },
  { monthCount: 12, icon: 'chevron-double-right', label: 'Next year' },
];

/** Always six weeks, so that the sheet keeps its height from month to month. */
function getWeeks(month, weekStartsOn) {
  const firstDay = startOfWeek(month, { weekStartsOn });
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => addDays(firstDay, weekIndex * 7 + dayIndex)),
  );
}

function DayButton({ day, label, isSelected, onPress }) {
  const styles = useStyles();
  const unselectedColor = isToday(day) ? 'accentText' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-pressed={isSelected}
      onPress={onPress}
      style={[styles.day, isToday(day) && styles.today, isSelected && styles.selectedDay]}
    >
      <AppText
        isTabular
        variant={isSelected || isToday(day) ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onFill' : unselectedColor}
      >
        {day.getDate()}
      </AppText>
    </Touchable>
  );
}

export function MonthCalendar({ selectedDay, languageTag, weekStartsOn, onSelect }) {
  const styles = useStyles();
  const [month, setMonth] = useState(startOfMonth(selectedDay));
  const weeks = getWeeks(month, weekStartsOn);
  const formatDay = (day, options) => day.toLocaleDateString(languageTag, options);

  return (
    <View>
      <View style={styles.row}>
        <AppText variant="itemTitle" style={styles.monthName}>
          {formatDay(month, { month: 'long', year: 'numeric' })}
        </AppText>
        {monthSteps.map(({ monthCount, icon, label }) => (
          <IconButton
            key={label}
            icon={icon}
            color="accentText"
            accessibilityLabel={label}
            onPress={() => setMonth(addMonths(month, monthCount))}
          />
        ))}
      </View>
      <View style={[styles.row, styles.weekdays]}>
        {weeks[0].map((day) => (
          <View key={day.getDay()} style={styles.cell}>
            <AppText variant="metadataStrong" color="textSecondary">
              {formatDay(day, { weekday: 'short' })}
            </AppText>
          </View>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={[styles.row, styles.week]}>
          {week.map((day) => (
            <View key={day.getDay()} style={styles.cell}>
              {isSameMonth(day, month) && (
                <DayButton
                  day={day}
                  label={formatDay(day, { dateStyle: 'long' })}
                  isSelected={isSameDay(day, selectedDay)}
                  onPress={() => onSelect(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  monthName: { flex: 1 },
  weekdays: { paddingVertical: spacing.sm },
  week: { minHeight: sizes.touchTarget },
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  today: { backgroundColor: colors.selected },
  selectedDay: { backgroundColor: colors.primary },
}));
