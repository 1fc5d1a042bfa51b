import { createInvalidValueFailure } from './failures.js';
import { limits } from './limits.js';
import { getNameProblem } from './text.js';

const emailPattern = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function isEmailAddress(email) {
  if (typeof email !== 'string') return false;
  const normalizedEmail = normalizeEmail(email);
  return normalizedEmail.length <= limits.emailLength && emailPattern.test(normalizedEmail);
}

/**
 * Splits typed or pasted text, including `Name <address>` recipients from a mail client.
 *
 * @returns {{ emails: string[], invalidEntries: string[] }} Normalized, without duplicates.
 */
export function parseEmailList(text) {
  const entries = text
    .replace(/(?:"[^"]*"|[^,;\n<>@"])*<([^<>]*)>/g, replaceRecipient)
    .split(/[\s,;]+/)
    .filter((entry) => entry !== '');
  return {
    emails: [...new Set(entries.filter(isEmailAddress).map(normalizeEmail))],
    invalidEntries: entries.filter((entry) => !isEmailAddress(entry)),
  };
}

/** Keeps the tail of a bare address that precedes the display name, and drops the name. */
function replaceRecipient(recipient, address, offset, text) {
  const addressTail = text[offset - 1] === '@' ? recipient.split(/[\s<]/)[0] : '';
  return `${addressTail} ${address} `;
}

export function validateKeyLabel(label) {
  const problem = getNameProblem(label);
  return problem && createInvalidValueFailure(problem);
}

export function validateDisplayName(name) {
  const problem = getNameProblem(name);
  return problem && createInvalidValueFailure(problem);
}
