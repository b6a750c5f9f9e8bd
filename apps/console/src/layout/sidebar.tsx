import { mdiLogout } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';

import { getErrorMessage, sendRequest } from '../api/client';
import { IconButton } from '../components/button';
import { Icon } from '../components/icon';
import { Logo } from '../components/logo';
import { useToast } from '../components/toast';
import { useSession } from '../session/session-context';
import { NAVIGATION_GROUPS, type NavigationItem } from './navigation-items';

/** A full sidebar on a desktop, and a navigation rail on a tablet. */
export function Sidebar(): ReactNode {
  const { user, site } = useSession();
  const showToast = useToast();
  const signOutMutation = useMutation({
    mutationFn: () => sendRequest('DELETE', '/session'),
    meta: { skipInvalidation: true },
    // A full page load leaves none of the site's data in memory.
    onSuccess: () => window.location.assign(import.meta.env.BASE_URL),
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  });

  return (
    <aside className="sticky top-0 flex h-dvh w-22 flex-col gap-4 overflow-y-auto px-2 pt-5 pb-3 lg:w-58 lg:px-3">
      <div className="flex items-center justify-center gap-2.5 lg:justify-start lg:px-2">
        <Logo className="size-9" />
        <div className="min-w-0 max-lg:sr-only">
          <p className="font-display text-base/5 font-semibold">Gaugewalk</p>
          <p title={site.name} className="text-muted-foreground truncate text-sm">
            {site.name}
          </p>
        </div>
      </div>
      <nav aria-label="Main" className="divide-muted flex-1 divide-y">
        {Object.entries(NAVIGATION_GROUPS).map(([groupName, items]) => (
          <ul key={groupName} aria-label={groupName} className="space-y-0.5 py-2 first:pt-0">
            {items.map((item) => (
              <SidebarItem key={item.to} item={item} />
            ))}
          </ul>
        ))}
      </nav>
      <div className="flex items-center justify-center lg:pl-3">
        <div className="min-w-0 flex-1 max-lg:sr-only">
          <p className="truncate font-semibold">{user.display_name}</p>
          <p title={user.email} className="text-muted-foreground truncate text-[0.8125rem]">
            {user.email}
          </p>
        </div>
        <IconButton icon={mdiLogout} label="Sign out" onClick={() => signOutMutation.mutate()} />
      </div>
    </aside>
  );
}

function SidebarItem({ item }: { item: NavigationItem }): ReactNode {
  return (
    <li>
      <NavLink
        to={item.to}
        className={({ isActive, isPending }) =>
          clsx(
            'group relative flex min-h-10.5 items-center rounded-xl font-semibold transition-colors max-lg:flex-col max-lg:py-1.5 max-lg:text-xs lg:gap-3 lg:px-3',
            isActive ? 'bg-primary-soft text-primary' : 'hover:bg-background',
            isPending && 'bg-muted',
          )
        }
      >
        <Icon
          path={item.icon}
          className="text-muted-foreground group-aria-[current=page]:text-primary size-5"
        />
        {item.label}
        {item.badge}
      </NavLink>
    </li>
  );
}
