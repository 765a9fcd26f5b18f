import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import { reportError, type FormErrorTarget } from '@/lib/errors';
import { showToast } from '@/lib/stores/toast';

type ApiMutationOptions<Data, Variables> = {
  mutationFn: (variables: Variables) => Promise<Data>;
  /** Key prefixes of the queries that the change makes stale. */
  invalidates?: QueryKey[];
  /** Writes the response to the cache. Awaited before the caller's `onSuccess`. */
  onSuccess?: (data: Data, variables: Variables) => unknown;
};

type MutateOptions<Data, Values extends FieldValues> = {
  form?: FormErrorTarget<Values>;
  successMessage?: string;
  onSuccess?: (data: Data) => void;
  /** Returns true if the screen shows this error itself, which suppresses the toast. */
  onError?: (error: unknown) => boolean | void;
};

export type ApiMutation<Data, Variables = void> = {
  mutate: <Values extends FieldValues>(
    variables: Variables,
    options?: MutateOptions<Data, Values>,
  ) => void;
  /** Rejects on failure and gives no feedback. For a step of a larger mutation. */
  mutateAsync: (variables: Variables) => Promise<Data>;
  isPending: boolean;
  variables: Variables | undefined;
};

/** Every write goes through this hook. A failure never changes the form's values. */
export function useApiMutation<Data, Variables = void>({
  mutationFn,
  invalidates = [],
  onSuccess,
}: ApiMutationOptions<Data, Variables>): ApiMutation<Data, Variables> {
  const queryClient = useQueryClient();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: (input: Variables) => mutationFn(input),
    async onSuccess(data, input) {
      await onSuccess?.(data, input);
      for (const queryKey of invalidates) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });

  function mutate<Values extends FieldValues>(
    input: Variables,
    options: MutateOptions<Data, Values> = {},
  ): void {
    function handleSuccess(data: Data): void {
      void notificationAsync(NotificationFeedbackType.Success);
      if (options.successMessage) {
        showToast({ message: options.successMessage, tone: 'success' });
      }
      options.onSuccess?.(data);
    }

    function retry(): void {
      // The toast outlives its screen, whose callbacks would then navigate from the wrong route.
      mutate(input, isMounted.current ? options : { successMessage: options.successMessage });
    }

    function handleError(error: unknown): void {
      void notificationAsync(NotificationFeedbackType.Error);
      if (!options.onError?.(error)) {
        reportError(error, { form: options.form, retry });
      }
    }

    mutateAsync(input).then(handleSuccess, handleError);
  }

  return { mutate, mutateAsync, isPending, variables };
}
