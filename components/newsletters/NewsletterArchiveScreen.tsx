import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Banner,
  Card,
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  Logo,
  QueryState,
  Screen,
  ScreenHeader,
  Section,
  Skeleton,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useTranslation, type Translate } from '@/lib/i18n';
import { useNewsletters } from '@/lib/queries/newsletters';
import { useToday } from '@/lib/useToday';
import type { NewsletterSummary } from '@/services/api';
import { formatIssueMonth, formatNextIssueDate } from '@/utils/newsletterMonth';
import { joinDetails, joinLabelParts } from '@/utils/text';

function openIssue(newsletterId: string): void {
  router.push({ pathname: '/newsletter/[newsletterId]', params: { newsletterId } });
}

function describeStories(issue: NewsletterSummary, t: Translate): string {
  if (issue.story_count === 0) {
    return t('newsletters.noStories');
  }
  const storyCount = t('newsletters.storyCount', { count: issue.story_count });
  return joinDetails([storyCount, issue.latest_story_title]);
}

function LatestIssueCard({ issue }: { issue: NewsletterSummary }): ReactElement {
  const { t, locale } = useTranslation();
  const title = formatIssueMonth(issue.month, locale);
  const description = describeStories(issue, t);
  return (
    <Card
      tint="event"
      aria-label={joinLabelParts([title, description])}
      onPress={() => openIssue(issue.id)}
      className="items-center gap-1.5 px-5 py-6"
    >
      <Logo size={44} />
      <Text variant="label" className="mt-1.5">
        {t('newsletters.latestIssue')}
      </Text>
      <Text variant="title" className="text-center">
        {title}
      </Text>
      <Text numberOfLines={3} className="text-center text-text-muted">
        {description}
      </Text>
      {issue.has_unplayed_quiz && (
        <Badge
          label={t('newsletters.unplayedQuiz')}
          icon="bulb-outline"
          tint="surface"
          className="mt-1.5"
        />
      )}
      <View className="mt-2.5 flex-row items-center gap-1">
        <Text variant="link">{t('newsletters.readIssue')}</Text>
        <Icon name="arrow-forward" size={17} color="primary" />
      </View>
    </Card>
  );
}

function IssueList({ issues }: { issues: NewsletterSummary[] }): ReactElement {
  const { t, locale } = useTranslation();
  const date = formatNextIssueDate(useToday(), locale);
  if (issues.length === 0) {
    return (
      <EmptyState
        icon="newspaper-outline"
        title={t('newsletters.empty.title', { date })}
        message={t('newsletters.empty.message')}
        action={{ label: t('newsletters.empty.action'), onPress: () => router.push('/story/new') }}
      />
    );
  }

  const [latestIssue, ...pastIssues] = issues;
  return (
    <>
      <LatestIssueCard issue={latestIssue} />
      <Banner
        icon="mail-outline"
        title={t('newsletters.nextIssue', { date })}
        message={t('newsletters.nextIssueHint')}
      />
      {pastIssues.length > 0 && (
        <Section title={t('newsletters.pastIssues')}>
          <ListCard>
            {pastIssues.map((issue) => (
              <ListRow
                key={issue.id}
                icon="newspaper-outline"
                tint="holiday"
                titleVariant="name"
                title={formatIssueMonth(issue.month, locale)}
                subtitle={describeStories(issue, t)}
                onPress={() => openIssue(issue.id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function NewsletterArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNewsletters();
  const skeleton = (
    <>
      <Skeleton className="h-56" />
      <SkeletonList rowCount={3} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('newsletters.title')} />} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={skeleton}>
        {(issues) => <IssueList issues={issues} />}
      </QueryState>
    </Screen>
  );
}
