import { startOfDay } from 'date-fns';

/**
 * Returns the list items for `notifications`, which are newest first: a `day` item before each
 * local day's `notification` items, whose `isFirst` and `isLast` mark the ends of that day's card.
 */
export function groupByDay(notifications) {
  const days = notifications.map(({ at }) => startOfDay(at).getTime());
  return notifications.flatMap((notification, index) => {
    const day = days[index];
    const isFirst = day !== days[index - 1];
    const isLast = day !== days[index + 1];
    const item = { type: 'notification', key: notification.id, notification, isFirst, isLast };
    return isFirst ? [{ type: 'day', key: String(day), day }, item] : [item];
  });
}
