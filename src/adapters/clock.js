export const clock = {
  /** Returns the device's time in milliseconds since the Unix epoch. */
  now: () => Date.now(),
};
