/** Returns the count with its noun, such as "1 table" or "1,204 rows". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
