import type { TokenName, TokenStorage } from '@/services/device/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  const tokens = new Map<TokenName, string>();
  return {
    readToken: async (name) => tokens.get(name) ?? null,
    async writeToken(name, token) {
      tokens.set(name, token);
    },
    async deleteToken(name) {
      tokens.delete(name);
    },
  };
}
