import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { Button } from '../components/button';
import { Card } from '../components/card';
import { Page } from '../components/page';
import { StandalonePage } from '../components/standalone-page';
import { EmptyState } from '../components/states';

const TITLE = 'Something went wrong';

/** Shown when a page throws, or when its code cannot be fetched after an upgrade or offline. */
export function CrashPage(): ReactNode {
  return (
    <Page title={TITLE}>
      <CrashCard />
    </Page>
  );
}

/** Shown when the layout itself throws. */
export function LayoutCrashPage(): ReactNode {
  return (
    <StandalonePage title={TITLE}>
      <CrashCard />
    </StandalonePage>
  );
}

function CrashCard(): ReactNode {
  return (
    <Card>
      <div role="alert">
        <EmptyState
          icon={mdiAlertCircleOutline}
          tone="danger"
          title="This page could not be shown"
          description="Everything you saved is safe. Check your connection and reload the page."
          action={
            <Button variant="primary" onClick={() => window.location.reload()}>
              Reload
            </Button>
          }
        />
      </div>
    </Card>
  );
}
