import { startOfDay } from 'date-fns';

/**
 * Returns the list items for `entries`, which are newest first: a `day` item before each
 * local day's `entry` items, whose `isFirst` and `isLast` mark the ends of that day's card.
 */
export function groupByDay(entries) {
  const days = entries.map(({ at }) => startOfDay(at).getTime());
  return entries.flatMap((entry, index) => {
    const day = days[index];
    const isFirst = day !== days[index - 1];
    const isLast = day !== days[index + 1];
    const item = { type: 'entry', key: entry.id, entry, isFirst, isLast };
    return isFirst ? [{ type: 'day', key: String(day), day }, item] : [item];
  });
}
