const kilobyte = 1024;
const megabyte = 1024 * kilobyte;

/**
 * Returns text such as "471 kB", "3.4 MB" or "31 MB". It rounds up, so that a file just over the
 * limit does not read as the limit itself.
 */
export function formatFileSize(bytes) {
  if (bytes < 999 * kilobyte) return `${Math.ceil(bytes / kilobyte)} kB`;
  return `${(Math.ceil((bytes / megabyte) * 10) / 10).toLocaleString()} MB`;
}
