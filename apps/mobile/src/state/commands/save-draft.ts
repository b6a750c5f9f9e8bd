import {
  idSchema,
  logUploadSchema,
  noteUploadSchema,
  removeUnstorableCharacters,
  workOrderUploadSchema,
} from '@gaugewalk/domain';
import { z } from 'zod';

import { createFieldError, parseFields, requireFound } from '../command-result';
import { createSyncFields, reviseRecord, type Draft, type SyncFields } from '../records';
import { getPhotos } from '../selectors/indexes';
import { createCommand, type Command } from '../store';
import { getRecord } from '../tables';
import type { Transaction } from '../transaction';
import { deleteRecord } from './deletions';

const workOrderFormSchema = workOrderUploadSchema.extend({
  asset_id: z.string('Choose an asset.').pipe(idSchema),
});

/**
 * Validates the draft and queues it as a record. If the record has synced since its editor was
 * opened, the edit still becomes its next revision, so that nothing typed is lost.
 */
export function saveDraft(id: string): Command {
  return createCommand((transaction) => {
    const { state } = transaction;
    const isSaved = id in state.notes || id in state.logs || id in state.workOrders;
    if (isSaved && !state.drafts[id]?.is_dirty) {
      transaction.remove('drafts', id);
      return;
    }

    const draft = requireFound(state.drafts[id], 'draft');
    saveRecord(transaction, draft);
    savePhotos(transaction, draft);
    transaction.remove('drafts', id);
  });
}

function saveRecord(transaction: Transaction, draft: Draft): void {
  const { state } = transaction;
  const { id } = draft;
  const input = {
    ...cleanTextFields(draft.fields),
    created_at: getRecord(state, draft.type, id)?.created_at ?? transaction.now,
    photo_count: draft.photos.length,
  };

  switch (draft.type) {
    case 'note': {
      const note = parseFields(noteUploadSchema, input);
      if (note.text === '' && note.photo_count === 0) {
        throw createFieldError('text', 'Write a note or add a photo.');
      }
      transaction.put('notes', id, createOrRevise(id, state.notes[id], note));
      break;
    }
    case 'log': {
      const log = parseFields(logUploadSchema, input);
      transaction.put('logs', id, createOrRevise(id, state.logs[id], log));
      if (log.category === 'safety') transaction.requestSync();
      break;
    }
    case 'work_order': {
      const previous = state.workOrders[id];
      const workOrder = {
        ...parseFields(workOrderFormSchema, input),
        work_order_number: previous?.work_order_number ?? null,
      };
      transaction.put('workOrders', id, createOrRevise(id, previous, workOrder));
      transaction.requestSync();
      break;
    }
  }
}

function createOrRevise<Content extends object>(
  id: string,
  previous: SyncFields | undefined,
  content: Content,
): Content & SyncFields {
  if (!previous) return { ...content, ...createSyncFields(id) };
  return reviseRecord({ ...previous, ...content, revision: previous.revision }, {});
}

function cleanTextFields(fields: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === 'string' ? removeUnstorableCharacters(value).trim() : value,
    ]),
  );
}

function savePhotos(transaction: Transaction, draft: Draft): void {
  const savedPhotos = getPhotos(transaction.state.photos, draft.id);
  for (const { id } of savedPhotos) {
    if (!draft.photos.some((photo) => photo.id === id)) deleteRecord(transaction, 'photo', id);
  }

  const firstNewOrder = (savedPhotos.at(-1)?.order ?? -1) + 1;
  for (const [index, photo] of draft.photos.entries()) {
    if (photo.id in transaction.state.photos) continue;
    transaction.put('photos', photo.id, {
      ...createSyncFields(photo.id),
      ...photo,
      parent_type: draft.type,
      parent_id: draft.id,
      order: firstNewOrder + index,
      remote_key: null,
    });
  }
}
