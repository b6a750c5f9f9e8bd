import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Page, type PageProps } from './page';
import { CardQueryState } from './query-state';

interface RecordPageProps<Data> extends Pick<PageProps, 'title' | 'parent'> {
  query: UseQueryResult<Data>;
  /** Renders the record's own `Page`. */
  children: (data: Data) => ReactNode;
}

/** Until `query` has data, shows its loading or error state under `title` and the `parent` link. */
export function RecordPage<Data>({
  query,
  children,
  ...pageProps
}: RecordPageProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Page {...pageProps}>
      <CardQueryState query={query}>{children}</CardQueryState>
    </Page>
  );
}
