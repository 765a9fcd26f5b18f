import AsyncStorage from '@react-native-async-storage/async-storage';

import { httpClient } from '@/services/httpClient';
import { createApiFailure, installFakeApi, offlineFailure } from '@/test-support/fakeApi';

import { queryClient } from './queryClient';

const storyKey = ['circles', 'circle-1', 'stories', 'story-1'];

async function fetchStory(response: object, meta?: { isPersisted: boolean }) {
  installFakeApi({ 'GET /story': response });
  const queryFn = async () => (await httpClient.get('/story')).data;
  await queryClient.prefetchQuery({ queryKey: storyKey, queryFn, meta, staleTime: 0 });
  await jest.runAllTimersAsync();
}

beforeEach(() => jest.useFakeTimers());

it('restores a year-old query after a cold start without a network', async () => {
  await fetchStory({ title: 'Apple pie' });
  queryClient.clear();
  jest.advanceTimersByTime(365 * 24 * 60 * 60 * 1000);

  await fetchStory(offlineFailure);

  expect(queryClient.getQueryData(storyKey)).toEqual({ title: 'Apple pie' });
});

it('evicts a record from memory and storage when it answers 404', async () => {
  await fetchStory({ title: 'Apple pie' });

  await fetchStory(createApiFailure(404, 'not_found'));

  expect(queryClient.getQueryData(storyKey)).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('stores nothing for a query that opts out', async () => {
  await fetchStory({ title: 'Apple pie' }, { isPersisted: false });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('restores a query that is larger than one storage entry', async () => {
  await fetchStory({ body: 'я'.repeat(1_100_000) });
  queryClient.clear();

  await fetchStory(offlineFailure);

  expect(queryClient.getQueryData(storyKey)).toHaveProperty('body.length', 1_100_000);
});
