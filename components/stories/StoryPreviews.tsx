import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, ListCard, ListRow, Section, Skeleton, SkeletonGroup } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useStories } from '@/lib/queries/stories';

import { StoryCard } from './StoryCard';

const PREVIEW_COUNT = 3;

type StoryPreviewsProps = {
  personId?: string;
  title: string;
  emptyTitle: string;
  emptySubtitle: string;
};

function openChronicle(personId?: string): void {
  if (personId) {
    router.dismissTo(`/chronicle?personId=${personId}`);
  } else {
    // The empty parameter replaces the filter that the tab had before.
    router.navigate('/chronicle?personId=');
  }
}

function PreviewList({ personId, emptyTitle, emptySubtitle }: StoryPreviewsProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useStories({ personId });
  if (!data) {
    return error ? (
      <Banner
        icon="cloud-offline-outline"
        message={t('stories.preview.unavailable')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    ) : (
      <SkeletonGroup>
        <Skeleton className="h-24" />
      </SkeletonGroup>
    );
  }
  if (data.stories.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="book-outline"
          tint="anniversary"
          title={emptyTitle}
          subtitle={emptySubtitle}
          onPress={() => router.push({ pathname: '/story/new', params: { personId } })}
        />
      </ListCard>
    );
  }
  return (
    <>
      {data.stories.slice(0, PREVIEW_COUNT).map((story) => (
        <StoryCard key={story.id} story={story} isCompact />
      ))}
    </>
  );
}

function StoryPreviews(props: StoryPreviewsProps): ReactElement {
  const { t } = useTranslation();
  const { personId, title } = props;
  const count = useStories({ personId }).data?.totalCount ?? 0;
  const showAllAction = {
    label: t('stories.preview.all', { count }),
    onPress: () => openChronicle(personId),
  };
  return (
    <Section title={title} action={count > 0 ? showAllAction : undefined}>
      <PreviewList {...props} />
    </Section>
  );
}

/** Home's section with the three latest stories. */
export function RecentStories(): ReactElement {
  const { t } = useTranslation();
  return (
    <StoryPreviews
      title={t('stories.preview.recentTitle')}
      emptyTitle={t('stories.empty.action')}
      emptySubtitle={t('stories.preview.emptyRecent')}
    />
  );
}

/** Person's section with the three latest stories that tag them. */
export function PersonStories({ personId }: { personId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <StoryPreviews
      personId={personId}
      title={t('stories.preview.personTitle')}
      emptyTitle={t('stories.empty.action')}
      emptySubtitle={t('stories.preview.emptyPerson')}
    />
  );
}
