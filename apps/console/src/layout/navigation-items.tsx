import {
  mdiAccountMultipleOutline,
  mdiAlertOutline,
  mdiCalendarClockOutline,
  mdiClipboardCheckOutline,
  mdiClipboardTextOutline,
  mdiCogOutline,
  mdiHistory,
  mdiNotebookOutline,
  mdiPump,
  mdiSwapHorizontal,
  mdiViewDashboardOutline,
  mdiWrenchOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';

import { OpenCount } from '../features/review/open-count';

export interface NavigationItem {
  to: string;
  label: string;
  icon: string;
  badge?: ReactNode;
}

export const NAVIGATION_GROUPS: Record<string, NavigationItem[]> = {
  Review: [
    { to: '/', label: 'Overview', icon: mdiViewDashboardOutline },
    {
      to: '/exceptions',
      label: 'Exceptions',
      icon: mdiAlertOutline,
      badge: <OpenCount name="exception_count" label="to review" />,
    },
    { to: '/rounds', label: 'Rounds', icon: mdiCalendarClockOutline },
    { to: '/runs', label: 'Runs', icon: mdiClipboardCheckOutline },
    {
      to: '/requests',
      label: 'Requests',
      icon: mdiWrenchOutline,
      badge: <OpenCount name="new_request_count" label="new" />,
    },
    { to: '/logs', label: 'Logs', icon: mdiNotebookOutline },
    { to: '/handover', label: 'Handover', icon: mdiSwapHorizontal },
  ],
  Plant: [
    { to: '/procedures', label: 'Procedures', icon: mdiClipboardTextOutline },
    { to: '/assets', label: 'Assets', icon: mdiPump },
  ],
  Administration: [
    { to: '/users', label: 'Users', icon: mdiAccountMultipleOutline },
    { to: '/audit-log', label: 'Audit log', icon: mdiHistory },
    { to: '/settings', label: 'Settings', icon: mdiCogOutline },
  ],
};
