import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { getErrorStatus } from '@/lib/errors';
import { clearEtagCache } from '@/services/etagCache';

import { persister } from './persister';

const STALE_TIME_MS = 30_000;

/** Keys of circle data start with `['circles', circleId, resource]`. */
const RESOURCE_KEY_LENGTH = 3;

export const circleListKey = ['circleList'] as const;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (getErrorStatus(error) === 404) {
        void handleNotFound(query.queryKey);
      }
    },
  }),
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      // Offline, a request fails at once instead of pausing, so screens can say why.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export async function clearImageCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Deletes records that the user may no longer read from memory and disk, with cached photos. */
export async function evictQueries(queryKey: QueryKey): Promise<void> {
  // A mounted screen keeps its query and that query's error, and loses only the data.
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    query.setState({ data: undefined, status: query.state.error ? 'error' : 'pending' });
  }
  clearEtagCache();
  await Promise.all([persister.removeQueries({ queryKey }), clearImageCaches()]);
}

async function handleNotFound(queryKey: QueryKey): Promise<void> {
  if (queryKey[0] !== 'circles') {
    return;
  }
  // The whole circle may be gone. Fetching the list evicts the circles that it lacks.
  void queryClient.invalidateQueries({ queryKey: circleListKey });
  if (queryClient.getQueryData(queryKey) !== undefined) {
    await evictQueries(queryKey);
    await queryClient.invalidateQueries({
      queryKey: queryKey.slice(0, RESOURCE_KEY_LENGTH),
      predicate: (query) => query.state.data !== undefined,
    });
  }
}
