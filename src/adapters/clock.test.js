import { clock } from './clock.js';

afterEach(() => jest.useRealTimers());

test('returns the system time in epoch milliseconds', () => {
  jest.useFakeTimers({ now: new Date('2024-05-21T00:00:00.000Z') });

  expect(clock.now()).toBe(1716249600000);
});
