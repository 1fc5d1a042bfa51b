export function getNextPosition(records) {
  return Math.max(-1, ...records.map((record) => record.position)) + 1;
}

/** Returns the update items that put `records` in the order of `orderedIds`. Others go last. */
export function createReorderItems(recordType, records, orderedIds) {
  const getRank = ({ id }) =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  return [...records]
    .sort((first, second) => getRank(first) - getRank(second))
    .flatMap(({ id, position }, index) =>
      position === index ? [] : [{ type: `${recordType}.update`, id, data: { position: index } }],
    );
}
