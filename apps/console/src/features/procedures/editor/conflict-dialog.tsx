import type { Change } from '@gaugewalk/domain/console/procedure-diff';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/button';
import { Dialog } from '../../../components/dialog';
import { ChangeList } from '../components/change-list';
import { StickyBanner } from './sticky-banner';
import type { DraftConflict } from './use-draft';

/** Closing it does not resolve `conflict`: autosave stays paused and a banner reopens it. */
export function ConflictDialog({ conflict }: { conflict: DraftConflict }): ReactNode {
  const [isOpen, setIsOpen] = useState(true);
  const hasLocalChanges = conflict.localChanges.length > 0;
  const title = `${conflict.authorName ?? 'Someone'} changed this procedure`;

  if (!isOpen) {
    const action = (
      <Button size="small" variant="primary" onClick={() => setIsOpen(true)}>
        Review
      </Button>
    );
    return (
      <StickyBanner tone="warning" title={title} action={action}>
        Your changes are not saved until you have reviewed theirs.
      </StickyBanner>
    );
  }
  return (
    <Dialog
      size="large"
      title={title}
      onClose={() => setIsOpen(false)}
      description={
        hasLocalChanges
          ? 'Nothing has been overwritten. You can keep both sets of changes; where you both changed the same field, yours is used.'
          : 'Look through their changes before you go on.'
      }
      footer={
        <>
          <Button onClick={() => conflict.resolve('local')}>Undo their changes</Button>
          {hasLocalChanges && (
            <Button onClick={() => conflict.resolve('remote')}>Drop my changes</Button>
          )}
          <Button variant="primary" onClick={() => conflict.resolve('merge')}>
            {hasLocalChanges ? 'Keep both' : 'Continue'}
          </Button>
        </>
      }
    >
      <div className="grid gap-4 md:auto-cols-fr md:grid-flow-col">
        <ChangeColumn title="Their changes" changes={conflict.remoteChanges} />
        {hasLocalChanges && <ChangeColumn title="Your changes" changes={conflict.localChanges} />}
      </div>
    </Dialog>
  );
}

function ChangeColumn({ title, changes }: { title: string; changes: Change[] }): ReactNode {
  // Focusable, so that the initial focus is not on a button, which a typed space would activate.
  return (
    <section tabIndex={0} aria-label={title} className="rounded-xl border p-4">
      <h3 className="font-display mb-3 font-semibold">{title}</h3>
      <ChangeList changes={changes} />
    </section>
  );
}
