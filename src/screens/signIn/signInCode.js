export const codeLength = 6;

/** Returns the six-digit code in pasted text, such as "123 456" or a whole mail, or null. */
export function findCode(text) {
  const match = text.match(/(?:^|\D)(\d{3})[ -]?(\d{3})(?!\d)/);
  return match ? match[1] + match[2] : null;
}

/** Returns the input's next value. A code pasted after typed digits replaces them. */
export function getNextCode(currentCode, text) {
  const insertedText = text.startsWith(currentCode) ? text.slice(currentCode.length) : text;
  return findCode(insertedText) ?? text.replace(/\D/g, '').slice(0, codeLength);
}
