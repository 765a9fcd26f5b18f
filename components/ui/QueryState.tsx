import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorStatus } from '@/lib/errors';
import { mergeClassNames } from '@/utils/classNames';

import { ErrorState, type NotFoundText } from './ErrorState';
import { SkeletonGroup, SkeletonList } from './Skeleton';

/** The part of a query result, plain or infinite, that decides what to show. */
type QueryResult<Data> = {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
};

type QueryStateProps<Data> = {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
  /** Skeleton shapes. The default is a list. */
  skeleton?: ReactNode;
  notFound?: NotFoundText;
  /** Applies to every state but the content: `px-5` in a Screen that is not scrollable. */
  className?: string;
  /** Wraps every state but the content, when the content is a whole screen such as a form. */
  renderFallback?: (state: ReactElement) => ReactElement;
};

function QueryFallback<Data>({ query, skeleton, notFound }: QueryStateProps<Data>): ReactElement {
  const retry = (): void => void query.refetch();
  if (query.error) {
    return <ErrorState error={query.error} onRetry={retry} notFound={notFound} />;
  }
  return <SkeletonGroup>{skeleton ?? <SkeletonList />}</SkeletonGroup>;
}

/** Keeps showing cached data when a refetch fails, unless the server has withdrawn access to it. */
export function QueryState<Data>(props: QueryStateProps<Data>): ReactElement {
  const { query, children, className, renderFallback } = props;
  const status = getErrorStatus(query.error);
  if (query.data !== undefined && status !== 403 && status !== 404) {
    return <>{children(query.data)}</>;
  }
  const fallback = (
    <View className={mergeClassNames('grow', className)}>
      <QueryFallback {...props} />
    </View>
  );
  return renderFallback ? renderFallback(fallback) : fallback;
}
