import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Card } from './card';
import { ErrorState, LoadingState } from './states';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. A failed refetch keeps the data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <LoadingState />;
}

/** Like `QueryState`, for data that brings its own cards: the other states get one too. */
export function CardQueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const content = <QueryState query={query}>{children}</QueryState>;
  return query.data === undefined ? <Card>{content}</Card> : content;
}
