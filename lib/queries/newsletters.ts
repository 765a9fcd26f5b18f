import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getErrorCode } from '@/lib/errors';
import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  answerQuizQuestion,
  getNewsletter,
  listNewsletters,
  type NewsletterRead,
  type NewsletterSummary,
  type QuizAnswerCreate,
  type QuizResult,
} from '@/services/api';

import { useApiMutation, type ApiMutation } from './useApiMutation';

export function getNewslettersKey(circleId: string): QueryKey {
  return ['circles', circleId, 'newsletters'];
}

export function useNewsletters(): UseQueryResult<NewsletterSummary[]> {
  const { id: circleId } = useActiveCircle();
  return useQuery({
    queryKey: getNewslettersKey(circleId),
    async queryFn() {
      const { data } = await listNewsletters({ path: { circle_id: circleId } });
      return data;
    },
  });
}

export function useNewsletter(newsletterId: string): UseQueryResult<NewsletterRead> {
  const { id: circleId } = useActiveCircle();
  return useQuery({
    queryKey: [...getNewslettersKey(circleId), newsletterId],
    async queryFn() {
      const { data } = await getNewsletter({
        path: { circle_id: circleId, newsletter_id: newsletterId },
      });
      return data;
    },
  });
}

export function useAnswerQuizQuestion(
  newsletterId: string,
): ApiMutation<QuizResult, QuizAnswerCreate> {
  const { id: circleId } = useActiveCircle();
  const queryClient = useQueryClient();
  const queryKey = [...getNewslettersKey(circleId), newsletterId];

  async function postAnswer(body: QuizAnswerCreate): Promise<QuizResult> {
    try {
      const { data } = await answerQuizQuestion({
        path: { circle_id: circleId, newsletter_id: newsletterId },
        body,
      });
      return data;
    } catch (error) {
      if (getErrorCode(error) === 'quiz_question_withdrawn') {
        void queryClient.invalidateQueries({ queryKey });
      }
      throw error;
    }
  }

  function storeResult(result: QuizResult, answer: QuizAnswerCreate): void {
    queryClient.setQueryData<NewsletterRead>(
      queryKey,
      (newsletter) =>
        newsletter && {
          ...newsletter,
          quiz: newsletter.quiz.map((question) =>
            question.index === answer.question_index ? { ...question, result } : question,
          ),
        },
    );
  }

  return useApiMutation({
    mutationFn: postAnswer,
    onSuccess: storeResult,
    invalidates: [getNewslettersKey(circleId)],
  });
}
