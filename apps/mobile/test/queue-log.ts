import { type AppDispatch, openLogDraft, saveDraft } from '../src/state';
import { unwrapResult } from './signed-in-app';

/** Adds one unsent item to the queue. Automatic passes hold a new shift log back. */
export async function queueLog({ dispatch }: { dispatch: AppDispatch }): Promise<void> {
  const draftId = unwrapResult(
    await dispatch(openLogDraft({ category: 'shift', text: 'Quiet shift' })),
  );
  unwrapResult(await dispatch(saveDraft(draftId)));
}
