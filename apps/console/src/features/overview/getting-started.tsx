import { mdiAccountPlusOutline, mdiClipboardTextOutline, mdiPump } from '@mdi/js';
import type { ReactNode } from 'react';

import { ButtonLink } from '../../components/button';
import { Card } from '../../components/card';
import { IconTile } from '../../components/icon';

const STEPS = [
  {
    icon: mdiPump,
    title: 'Add your assets',
    description:
      'Import them from a spreadsheet or add them one by one, then print their QR labels.',
    to: '/assets',
    action: 'Add assets',
  },
  {
    icon: mdiClipboardTextOutline,
    title: 'Publish a procedure',
    description: 'List what to check at each asset, with its limits and when the round is due.',
    to: '/procedures',
    action: 'Write a procedure',
  },
  {
    icon: mdiAccountPlusOutline,
    title: 'Add your operators',
    description: 'They sign in on the phone app. What they record appears here as they sync.',
    to: '/users',
    action: 'Add operators',
  },
];

export function GettingStarted(): ReactNode {
  return (
    <Card title="Three steps to your first round">
      <ol className="divide-muted grid max-lg:divide-y lg:grid-cols-3 lg:divide-x">
        {STEPS.map(({ icon, title, description, to, action }, index) => (
          <li key={to} className="flex flex-col items-start p-6">
            <IconTile path={icon} tone="primary" />
            <h3 className="font-display mt-4 text-base font-semibold">
              {index + 1}. {title}
            </h3>
            <p className="text-muted-foreground mt-1 mb-5 grow">{description}</p>
            <ButtonLink to={to} variant={index === 0 ? 'primary' : 'secondary'}>
              {action}
            </ButtonLink>
          </li>
        ))}
      </ol>
    </Card>
  );
}
