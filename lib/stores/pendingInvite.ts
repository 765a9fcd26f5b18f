import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Persisted, because the system may stop the app while the user fetches their sign-in code. */
export const usePendingInviteStore = create<{ token: string | null }>()(
  persist((): { token: string | null } => ({ token: null }), {
    name: 'rowan.pendingInvite',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPendingInviteToken(token: string | null): void {
  usePendingInviteStore.setState({ token });
}
