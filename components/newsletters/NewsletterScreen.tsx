import type { ReactElement } from 'react';

import {
  Card,
  EmptyState,
  Logo,
  QueryState,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useNewsletter } from '@/lib/queries/newsletters';
import { useActiveCircle } from '@/lib/session/activeCircle';
import type { NewsletterRead } from '@/services/api';
import { formatIssueMonth } from '@/utils/newsletterMonth';

import { BirthdaySection, StorySection } from './IssueSections';
import { QuizSection } from './QuizSection';

function Issue({ issue }: { issue: NewsletterRead }): ReactElement {
  const { t, locale } = useTranslation();
  const circle = useActiveCircle();
  const isEmpty = issue.birthday_count + issue.story_count + issue.quiz.length === 0;
  return (
    <>
      <Card tint="event" className="items-center gap-1 py-5">
        <Logo size={36} />
        <Text variant="label" className="mt-1.5 text-center text-primary">
          {circle.name}
        </Text>
        <Text variant="title" role="heading" className="text-center">
          {formatIssueMonth(issue.month, locale)}
        </Text>
      </Card>
      {issue.birthday_count > 0 && <BirthdaySection issue={issue} />}
      {issue.story_count > 0 && <StorySection issue={issue} />}
      {issue.quiz.length > 0 && <QuizSection newsletterId={issue.id} quiz={issue.quiz} />}
      {isEmpty && (
        <EmptyState
          icon="newspaper-outline"
          tint="neutral"
          title={t('newsletters.emptyIssue.title')}
          message={t('newsletters.emptyIssue.message')}
        />
      )}
    </>
  );
}

export function NewsletterScreen({ newsletterId }: { newsletterId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useNewsletter(newsletterId);
  const skeleton = (
    <>
      <Skeleton className="h-36" />
      <SkeletonList rowCount={3} />
      <Skeleton className="h-36" />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('newsletters.title')} />} onRefresh={query.refetch}>
      <QueryState
        query={query}
        skeleton={skeleton}
        notFound={{
          title: t('newsletters.notFound.title'),
          message: t('newsletters.notFound.message'),
        }}
      >
        {(issue) => <Issue issue={issue} />}
      </QueryState>
    </Screen>
  );
}
