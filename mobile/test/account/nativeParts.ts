// The keychain, the system browser and the app's address, as a phone has them.
export const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('expo-web-browser', () => ({ maybeCompleteAuthSession() {}, openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `castlevisits://${path}` }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('@/services/api/serverUrl', () => ({ SERVER_URL: 'http://127.0.0.1' }));
