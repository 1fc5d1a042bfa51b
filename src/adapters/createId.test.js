import { validate, version } from 'uuid';

import { createId } from './createId.js';
import { createIdGenerator } from './createIdGenerator.js';

afterEach(() => jest.useRealTimers());

test('creates a lower-case version 7 UUID', () => {
  const id = createId();

  expect([validate(id), version(id), id]).toEqual([true, 7, id.toLowerCase()]);
});

test('creates 100,000 strictly increasing ids', () => {
  const ids = Array.from({ length: 100_000 }, createId);

  expect(ids.filter((id, index) => index > 0 && id <= ids[index - 1])).toEqual([]);
});

test('gives each id its own random suffix', () => {
  const suffixes = Array.from({ length: 3 }, () => createId().slice(-10));

  expect(new Set(suffixes).size).toBe(3);
});

test('keeps increasing when the clock moves backwards', () => {
  const firstId = createId();
  jest.useFakeTimers({ now: Date.now() - 3_600_000 });

  expect(createId() > firstId).toBe(true);
});

test('reads random bytes once per 1,024 ids', () => {
  const fillRandomBytes = jest.fn();

  Array.from({ length: 2048 }, createIdGenerator(fillRandomBytes));

  expect(fillRandomBytes).toHaveBeenCalledTimes(2);
});
