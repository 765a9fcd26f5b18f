import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import Constants from 'expo-constants';

/** Android cannot read back an entry that exceeds its 2 MB cursor window. */
const MAX_ENTRY_BYTES = 2_000_000;

async function writeEntry(key: string, value: string): Promise<void> {
  if (new TextEncoder().encode(value).length > MAX_ENTRY_BYTES) {
    await AsyncStorage.removeItem(key);
  } else {
    await AsyncStorage.setItem(key, value);
  }
}

async function readEntries(): Promise<[string, string][]> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([key, value]) => [key, value ?? '']);
}

/** Stores each query in its own entry, unless it has `meta: { isPersisted: false }`. */
export const persister = experimental_createQueryPersister({
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: writeEntry,
    removeItem: (key) => AsyncStorage.removeItem(key),
    entries: readEntries,
  },
  // Another app version may expect other response fields.
  buster: Constants.expoConfig?.version,
  maxAge: Infinity,
  refetchOnRestore: 'always',
  filters: { predicate: (query) => query.meta?.isPersisted !== false },
});
