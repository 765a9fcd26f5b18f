import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { clearImageCaches, queryClient } from '@/lib/queries/queryClient';
import type { DeviceServices } from '@/services/device/types';
import { clearEtagCache } from '@/services/etagCache';
import { setSessionToken } from '@/services/httpClient';

const ACTIVE_CIRCLE_KEY = 'rowan.activeCircleId';

type SessionState = {
  status: 'restoring' | 'signedIn' | 'signedOut';
  activeCircleId: string | null;
};

type SignOutListener = (deviceServices: DeviceServices) => unknown;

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
    tokenStorage.readToken(),
    AsyncStorage.getItem(ACTIVE_CIRCLE_KEY),
  ]);
  setSessionToken(token);
  useSessionStore.setState({ status: token ? 'signedIn' : 'signedOut', activeCircleId });
}

export async function startSession({ tokenStorage }: DeviceServices, token: string): Promise<void> {
  await tokenStorage.writeToken(token);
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

/** Deletes everything that the device holds for the user. Does not contact the server. */
export async function clearSession(deviceServices: DeviceServices): Promise<void> {
  setSessionToken(null);
  useSessionStore.setState({ status: 'signedOut', activeCircleId: null });
  await queryClient.cancelQueries();
  // One failed step must not leave the data of the others on the device.
  await Promise.allSettled([
    deviceServices.tokenStorage.deleteToken(),
    clearImageCaches(),
    ...signOutListeners.map(async (listener) => listener(deviceServices)),
  ]);
  await AsyncStorage.clear();
  // Observers that stay mounted must see the data disappear, which clear() does not signal.
  await queryClient.resetQueries();
  clearEtagCache();
  deviceServices.sharing.deleteSharedFiles();
  deviceServices.photoPicker.deleteAllPhotos();
}
