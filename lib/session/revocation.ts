import { isTemporaryError } from '@/lib/errors';
import { signOut } from '@/services/api';
import type { TokenStorage } from '@/services/device/tokenStorage';

/** Sets the session's token aside, so that signing out needs no connection. */
export async function scheduleRevocation(tokenStorage: TokenStorage): Promise<void> {
  const token = await tokenStorage.readToken('token');
  if (token) {
    await tokenStorage.writeToken('signedOutToken', token);
  }
}

/** Revokes the token that sign-out set aside. A temporary failure keeps it for the next call. */
export async function revokeSignedOutToken(tokenStorage: TokenStorage): Promise<void> {
  const token = await tokenStorage.readToken('signedOutToken');
  if (!token) {
    return;
  }
  try {
    await signOut({ headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (isTemporaryError(error)) {
      return;
    }
  }
  await tokenStorage.deleteToken('signedOutToken');
}
