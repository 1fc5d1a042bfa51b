const kilobyte = 1024;
const megabyte = 1024 * kilobyte;
const gigabyte = 1024 * megabyte;

/**
 * Returns text such as "471 kB", "3.4 MB" or "2.1 GB". It rounds up, so that a file just over the
 * limit does not read as the limit itself.
 */
export function formatFileSize(bytes) {
  if (bytes < 999 * kilobyte) return `${Math.ceil(bytes / kilobyte)} kB`;
  const [unitBytes, unit] = bytes < 999 * megabyte ? [megabyte, 'MB'] : [gigabyte, 'GB'];
  return `${(Math.ceil((bytes / unitBytes) * 10) / 10).toLocaleString()} ${unit}`;
}
