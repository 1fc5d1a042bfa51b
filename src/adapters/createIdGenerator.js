import { v7 } from 'uuid';

const bytesPerId = 16;
// One native call per id would dominate a bulk import, so random bytes are read in blocks.
const randomPoolSize = bytesPerId * 1024;

/**
 * Returns a function that creates strictly increasing version 7 UUIDs, also when the clock moves
 * backwards. `uuid` keeps its own counter only when it reads the global `crypto`, which Hermes
 * lacks, so the counter (RFC 9562, section 6.2, method 1) is kept here.
 *
 * @param {(bytes: Uint8Array) => void} fillRandomBytes A cryptographically secure source.
 */
export function createIdGenerator(fillRandomBytes) {
  const randomPool = new Uint8Array(randomPoolSize);
  const randomPoolView = new DataView(randomPool.buffer);
  let poolOffset = randomPoolSize;
  let timestamp = -Infinity;
  let counter = 0;

  return function createId() {
    if (poolOffset === randomPoolSize) {
      fillRandomBytes(randomPool);
      poolOffset = 0;
    }
    const currentTime = Date.now();
    if (currentTime > timestamp) {
      timestamp = currentTime;
      // A 31-bit seed leaves at least 2^31 increments before the 32-bit counter overflows.
      counter = randomPoolView.getUint32(poolOffset) >>> 1;
    } else {
      counter += 1;
    }
    const random = randomPool.subarray(poolOffset, poolOffset + bytesPerId);
    poolOffset += bytesPerId;
    return v7({ msecs: timestamp, seq: counter, random });
  };
}
