import { ROLE_LABELS, userPageSchema, type UserListItem } from '@gaugewalk/domain/console/users';
import { mdiAccountOffOutline, mdiPlus } from '@mdi/js';
import { useState, type ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedTable } from '../../components/paged-table';
import { SearchField } from '../../components/search-field';
import { SegmentedControl } from '../../components/segmented-control';
import { buildOptions } from '../../components/select-options';
import { EmptyState } from '../../components/states';
import { CellText, type Column } from '../../components/table';
import { Toolbar } from '../../components/toolbar';
import { useListFilters } from '../../hooks/use-list-filters';
import { useSiteTime } from '../../hooks/use-site-time';
import { useSession } from '../../session/session-context';
import { UserActions } from './user-actions';
import { UserDialog } from './user-dialog';

const STATUS_OPTIONS = buildOptions({ active: 'Active', deactivated: 'Deactivated' });

export function UsersPage(): ReactNode {
  const { formatTime } = useSiteTime();
  const { filters, bindFilter } = useListFilters({ search: '', status: 'active' });
  const list = usePagedList(userPageSchema, '/users', filters);
  const [isAdding, setIsAdding] = useState(false);

  const columns: Column<UserListItem>[] = [
    { header: 'User', render: (user) => <UserCell user={user} /> },
    {
      header: 'Role',
      className: 'w-1/5',
      render: ({ role }) => (
        <Badge tone={role === 'supervisor' ? 'primary' : 'neutral'}>{ROLE_LABELS[role]}</Badge>
      ),
    },
    {
      header: 'Last sync',
      className: 'w-1/5 whitespace-nowrap',
      render: ({ last_sync_at }) =>
        last_sync_at ? (
          formatTime(last_sync_at)
        ) : (
          <span className="text-muted-foreground">Never</span>
        ),
    },
    {
      header: 'Actions',
      hideHeader: true,
      className: 'w-18',
      render: (user) => <UserActions user={user} />,
    },
  ];

  return (
    <Page
      title="Users"
      subtitle="Operators use the phone app. Supervisors also use this console."
      actions={
        <Button variant="primary" icon={mdiPlus} onClick={() => setIsAdding(true)}>
          Add user
        </Button>
      }
    >
      <Toolbar>
        <SearchField label="Search name or email" {...bindFilter('search')} />
        <SegmentedControl label="Status" options={STATUS_OPTIONS} {...bindFilter('status')} />
      </Toolbar>
      <PagedTable
        label="Users"
        list={list}
        columns={columns}
        getRowKey={(user) => user.id}
        emptyState={
          filters.search === '' ? (
            <EmptyState
              icon={mdiAccountOffOutline}
              title="No deactivated users"
              description="When someone leaves, deactivate them. Their records are kept."
            />
          ) : (
            <NoMatchesState
              title="No users match"
              onClear={() => bindFilter('search').onChange('')}
            />
          )
        }
      />
      {isAdding && <UserDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}

function UserCell({ user }: { user: UserListItem }): ReactNode {
  const session = useSession();
  const initials = user.display_name
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('');

  return (
    <div className="flex items-center gap-3">
      <span
        aria-hidden
        className="bg-muted text-muted-foreground font-display grid size-10 shrink-0 place-items-center rounded-full text-sm font-semibold uppercase"
      >
        {initials}
      </span>
      <CellText title={user.display_name} detail={user.email} />
      {user.id === session.user.id && <Badge>You</Badge>}
    </div>
  );
}
