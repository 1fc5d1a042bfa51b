import { createHash } from 'node:crypto';

/** Returns random choices that depend only on `seed`, which may be any string or number. */
export function createRandom(seed) {
  let drawCount = 0;

  /** Returns a number from 0 up to, but not including, 1. */
  function getFraction() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  const getInteger = (limit) => Math.floor(getFraction() * limit);

  return {
    getInteger,
    drawChance: (probability) => getFraction() < probability,
    /** Returns undefined for an empty array. */
    pick: (elements) => elements[getInteger(elements.length)],
  };
}
