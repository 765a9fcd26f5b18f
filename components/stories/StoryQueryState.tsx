import type { ReactElement, ReactNode } from 'react';

import { QueryState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useStory, type Story } from '@/lib/queries/stories';

type StoryQueryStateProps = { storyId: string; children: (story: Story) => ReactNode };

/** Renders a whole screen for each state of a story's query, and `children` once it has loaded. */
export function StoryQueryState({ storyId, children }: StoryQueryStateProps): ReactElement {
  const { t } = useTranslation();
  const skeleton = (
    <>
      <Skeleton className="h-7 w-2/5" />
      <Skeleton className="h-9 w-4/5" />
      <Skeleton className="mb-4 w-1/2" />
      <Skeleton />
      <Skeleton />
      <Skeleton className="w-3/5" />
    </>
  );
  return (
    <QueryState
      query={useStory(storyId)}
      skeleton={skeleton}
      notFound={{
        title: t('stories.page.notFoundTitle'),
        message: t('stories.page.notFoundMessage'),
      }}
      renderFallback={(state) => <Screen header={<ScreenHeader />}>{state}</Screen>}
    >
      {children}
    </QueryState>
  );
}
