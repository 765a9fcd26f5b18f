import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { persister } from '@/lib/queries/persister';
import { clearImageCaches, queryClient } from '@/lib/queries/queryClient';
import type { DeviceServices } from '@/services/device/types';
import { clearEtagCache } from '@/services/etagCache';
import { setSessionToken } from '@/services/httpClient';

const ACTIVE_CIRCLE_KEY = 'rowan.activeCircleId';
const DATA_OWNER_KEY = 'rowan.dataOwnerId';

type SessionState = {
  status: 'restoring' | 'signedIn' | 'signedOut';
  activeCircleId: string | null;
};

type SignOutListener = () => unknown;

const signOutListeners: SignOutListener[] = [];

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  activeCircleId: null,
}));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.status === 'signedIn');
}

export async function restoreSession({ tokenStorage }: DeviceServices): Promise<void> {
  const [token, activeCircleId] = await Promise.all([
    // The Android keystore can fail to decrypt, which must not leave the splash screen up.
    tokenStorage.readToken('token').catch(() => null),
    AsyncStorage.getItem(ACTIVE_CIRCLE_KEY),
  ]);
  setSessionToken(token);
  useSessionStore.setState({ status: token ? 'signedIn' : 'signedOut', activeCircleId });
}

export async function startSession({ tokenStorage }: DeviceServices, token: string): Promise<void> {
  await tokenStorage.writeToken('token', token);
  setSessionToken(token);
  useSessionStore.setState({ status: 'signedIn' });
}

export function setActiveCircleId(activeCircleId: string): void {
  useSessionStore.setState({ activeCircleId });
  void AsyncStorage.setItem(ACTIVE_CIRCLE_KEY, activeCircleId);
}

/** Registers the cleanup of a feature's data outside AsyncStorage. Call it at module level. */
export function onSignOut(listener: SignOutListener): void {
  signOutListeners.push(listener);
}

/** Records whose drafts and preferences the device holds. */
export async function setDataOwner(userId: string): Promise<void> {
  await AsyncStorage.setItem(DATA_OWNER_KEY, userId);
}

/** Call it before `userId` signs in: an expired session leaves its user's drafts behind. */
export async function clearOtherUserData(
  deviceServices: DeviceServices,
  userId: string,
): Promise<void> {
  const ownerId = await AsyncStorage.getItem(DATA_OWNER_KEY);
  if (ownerId !== null && ownerId !== userId) {
    await clearSession(deviceServices);
  }
}

/** Deletes the token and every copy of server data. Keeps drafts, which exist nowhere else. */
export async function expireSession(deviceServices: DeviceServices): Promise<void> {
  setSessionToken(null);
  useSessionStore.setState({ status: 'signedOut' });
  await queryClient.cancelQueries();
  // One failed step must not leave the data of the others on the device.
  await Promise.allSettled([
    deviceServices.tokenStorage.deleteToken('token'),
    deviceServices.pushGateway.cancelAll(),
    persister.removeQueries(),
    clearImageCaches(),
  ]);
  // Observers that stay mounted must see the data disappear, which clear() does not signal.
  await queryClient.resetQueries();
  clearEtagCache();
  deviceServices.sharing.deleteSharedFiles();
}

/** Deletes everything that the device holds for the user. Does not contact the server. */
export async function clearSession(deviceServices: DeviceServices): Promise<void> {
  await expireSession(deviceServices);
  useSessionStore.setState({ activeCircleId: null });
  await Promise.allSettled(signOutListeners.map(async (listener) => listener()));
  await AsyncStorage.clear();
  deviceServices.photoPicker.deleteAllPhotos();
}
