import { userPageSchema } from '@gaugewalk/domain/console/users';
import { useEffect, type ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { FilterSelect } from '../../components/filter-select';

interface UserFilterProps {
  /** A user's id, or empty for everyone. */
  value: string;
  onChange: (userId: string) => void;
}

export function UserFilter({ value, onChange }: UserFilterProps): ReactNode {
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
      value={value}
      options={[{ value: '', label: 'Everyone' }, ...options]}
      onChange={onChange}
    />
  );
}
