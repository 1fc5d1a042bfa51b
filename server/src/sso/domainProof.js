import { ApiError } from '../errors.js';

const missingRecordCodes = ['ENOTFOUND', 'ENODATA'];

export function getProofRecord({ domain, token }) {
  return { recordName: `_fieldstone.${domain}`, recordValue: `fieldstone-verification=${token}` };
}

/** `resolveTxt` has the contract of the function in `node:dns/promises`. */
export async function isProofPublished(resolveTxt, { recordName, recordValue }) {
  try {
    const records = await resolveTxt(recordName);
    return records.some((chunks) => chunks.join('') === recordValue);
  } catch (cause) {
    if (missingRecordCodes.includes(cause.code)) return false;
    const message = 'The DNS lookup failed. Try again in a moment.';
    throw new ApiError('domain_not_verified', { message, cause });
  }
}
