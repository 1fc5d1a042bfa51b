/** One window size for each of the three layouts. */
export const windowSizes = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 393, height: 852 },
};
