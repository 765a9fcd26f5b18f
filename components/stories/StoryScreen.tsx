import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PersonRow } from '@/components/people/PersonRow';
import { PhotoFrame } from '@/components/photos/PhotoFrame';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Badge, ListCard, Screen, ScreenHeader, Section, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Story } from '@/lib/queries/stories';
import { useRefreshCircle } from '@/lib/queries/useRefreshCircle';
import { formatDateValue, toDateValue } from '@/utils/dateValue';
import { toCalendarDate } from '@/utils/calendarDate';
import { joinDetails } from '@/utils/text';

import { describeAuthor, describeKindAndDate, storyKindStyles } from './describeStory';
import { PrivacyNote } from './PrivacyNote';
import { StoryMenu } from './StoryMenu';
import { StoryQueryState } from './StoryQueryState';
import { usePeopleByIds } from './usePeopleByIds';

/** A taller cover would push the text off the first screen. */
const MIN_COVER_ASPECT_RATIO = 4 / 5;
const MAX_COVER_ASPECT_RATIO = 2;

function StoryHeading({ story }: { story: Story }): ReactElement {
  const { t, locale } = useTranslation();
  const writtenOn = toDateValue(toCalendarDate(new Date(story.created_at)));
  return (
    <View className="gap-2">
      <Badge
        label={describeKindAndDate(story, t, locale)}
        {...storyKindStyles[story.kind]}
        className="self-start"
      />
      <Text variant="title" role="heading">
        {story.title}
      </Text>
      <Text variant="secondary">
        {joinDetails([describeAuthor(story, t), formatDateValue(writtenOn, t, locale)])}
      </Text>
    </View>
  );
}

function StoryBody({ body }: { body: string }): ReactElement {
  return (
    <View className="gap-4 py-1">
      {body.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable className="text-[18px] leading-[29px]">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

function StoryPeople({ story }: { story: Story }): ReactElement | null {
  const { t } = useTranslation();
  const people = usePeopleByIds(story.person_ids);
  if (people.length === 0) {
    return null;
  }
  return (
    <Section title={t('stories.page.people')}>
      <ListCard>
        {people.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            onPress={() => router.push(`/person/${person.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function StoryPage({ story }: { story: Story }): ReactElement {
  const { t } = useTranslation();
  const refreshCircle = useRefreshCircle();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { photos } = story;
  const [cover, ...otherPhotos] = photos;

  function renderPhoto(index: number, aspectRatio: number): ReactElement {
    const limitedRatio = Math.min(
      Math.max(aspectRatio, MIN_COVER_ASPECT_RATIO),
      MAX_COVER_ASPECT_RATIO,
    );
    return (
      <Touchable
        aria-label={t('photos.photo', { number: index + 1, total: photos.length })}
        onPress={() => setViewerIndex(index)}
      >
        <PhotoFrame aspectRatio={limitedRatio} className="rounded-3xl">
          <PhotoImage photoId={photos[index].id} size="medium" />
        </PhotoFrame>
      </Touchable>
    );
  }

  return (
    <Screen
      header={<ScreenHeader action={<StoryMenu story={story} />} />}
      onRefresh={refreshCircle}
    >
      <StoryHeading story={story} />
      {story.visibility === 'private' && <PrivacyNote story={story} />}
      {cover && renderPhoto(0, cover.width / cover.height)}
      {story.body ? <StoryBody body={story.body} /> : null}
      {otherPhotos.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {otherPhotos.map((photo, index) => (
            <View key={photo.id} className="w-1/2 p-1">
              {renderPhoto(index + 1, 1)}
            </View>
          ))}
        </View>
      )}
      <StoryPeople story={story} />
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Screen>
  );
}

export function StoryScreen({ storyId }: { storyId: string }): ReactElement {
  return (
    <StoryQueryState storyId={storyId}>{(story) => <StoryPage story={story} />}</StoryQueryState>
  );
}
