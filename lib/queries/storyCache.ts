import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { StoryPage, StoryRead } from '@/services/api';

import { getDeletedRecordsKey } from './deletedRecords';
import { getNewslettersKey } from './newsletters';
import { persister } from './persister';
import { evictQueries, queryClient } from './queryClient';
import { getQuestionsKey } from './questions';

export type StoryFeed = InfiniteData<StoryPage, unknown>;

export function getStoryFeedsKey(circleId: string): QueryKey {
  return ['circles', circleId, 'stories', 'feeds'];
}

export function getStoryKey(circleId: string, storyId: string): QueryKey {
  return ['circles', circleId, 'stories', storyId];
}

/** The queries whose content depends on which stories exist and who can read them. */
export function getStoryDependentKeys(circleId: string): QueryKey[] {
  return [
    getStoryFeedsKey(circleId),
    getQuestionsKey(circleId),
    getNewslettersKey(circleId),
    getDeletedRecordsKey(circleId),
  ];
}

/** Returns the newest copy of a story in any loaded feed. */
export function findStoryInFeeds(circleId: string, storyId: string): StoryRead | undefined {
  const copies = queryClient
    .getQueriesData<StoryFeed>({ queryKey: getStoryFeedsKey(circleId) })
    .flatMap(([, feed]) => feed?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((story) => story.id === storyId);
  return copies.sort((first, second) => second.version - first.version)[0];
}

export async function cacheStory(circleId: string, story: StoryRead): Promise<void> {
  queryClient.setQueryData(getStoryKey(circleId, story.id), story);
  await persister.persistQueryByKey(getStoryKey(circleId, story.id), queryClient);
}

function omitStory(feed: StoryFeed, storyId: string): StoryFeed {
  const pages = feed.pages.map((page) => ({
    ...page,
    items: page.items.filter((story) => story.id !== storyId),
  }));
  return { ...feed, pages };
}

/** Feeds hold whole stories, so evicting only the story's own query would leave its text behind. */
export async function removeStoryFromFeeds(circleId: string, storyId: string): Promise<void> {
  const queryKey = getStoryFeedsKey(circleId);
  queryClient.setQueriesData<StoryFeed>({ queryKey }, (feed) => feed && omitStory(feed, storyId));
  // This includes the stored feeds that have not been loaded since the app started.
  await persister.removeQueries({ queryKey });
  const feedsToStore = queryClient.getQueryCache().findAll({
    queryKey,
    predicate: (query) => query.state.data !== undefined && query.meta?.isPersisted !== false,
  });
  await Promise.all(feedsToStore.map(persister.persistQuery));
}

/** Cached issues hold titles and excerpts of stories that may since have become private. */
export async function evictNewsletters(circleId: string): Promise<void> {
  const queryKey = getNewslettersKey(circleId);
  await evictQueries(queryKey);
  void queryClient.invalidateQueries({ queryKey });
}
