import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  FilterPills,
  QueryState,
  ScreenList,
  Skeleton,
  Text,
} from '@/components/ui';
import type { Tint } from '@/constants/palette';
import { useTranslation } from '@/lib/i18n';
import { usePersonQuestions, useRestoreSkippedQuestions } from '@/lib/queries/questions';
import type { PersonQuestions, QuestionTopic } from '@/services/api';

import { QuestionCard } from './QuestionCard';

const topicTints: Record<QuestionTopic, Tint> = {
  childhood: 'birthday',
  roots: 'neutral',
  home: 'event',
  youth: 'holiday',
  love: 'anniversary',
  work: 'neutral',
  traditions: 'birthday',
  history: 'holiday',
  wisdom: 'event',
};

const topicFilters = ['all', ...(Object.keys(topicTints) as QuestionTopic[])] as const;

export function QuestionListSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-11" />
      <Skeleton className="h-40" />
      <Skeleton className="h-40" />
    </>
  );
}

type QuestionListProps = {
  personId: string;
  questions: PersonQuestions;
  onRefresh: () => Promise<unknown>;
};

function QuestionList({ personId, questions, onRefresh }: QuestionListProps): ReactElement {
  const { t } = useTranslation();
  const restoreMutation = useRestoreSkippedQuestions();
  const [topic, setTopic] = useState<(typeof topicFilters)[number]>('all');
  const { answered_count: answeredCount, skipped_count: skippedCount } = questions;

  const header = (
    <View className="gap-3 pb-3">
      <FilterPills
        options={topicFilters.map((value) => ({ value, label: t(`questions.topics.${value}`) }))}
        value={topic}
        onChange={setTopic}
      />
      <Text variant="secondary" className="px-1">
        {answeredCount > 0
          ? t('questions.answeredCount', { count: answeredCount })
          : t('questions.intro')}
      </Text>
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('questions.noQuestions.title')}
      message={t('questions.noQuestions.message')}
      action={{
        label: t('questions.noQuestions.action'),
        onPress: () => router.push({ pathname: '/story/new', params: { personId } }),
      }}
    />
  );
  const restoreButton = (
    <Button
      variant="text"
      icon="arrow-undo-outline"
      label={t('questions.restoreSkipped', { count: skippedCount })}
      isLoading={restoreMutation.isPending}
      onPress={() => restoreMutation.mutate({ personId })}
    />
  );

  return (
    <ScreenList
      data={questions.open_questions.filter((item) => topic === 'all' || item.topic === topic)}
      keyExtractor={(question) => question.id}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={skippedCount > 0 ? restoreButton : null}
      renderItem={({ item }) => (
        <View className="pb-3">
          <QuestionCard
            personId={personId}
            question={item}
            label={t(`questions.topics.${item.topic}`)}
            tint={topicTints[item.topic]}
          />
        </View>
      )}
    />
  );
}

export function PersonQuestionList({ personId }: { personId: string }): ReactElement {
  const query = usePersonQuestions(personId);
  return (
    <QueryState query={query} skeleton={<QuestionListSkeleton />} className="px-5 pt-1">
      {(questions) => (
        <QuestionList personId={personId} questions={questions} onRefresh={query.refetch} />
      )}
    </QueryState>
  );
}
