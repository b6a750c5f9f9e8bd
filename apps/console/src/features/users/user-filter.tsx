import { userPageSchema } from '@gaugewalk/domain/console/users';
import { useEffect, type ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { FilterSelect } from '../../components/filter-select';
import type { FilterProps } from '../../hooks/use-list-filters';

/** `value` is a user's id, or empty for everyone. */
export function UserFilter(props: FilterProps): ReactNode {
  const { items, query } = usePagedList(userPageSchema, '/users', { status: 'all' });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  // A select needs every option, so the remaining pages are fetched eagerly.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const options = items.map((user) => ({ value: user.id, label: user.display_name }));
  return (
    <FilterSelect
      label="User"
      options={[{ value: '', label: 'Everyone' }, ...options]}
      {...props}
    />
  );
}
