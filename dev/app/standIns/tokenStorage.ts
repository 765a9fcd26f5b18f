import type { TokenStorage } from '@/services/device/tokenStorage';

export const browserTokenStorage: TokenStorage = {
  readToken: async (name) => localStorage.getItem(`rowan.${name}`),
  writeToken: async (name, token) => localStorage.setItem(`rowan.${name}`, token),
  deleteToken: async (name) => localStorage.removeItem(`rowan.${name}`),
};
