import { openLogDraft, saveDraft } from '../src/state';
import type { SignedInApp } from './signed-in-app';

/** Adds one unsent item to the queue. Automatic passes hold a new shift log back. */
export async function queueLog({ execute }: SignedInApp): Promise<void> {
  const draftId = await execute(openLogDraft({ category: 'shift', text: 'Quiet shift' }));
  await execute(saveDraft(draftId));
}
