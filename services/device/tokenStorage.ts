import * as SecureStore from 'expo-secure-store';

/** `signedOutToken` holds a token from sign-out until the server has revoked it. */
export type TokenName = 'token' | 'signedOutToken';

export interface TokenStorage {
  readToken(name: TokenName): Promise<string | null>;
  writeToken(name: TokenName, token: string): Promise<void>;
  deleteToken(name: TokenName): Promise<void>;
}

export const nativeTokenStorage: TokenStorage = {
  readToken: (name) => SecureStore.getItemAsync(`rowan.${name}`),
  writeToken: (name, token) => SecureStore.setItemAsync(`rowan.${name}`, token),
  deleteToken: (name) => SecureStore.deleteItemAsync(`rowan.${name}`),
};
