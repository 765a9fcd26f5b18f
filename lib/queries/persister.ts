import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import Constants from 'expo-constants';

import { chunkedStorage } from '@/services/chunkedStorage';

/** Stores each query in its own entry, unless it has `meta: { isPersisted: false }`. */
export const persister = experimental_createQueryPersister({
  storage: chunkedStorage,
  // Another app version may expect other response fields.
  buster: Constants.expoConfig?.version,
  maxAge: Infinity,
  refetchOnRestore: 'always',
  filters: { predicate: (query) => query.meta?.isPersisted !== false },
});
