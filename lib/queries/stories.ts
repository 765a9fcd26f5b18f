import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDeviceServices } from '@/lib/deviceServices';
import { getErrorStatus } from '@/lib/errors';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { deleteStoryDraft, evictStoryDraft } from '@/lib/stores/storyDrafts';
import {
  deleteStory,
  getStory,
  listStories,
  restoreStory,
  type StoryKind,
  type StoryRead,
} from '@/services/api';

import { persister } from './persister';
import {
  cacheStory,
  evictNewsletters,
  findStoryInFeeds,
  getStoryDependentKeys,
  removeStoryFromFeeds,
  getStoryFeedsKey,
  getStoryKey,
  type StoryFeed,
} from './storyCache';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export type Story = StoryRead;
export type StoryFilters = { personId?: string; kind?: StoryKind; search?: string };
export type StoryList = { stories: Story[]; totalCount: number };

function flattenFeed({ pages }: StoryFeed): StoryList {
  return { stories: pages.flatMap((page) => page.items), totalCount: pages[0].total_count };
}

/** The active circle's stories, newest first, a page at a time. */
export function useStories(filters: StoryFilters = {}): UseInfiniteQueryResult<StoryList> {
  const { id: circleId } = useActiveCircle();
  const query = { person_id: filters.personId, kind: filters.kind, search: filters.search };
  return useInfiniteQuery({
    queryKey: [...getStoryFeedsKey(circleId), query],
    async queryFn({ pageParam: cursor }) {
      const path = { circle_id: circleId };
      return (await listStories({ path, query: { ...query, cursor } })).data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.next_cursor,
    select: flattenFeed,
    meta: { isPersisted: !filters.search },
  });
}

/** Starts from a cached feed, so a story opens at once, and also offline. */
export function useStory(storyId: string): UseQueryResult<Story> {
  const { id: circleId } = useActiveCircle();
  const { photoPicker } = useDeviceServices();
  return useQuery({
    queryKey: getStoryKey(circleId, storyId),
    async queryFn() {
      try {
        return (await getStory({ path: { circle_id: circleId, story_id: storyId } })).data;
      } catch (error) {
        if (getErrorStatus(error) === 404) {
          evictStoryDraft({ circleId, storyId }, photoPicker);
          await removeStoryFromFeeds(circleId, storyId);
          await evictNewsletters(circleId);
        }
        throw error;
      }
    },
    initialData: () => findStoryInFeeds(circleId, storyId),
    // Each opening asks the server, because the author may have withdrawn access.
    staleTime: 0,
  });
}

export function useDeleteStory(storyId: string): ApiMutation<unknown> {
  const { id: circleId } = useActiveCircle();
  const { photoPicker } = useDeviceServices();
  return useApiMutation({
    mutationFn: () => deleteStory({ path: { circle_id: circleId, story_id: storyId } }),
    invalidates: getStoryDependentKeys(circleId),
    async onSuccess() {
      deleteStoryDraft({ circleId, storyId }, photoPicker);
      await persister.removeQueries({ queryKey: getStoryKey(circleId, storyId) });
      await removeStoryFromFeeds(circleId, storyId);
    },
  });
}

export function useRestoreStory(storyId: string): ApiMutation<Story> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    mutationFn: async () =>
      (await restoreStory({ path: { circle_id: circleId, story_id: storyId } })).data,
    invalidates: getStoryDependentKeys(circleId),
    onSuccess: (story) => cacheStory(circleId, story),
  });
}
