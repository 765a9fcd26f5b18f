import type { TokenName, TokenStorage } from '@/services/device/tokenStorage';

/** In a browser, sign-out's `AsyncStorage.clear()` empties all of localStorage. */
function getStorage(name: TokenName): Storage {
  return name === 'signedOutToken' ? sessionStorage : localStorage;
}

export const browserTokenStorage: TokenStorage = {
  readToken: async (name) => getStorage(name).getItem(`rowan.${name}`),
  writeToken: async (name, token) => getStorage(name).setItem(`rowan.${name}`, token),
  deleteToken: async (name) => getStorage(name).removeItem(`rowan.${name}`),
};
