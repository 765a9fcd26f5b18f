import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, QueryState, ScreenList, Skeleton, SkeletonGroup } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { StoryList } from '@/lib/queries/stories';
import { useRefreshCircle } from '@/lib/queries/useRefreshCircle';

import { StoryCard } from './StoryCard';

type FeedQuery = UseInfiniteQueryResult<StoryList>;

function NextPageState({ query }: { query: FeedQuery }): ReactElement | null {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-40" />
      </SkeletonGroup>
    );
  }
  if (query.hasNextPage && query.isError) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t('stories.loadMoreFailed')}
        action={{ label: t('common.retry'), onPress: () => void query.fetchNextPage() }}
      />
    );
  }
  return null;
}

type StoryFeedProps = {
  query: FeedQuery;
  header: ReactElement;
  emptyState: ReactElement;
  afterFirstStory?: ReactElement;
};

/** Loads the next page as the end of the list approaches. */
export function StoryFeed({
  query,
  header,
  emptyState,
  afterFirstStory,
}: StoryFeedProps): ReactElement {
  const refreshCircle = useRefreshCircle();
  const skeleton = [0, 1, 2].map((index) => <Skeleton key={index} className="h-40" />);

  function loadNextPage(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <ScreenList
      data={query.data?.stories}
      keyExtractor={(story) => story.id}
      getItemType={(story) => (story.photos.length > 0 ? 'photo' : 'text')}
      renderItem={({ item, index }) => (
        <View className="gap-3 pb-3">
          <StoryCard story={item} />
          {index === 0 && afterFirstStory}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={<NextPageState query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={refreshCircle}
    />
  );
}
