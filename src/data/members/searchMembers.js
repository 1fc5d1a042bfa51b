import Fuse from 'fuse.js';

const searchOptions = {
  keys: ['displayName', 'email'],
  threshold: 0.25,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

/** Returns the members whose name or address matches `search`, best first; all for a blank one. */
export function searchMembers(members, search) {
  const pattern = search.trim();
  if (pattern === '') return members;
  return new Fuse(members, searchOptions).search(pattern).map(({ item }) => item);
}
