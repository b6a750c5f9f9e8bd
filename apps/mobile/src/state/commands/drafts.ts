import { requireFound } from '../command-result';
import type { Draft, DraftFieldsByType, DraftPhoto, DraftType } from '../records';
import { selectDrafts } from '../selectors/entries';
import { getPhotos } from '../selectors/indexes';
import { createCommand, createInputCommand, type Command } from '../store';
import { getRecord } from '../tables';
import type { Transaction } from '../transaction';
import { assertUnsynced } from './deletions';

const DEFAULT_FIELDS: DraftFieldsByType = {
  note: { parent_type: 'task_result', parent_id: '', text: '' },
  log: { category: 'observation', text: '', asset_id: null, corrected_log_id: null },
  work_order: {
    asset_id: null,
    task_id: null,
    result_id: null,
    title: '',
    description: '',
    priority: 'medium',
  },
};

type AnyDraftFields = Partial<DraftFieldsByType[DraftType]>;

function putNewDraft(
  transaction: Transaction,
  { id, type, photos }: { id: string; type: DraftType; photos: DraftPhoto[] },
  source: object,
): string {
  const values = new Map<string, unknown>(Object.entries(source));
  const fields = Object.fromEntries(
    Object.entries(DEFAULT_FIELDS[type]).map(([name, value]) => [name, values.get(name) ?? value]),
  );
  const draft = { id, type, fields, photos, is_dirty: false, updated_at: transaction.now };
  transaction.put('drafts', id, draft as Draft);
  return id;
}

/** Resumes the unsaved draft that matches `isSameSubject`, or creates one from `initialFields`. */
function openDraft<Type extends DraftType>(
  type: Type,
  initialFields: Partial<DraftFieldsByType[Type]>,
  isSameSubject: (draft: Draft<Type>) => boolean,
): Command<string> {
  return createCommand((transaction) => {
    const draft = selectDrafts(transaction.state, type).find(
      (candidate) => !getRecord(transaction.state, type, candidate.id) && isSameSubject(candidate),
    );
    if (draft?.is_dirty) return draft.id;

    const id = draft?.id ?? transaction.generateId();
    return putNewDraft(transaction, { id, type, photos: [] }, initialFields);
  });
}

export function openNoteDraft(
  fields: Pick<DraftFieldsByType['note'], 'parent_type' | 'parent_id'> & { text?: string },
): Command<string> {
  return openDraft('note', fields, (draft) => draft.fields.parent_id === fields.parent_id);
}

export function openLogDraft(fields: Partial<DraftFieldsByType['log']> = {}): Command<string> {
  return openDraft(
    'log',
    fields,
    ({ fields: { asset_id, corrected_log_id } }) =>
      corrected_log_id === (fields.corrected_log_id ?? null) &&
      (corrected_log_id !== null || !fields.asset_id || asset_id === fields.asset_id),
  );
}

/** A changed draft is resumed only from its task. Other drafts are opened from the list. */
export function openWorkOrderDraft(
  fields: Partial<DraftFieldsByType['work_order']> = {},
): Command<string> {
  return openDraft(
    'work_order',
    fields,
    ({ fields: { task_id, result_id }, is_dirty }) =>
      task_id === (fields.task_id ?? null) &&
      result_id === (fields.result_id ?? null) &&
      (task_id !== null || !is_dirty),
  );
}

/** Resumes the draft with this id, or opens one that edits the unsynced record with this id. */
export function openEditDraft({ type, id }: { type: DraftType; id: string }): Command<string> {
  return createCommand((transaction) => {
    const { state } = transaction;
    if (state.drafts[id]?.is_dirty) return id;

    const record = getRecord(state, type, id);
    if (!record) return requireFound(state.drafts[id], 'entry').id;

    assertUnsynced(record);
    const photos = getPhotos(state.photos, id).map(({ id, width, height }) => ({
      id,
      width,
      height,
    }));
    return putNewDraft(transaction, { id, type, photos }, record);
  });
}

export function changeDraft(
  transaction: Transaction,
  draft: Draft,
  changes: { fields?: object } & Partial<Pick<Draft, 'photos' | 'copied_photo_ids'>>,
): void {
  const changedDraft = { ...draft, ...changes, is_dirty: true, updated_at: transaction.now };
  transaction.put('drafts', draft.id, changedDraft as Draft);
}

export function updateDraft(id: string, fields: AnyDraftFields): Command {
  return createInputCommand((transaction) => {
    const draft = transaction.state.drafts[id];
    // A keyboard can deliver its last change after the draft has been saved or discarded.
    if (draft) changeDraft(transaction, draft, { fields: { ...draft.fields, ...fields } });
  });
}

/** A record that the draft was editing stays as it was. */
export function discardDraft(id: string): Command {
  return createCommand((transaction) => transaction.remove('drafts', id));
}
