/**
 * Returns the items of the photo grid: a heading before each month, then that month's photos in
 * rows. `entries` are `{ id, createdAt }`, newest first.
 *
 * @returns {({ key: string, title: string } | { key: string, attachmentIds: string[] })[]}
 */
export function listPhotoItems(entries, { columnCount, formatMonth }) {
  const items = [];
  let currentMonth = null;
  for (const { id, createdAt } of entries) {
    const date = new Date(createdAt);
    const month = `${date.getFullYear()}-${date.getMonth()}`;
    if (month !== currentMonth) items.push({ key: month, title: formatMonth(date) });
    currentMonth = month;

    const { attachmentIds } = items.at(-1);
    if (attachmentIds?.length < columnCount) attachmentIds.push(id);
    else items.push({ key: id, attachmentIds: [id] });
  }
  return items;
}
