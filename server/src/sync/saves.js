function continuesSave(save, item) {
  return save?.rowId === item.rowId && (save.updatedAt ?? item.updatedAt) === item.updatedAt;
}

/**
 * Sets `saveIndex` on the entries that belong to a save: consecutive values of one row with one
 * `updatedAt`, with the `row.create` before them if there is one.
 */
export function assignSaveIndexes(entries) {
  let save = null;
  for (const entry of entries) {
    const { item, index } = entry;
    // A file's record precedes its value, in the middle of the save.
    if (item.type === 'attachment.create') continue;
    if (item.type === 'row.create') {
      save = { index, rowId: item.id, updatedAt: null };
    } else if (!item.type.startsWith('value.')) {
      save = null;
    } else if (continuesSave(save, item)) {
      save.updatedAt = item.updatedAt;
    } else {
      save = { index, rowId: item.rowId, updatedAt: item.updatedAt };
    }
    entry.saveIndex = save?.index;
  }
}
