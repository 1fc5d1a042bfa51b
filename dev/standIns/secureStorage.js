import { createSecureStorage } from './createSecureStorage.js';

export const secureStorage = createSecureStorage({
  getItem: (key) => localStorage.getItem(`secure.${key}`),
  setItem: (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: (key) => localStorage.removeItem(`secure.${key}`),
});
