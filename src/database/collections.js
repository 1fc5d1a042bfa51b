/** Returns a Map from each key to its elements, in their original order. */
export function groupBy(elements, getKey) {
  const groups = new Map();
  for (const element of elements) {
    const key = getKey(element);
    if (groups.has(key)) groups.get(key).push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

export function splitIntoChunks(elements, chunkSize) {
  const chunks = [];
  for (let start = 0; start < elements.length; start += chunkSize) {
    chunks.push(elements.slice(start, start + chunkSize));
  }
  return chunks;
}
