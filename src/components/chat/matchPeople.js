import Fuse from 'fuse.js';

const fuzzyMinimumLength = 3;
const fuzzyOptions = {
  keys: ['name'],
  threshold: 0.4,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

function normalizeName(name) {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns how well `name` matches `search` without a typo: 0 is best, and -1 is no match. */
function getMatchRank(name, search) {
  const words = name.split(/[\s.-]+/).filter(Boolean);
  const initials = words.map((word) => word[0]).join('');
  return [
    search === initials || search === initials[0] + initials.at(-1),
    name.startsWith(search),
    words.some((word) => word.startsWith(search)),
    initials.startsWith(search),
    name.includes(search),
  ].indexOf(true);
}

/**
 * Returns the `people: [{name}]` that match the text after "@", best first: by initials, by any
 * part of the name, and, when nobody matches that way, with a typo. Case and accents are ignored.
 */
export function matchPeople(people, search) {
  if (search === '') return people;
  const normalizedSearch = normalizeName(search);
  const matches = people
    .map((person) => ({ person, rank: getMatchRank(normalizeName(person.name), normalizedSearch) }))
    .filter(({ rank }) => rank !== -1)
    .sort((first, second) => first.rank - second.rank)
    .map(({ person }) => person);

  if (matches.length > 0 || search.length < fuzzyMinimumLength) return matches;
  return new Fuse(people, fuzzyOptions).search(search).map(({ item }) => item);
}
