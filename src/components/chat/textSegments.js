import { splitMessageBody } from '@fieldstone/domain';
import { find as findLinks } from 'linkifyjs';

const allowedHrefPattern = /^(https?:\/\/|mailto:)/i;
// Only the international form is a link, because readings and serial numbers look like the others.
const phonePattern = /(^|[\s(:])(\+[1-9](?:[ ()-]{0,2}\d){7,14})(?![\d.,]?\d)/g;

/** Splits `text` at `ranges: [{start, end, ...properties}]`. A range inside an earlier one is skipped. */
function splitAtRanges(text, ranges) {
  const segments = [];
  let index = 0;
  for (const { start, end, ...properties } of ranges.sort((a, b) => a.start - b.start)) {
    if (start < index) continue;
    segments.push({ text: text.slice(index, start) });
    segments.push({ text: text.slice(start, end), ...properties });
    index = end;
  }
  segments.push({ text: text.slice(index) });
  return segments.filter((segment) => segment.text !== '');
}

function splitLinks(text) {
  const links = findLinks(text, { defaultProtocol: 'https' })
    .filter(({ href }) => allowedHrefPattern.test(href))
    .map(({ start, end, href }) => ({ start, end, href }));
  const phoneLinks = [...text.matchAll(phonePattern)].map(({ 1: prefix, 2: number, index }) => ({
    start: index + prefix.length,
    end: index + prefix.length + number.length,
    href: `tel:${number.replace('(0)', '').replace(/[^+\d]/g, '')}`,
  }));
  return splitAtRanges(text, [...links, ...phoneLinks]);
}

/**
 * Returns the parts of a message's `body`, in order: `{ text }`, `{ text, userId }` for a mention,
 * and `{ text, href }` for a web, mail or phone link.
 */
export function listTextSegments(body, getName) {
  return splitMessageBody(body).flatMap(({ text, userId }) =>
    userId ? [{ text: `@${getName(userId)}`, userId }] : splitLinks(text),
  );
}

/** Removes case and accents, and keeps every character at its index. */
function foldText(text) {
  return text.replace(/[A-Z\u00c0-\u052f\u1e00-\u1fff]/g, (letter) =>
    letter.toLowerCase().normalize('NFD').charAt(0),
  );
}

function listMatchRanges(text, search) {
  const foldedText = foldText(text);
  const words = foldText(search).split(/\s+/).filter(Boolean);
  return words.flatMap((word) => {
    const ranges = [];
    let start = foldedText.indexOf(word);
    while (start !== -1) {
      ranges.push({ start, end: start + word.length, isMatch: true });
      start = foldedText.indexOf(word, start + word.length);
    }
    return ranges;
  });
}

/** Splits `text` into `{ text, isMatch? }` parts around each word of `search`. */
export function splitMatches(text, search) {
  return splitAtRanges(text, listMatchRanges(text, search));
}

const excerptContextLength = 24;

/** Returns `text` on one line, shortened at the front so that its first match is in view. */
export function getSearchExcerpt(text, search) {
  const line = text.replace(/\s+/g, ' ');
  const matchStart = Math.min(...listMatchRanges(line, search).map(({ start }) => start));
  if (matchStart === Infinity || matchStart <= excerptContextLength * 2) return line;
  const wordStart = line.indexOf(' ', matchStart - excerptContextLength) + 1;
  return `…${line.slice(wordStart > 0 ? Math.min(wordStart, matchStart) : matchStart)}`;
}
