import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const CODE_LIFETIME_MS = 10 * 60_000;

type SentCodeState = { email: string | null; expiresAt: number };

/** Persisted, because the system may stop the app while the user reads the code in their mail. */
export const useSentCodeStore = create<SentCodeState>()(
  persist((): SentCodeState => ({ email: null, expiresAt: 0 }), {
    name: 'rowan.sentCode',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function recordSentCode(email: string): void {
  useSentCodeStore.setState({ email, expiresAt: Date.now() + CODE_LIFETIME_MS });
}

export function clearSentCode(): void {
  useSentCodeStore.setState({ email: null, expiresAt: 0 });
}
