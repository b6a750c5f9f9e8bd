import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { ButtonLink } from '../components/button';
import { Card } from '../components/card';
import { Page } from '../components/page';
import { EmptyState } from '../components/states';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found">
      <Card>
        <EmptyState
          icon={mdiMapMarkerQuestionOutline}
          title="There is nothing at this address"
          description="Check the link, or choose a page from the menu."
          action={<ButtonLink to="/">Go to Overview</ButtonLink>}
        />
      </Card>
    </Page>
  );
}
