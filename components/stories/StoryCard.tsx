import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoFrame } from '@/components/photos/PhotoFrame';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Badge, Card, Icon, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Story } from '@/lib/queries/stories';
import { joinLabelParts } from '@/utils/text';

import { AvatarRow } from './AvatarRow';
import { describeAuthor, describeKindAndYear, getExcerpt } from './describeStory';
import { usePeopleByIds } from './usePeopleByIds';

const COVER_ASPECT_RATIO = 16 / 10;

function CoverPhoto({ photos }: Pick<Story, 'photos'>): ReactElement {
  return (
    <PhotoFrame aspectRatio={COVER_ASPECT_RATIO} className="-mx-2 -mt-2 mb-2">
      <PhotoImage photoId={photos[0].id} size="medium" />
      {photos.length > 1 && (
        <Badge
          label={String(photos.length)}
          icon="images-outline"
          tint="surface"
          className="absolute bottom-2 right-2"
        />
      )}
    </PhotoFrame>
  );
}

function FullContent({ story }: { story: Story }): ReactElement {
  const { t, locale } = useTranslation();
  const people = usePeopleByIds(story.person_ids);
  return (
    <View className="gap-1">
      {story.photos.length > 0 && <CoverPhoto photos={story.photos} />}
      <View className="flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          {describeKindAndYear(story, t, locale)}
        </Text>
        {story.visibility === 'private' && (
          <Badge label={t('stories.private')} icon="lock-closed" />
        )}
      </View>
      <Text variant="section" numberOfLines={3}>
        {story.title}
      </Text>
      {story.body ? (
        <Text numberOfLines={3} className="text-text-muted">
          {getExcerpt(story)}
        </Text>
      ) : null}
      <View className="mt-1 flex-row items-center gap-3">
        <AvatarRow people={people} />
        <Text variant="secondary" numberOfLines={2} className="flex-1 text-right">
          {describeAuthor(story, t)}
        </Text>
      </View>
    </View>
  );
}

function CompactContent({ story }: { story: Story }): ReactElement {
  const { t, locale } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          {story.visibility === 'private' && (
            <Icon name="lock-closed" size={13} color="textMuted" />
          )}
          <Text variant="label" className="flex-1">
            {describeKindAndYear(story, t, locale)}
          </Text>
        </View>
        <Text variant="name" numberOfLines={2}>
          {story.title}
        </Text>
        {story.body ? (
          <Text variant="secondary" numberOfLines={1}>
            {getExcerpt(story)}
          </Text>
        ) : null}
      </View>
      {story.photos.length > 0 && (
        <PhotoFrame aspectRatio={1} className="w-16">
          <PhotoImage photoId={story.photos[0].id} size="thumbnail" />
        </PhotoFrame>
      )}
    </View>
  );
}

type StoryCardProps = { story: Story; isCompact?: boolean };

export function StoryCard({ story, isCompact = false }: StoryCardProps): ReactElement {
  const { t, locale } = useTranslation();
  const label = joinLabelParts([
    story.title,
    story.visibility === 'private' && t('stories.private'),
    describeKindAndYear(story, t, locale),
    describeAuthor(story, t),
  ]);
  return (
    <Card aria-label={label} onPress={() => router.push(`/story/${story.id}`)}>
      {isCompact ? <CompactContent story={story} /> : <FullContent story={story} />}
    </Card>
  );
}
