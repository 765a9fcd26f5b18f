import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, ListCard, ListRow, Section, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { NewsletterRead } from '@/services/api';
import { formatCalendarDate } from '@/utils/calendarDate';
import { joinLabelParts } from '@/utils/text';

type IssueSectionProps = { issue: NewsletterRead };

type MoreButtonProps = { omittedCount: number; onPress: () => void };

function MoreButton({ omittedCount, onPress }: MoreButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (omittedCount === 0) {
    return null;
  }
  return (
    <Button
      variant="text"
      label={t('newsletters.more', { count: omittedCount })}
      onPress={onPress}
    />
  );
}

export function BirthdaySection({ issue }: IssueSectionProps): ReactElement {
  const { t, locale } = useTranslation();
  return (
    <Section title={t('newsletters.birthdays')}>
      <ListCard>
        {issue.birthdays.map(({ person_id: personId, date, label, detail }) => (
          <ListRow
            key={`${personId}:${date}`}
            title={label}
            subtitle={detail}
            aria-label={joinLabelParts([formatCalendarDate(date, 'D MMMM', locale), label, detail])}
            leading={
              <View className="min-h-11 min-w-11 items-center justify-center rounded-2xl bg-tint-birthday px-1">
                <Text variant="section">{formatCalendarDate(date, 'D', locale)}</Text>
              </View>
            }
            onPress={() => router.push({ pathname: '/person/[personId]', params: { personId } })}
          />
        ))}
      </ListCard>
      <MoreButton
        omittedCount={issue.birthday_count - issue.birthdays.length}
        onPress={() => router.push('/dates')}
      />
    </Section>
  );
}

export function StorySection({ issue }: IssueSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('newsletters.stories')}>
      {issue.stories.map(({ id: storyId, title, excerpt, author_name: authorName }) => (
        <Card
          key={storyId}
          onPress={() => router.push({ pathname: '/story/[storyId]', params: { storyId } })}
          className="gap-1"
        >
          <Text variant="label" numberOfLines={1}>
            {authorName
              ? t('newsletters.author', { name: authorName })
              : t('newsletters.formerMember')}
          </Text>
          <Text variant="section">{title}</Text>
          <Text numberOfLines={3} className="text-text-muted">
            {excerpt}
          </Text>
        </Card>
      ))}
      <MoreButton
        omittedCount={issue.story_count - issue.stories.length}
        onPress={() => router.navigate('/chronicle')}
      />
    </Section>
  );
}
