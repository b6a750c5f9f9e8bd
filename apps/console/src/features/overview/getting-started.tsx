import { assetPageSchema } from '@gaugewalk/domain/console/assets';
import { userPageSchema } from '@gaugewalk/domain/console/users';
import { mdiAccountPlusOutline, mdiCheck, mdiClipboardTextOutline, mdiPump } from '@mdi/js';
import type { ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { Badge } from '../../components/badge';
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
    description: `They sign in on the phone app with the server address ${window.location.origin}.`,
    to: '/users',
    action: 'Add operators',
  },
] as const;

export function GettingStarted({ hasProcedures }: { hasProcedures: boolean }): ReactNode {
  const assets = usePagedList(assetPageSchema, '/assets').items;
  const users = usePagedList(userPageSchema, '/users').items;
  const isDoneByPath = {
    '/assets': assets.length > 0,
    '/procedures': hasProcedures,
    '/users': users.some((user) => user.role === 'operator'),
  };
  const nextStep = STEPS.find((step) => !isDoneByPath[step.to]);

  return (
    <Card title={nextStep ? 'Three steps to your first round' : 'Ready for the first round'}>
      <ol className="divide-muted grid max-lg:divide-y lg:grid-cols-3 lg:divide-x">
        {STEPS.map(({ icon, title, description, to, action }, index) => (
          <li key={to} className="flex flex-col items-start p-6">
            <IconTile path={icon} tone="primary" />
            <h3 className="font-display mt-4 text-base font-semibold">
              {index + 1}. {title}
            </h3>
            <p className="text-muted-foreground mt-1 mb-5 grow wrap-anywhere">{description}</p>
            <div className="flex h-10.5 items-center">
              {isDoneByPath[to] ? (
                <Badge tone="success" icon={mdiCheck}>
                  Done
                </Badge>
              ) : (
                <ButtonLink to={to} variant={to === nextStep?.to ? 'primary' : 'secondary'}>
                  {action}
                </ButtonLink>
              )}
            </div>
          </li>
        ))}
      </ol>
    </Card>
  );
}
