import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  getPersonQuestions,
  listElders,
  restoreSkippedQuestions,
  skipQuestion,
  type ElderRead,
  type PersonQuestions,
} from '@/services/api';

import { useApiMutation, type ApiMutation } from './useApiMutation';

const ELDERS_PER_PAGE = 20;

export function getQuestionsKey(circleId: string): QueryKey {
  return ['circles', circleId, 'questions'];
}

export function useElders(): UseInfiniteQueryResult<ElderRead[]> {
  const { id: circleId } = useActiveCircle();
  return useInfiniteQuery({
    queryKey: [...getQuestionsKey(circleId), 'elders'],
    async queryFn({ pageParam }) {
      const { data } = await listElders({
        path: { circle_id: circleId },
        query: { offset: pageParam, limit: ELDERS_PER_PAGE },
      });
      return data;
    },
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === ELDERS_PER_PAGE ? lastOffset + ELDERS_PER_PAGE : undefined,
    select: (data) => data.pages.flat(),
  });
}

export function usePersonQuestions(personId: string): UseQueryResult<PersonQuestions> {
  const { id: circleId } = useActiveCircle();
  return useQuery({
    queryKey: [...getQuestionsKey(circleId), personId],
    async queryFn() {
      const { data } = await getPersonQuestions({
        path: { circle_id: circleId, person_id: personId },
      });
      return data;
    },
  });
}

export function useSkipQuestion(): ApiMutation<unknown, { personId: string; questionId: string }> {
  const { id: circleId } = useActiveCircle();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ personId, questionId }) =>
      skipQuestion({ path: { circle_id: circleId, person_id: personId, question_id: questionId } }),
    // Awaited, so that the mutation stays pending until the next question replaces this one.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getQuestionsKey(circleId) }),
  });
}

/** Without `questionId`, restores every skipped question of the person. */
export function useRestoreSkippedQuestions(): ApiMutation<
  unknown,
  { personId: string; questionId?: string }
> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    mutationFn: ({ personId, questionId }) =>
      restoreSkippedQuestions({
        path: { circle_id: circleId, person_id: personId },
        query: { question_id: questionId },
      }),
    invalidates: [getQuestionsKey(circleId)],
  });
}
