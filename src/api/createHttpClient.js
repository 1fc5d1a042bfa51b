import { isPlainObject } from '@fieldstone/domain';
import axios from 'axios';

import { convertAxiosError, createUnexpectedResponseError } from './ApiError.js';

const defaultTimeout = 20_000;

/**
 * Returns `request(config)`, which resolves to the JSON body (an empty object for 204) and rejects
 * with an `ApiError`.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {string} [options.token]
 * @param {(error: Error) => void} [options.onSessionRefused] Called for a 401 from the API.
 * @param {(sample: object) => void} [options.onServerTime] Called with `{ serverTime, sentAt,
 *   receivedAt }`, in milliseconds, for each response that carries the server's time.
 */
export function createHttpClient({ serverUrl, token, clock, onSessionRefused, onServerTime }) {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: defaultTimeout,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  async function send(config) {
    try {
      return await client.request(config);
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      const apiError = convertAxiosError(error);
      if (apiError.isSessionRefused) onSessionRefused?.(apiError);
      throw apiError;
    }
  }

  return async function request(config) {
    const sentAt = clock.now();
    const { status, data } = await send(config);
    if (status === 204) return {};
    if (!isPlainObject(data)) throw createUnexpectedResponseError(status);
    const serverTime = Date.parse(data.serverTime);
    if (serverTime) onServerTime?.({ serverTime, sentAt, receivedAt: clock.now() });
    return data;
  };
}
