import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { getErrorMessage, hasErrorCode } from '../../../api/client';
import { Button } from '../../../components/button';
import { StickyBanner } from './sticky-banner';
import type { Draft } from './use-draft';

export function SaveErrorBanner({ draft }: { draft: Draft }): ReactNode {
  if (draft.saveError === null || !draft.hasUnsavedChanges) return null;
  if (hasErrorCode(draft.saveError, 'not_found')) return <DeletedDraftBanner draft={draft} />;
  return (
    <StickyBanner tone="danger" title="Your latest changes are not saved">
      {hasErrorCode(draft.saveError, 'unreachable')
        ? 'The server cannot be reached. Keep this page open: saving resumes by itself.'
        : getErrorMessage(draft.saveError)}
    </StickyBanner>
  );
}

function DeletedDraftBanner({ draft }: { draft: Draft }): ReactNode {
  const navigate = useNavigate();
  const recreateMutation = useMutation({
    mutationFn: draft.recreate,
    onSuccess: (id) => navigate(`/procedures/${id}/edit`, { replace: true }),
  });
  return (
    <StickyBanner
      tone="danger"
      title="Someone discarded this draft"
      action={
        <Button
          size="small"
          variant="primary"
          isPending={recreateMutation.isPending}
          onClick={() => recreateMutation.mutate()}
        >
          Save as a new draft
        </Button>
      }
    >
      {recreateMutation.error
        ? getErrorMessage(recreateMutation.error)
        : 'Your work is still on this page.'}
    </StickyBanner>
  );
}
