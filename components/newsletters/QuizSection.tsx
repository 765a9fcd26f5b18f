import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Card, Section, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAnswerQuizQuestion } from '@/lib/queries/newsletters';
import type { QuizQuestionRead } from '@/services/api';

import { QuizOption, type QuizOptionState } from './QuizOption';

function isAnsweredCorrectly({ result }: QuizQuestionRead): boolean {
  return result !== null && result.option_index === result.answer_index;
}

type QuizCardProps = { newsletterId: string; question: QuizQuestionRead; label: string };

function QuizCard({ newsletterId, question, label }: QuizCardProps): ReactElement {
  const { t } = useTranslation();
  const answerMutation = useAnswerQuizQuestion(newsletterId);
  const { result } = question;

  function getOptionState(optionIndex: number): QuizOptionState {
    if (optionIndex === result?.answer_index) {
      return 'right';
    }
    if (optionIndex === result?.option_index) {
      return 'wrong';
    }
    if (answerMutation.isPending && optionIndex === answerMutation.variables?.option_index) {
      return 'pending';
    }
    return result || answerMutation.isPending ? 'disabled' : 'open';
  }

  return (
    <Card>
      <Text variant="label">{label}</Text>
      <Text variant="section" className="mt-1">
        {question.question}
      </Text>
      <View role="group" aria-label={question.question} className="mt-3 gap-2">
        {question.options.map((option, optionIndex) => (
          <QuizOption
            key={optionIndex}
            label={option}
            state={getOptionState(optionIndex)}
            onPress={() =>
              answerMutation.mutate({ question_index: question.index, option_index: optionIndex })
            }
          />
        ))}
      </View>
      <View aria-live="polite">
        {result && (
          <Text variant="strong" className="mt-3 px-1">
            {isAnsweredCorrectly(question)
              ? t('newsletters.quiz.right')
              : t('newsletters.quiz.wrong', { answer: question.options[result.answer_index] })}
          </Text>
        )}
      </View>
    </Card>
  );
}

type QuizSectionProps = { newsletterId: string; quiz: QuizQuestionRead[] };

export function QuizSection({ newsletterId, quiz }: QuizSectionProps): ReactElement {
  const { t } = useTranslation();
  const total = quiz.length;
  const score = quiz.filter(isAnsweredCorrectly).length;
  return (
    <Section title={t('newsletters.quiz.title')}>
      {quiz.map((question, index) => (
        <QuizCard
          key={question.index}
          newsletterId={newsletterId}
          question={question}
          label={t('newsletters.quiz.progress', { number: index + 1, total })}
        />
      ))}
      {quiz.every((question) => question.result) && (
        <Banner
          icon="trophy-outline"
          tint="birthday"
          title={t('newsletters.quiz.score', { score, total })}
          message={t(
            score === total ? 'newsletters.quiz.perfectScore' : 'newsletters.quiz.partialScore',
          )}
        />
      )}
    </Section>
  );
}
