// The ranges of `getMessageWindow`. Each overlaps the previous one, so a list keeps its position.

const pageSize = 50;
const maximumWindowSize = 300;

/** Starts at the message `anchorMessageId`, or at the end of the thread without one. */
export function getInitialRange(anchorMessageId) {
  return { anchorMessageId, olderCount: pageSize, newerCount: 2 * pageSize };
}

export function getOlderRange({ oldestPosition: position }) {
  return { position, olderCount: pageSize, newerCount: maximumWindowSize - pageSize };
}

export function getNewerRange({ newestPosition: position }) {
  return { position, olderCount: maximumWindowSize - 2 * pageSize, newerCount: 2 * pageSize };
}
