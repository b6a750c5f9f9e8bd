import type { SecureStorage } from '@gaugewalk/mobile/src/device/services';

/** Not secure: a browser has no keychain. */
export const fakeSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
};
