import { isNoteRequired } from '@gaugewalk/domain';

import type { RecordType } from '../../api/sync-api';
import { CommandError } from '../command-result';
import { isUnsynced, type Deletion, type Note, type SyncFields } from '../records';
import type { RootState } from '../reducer';
import { selectDrafts } from '../selectors/entries';
import { getNotes, getPhotos } from '../selectors/indexes';
import { createCommand, type Command } from '../store';
import { findResult, getRecord, RECORD_TABLE_NAMES } from '../tables';
import type { Transaction } from '../transaction';
import { getTaskContext } from './task-context';

export function assertUnsynced(record: SyncFields): void {
  if (!isUnsynced(record)) {
    throw new CommandError('read_only', 'This has synced and can no longer be changed.');
  }
}

/** Lists the record with its notes, and the photos of both. */
function listRecordTree(state: RootState, type: RecordType, id: string): Deletion[] {
  return [
    { id, type },
    ...getPhotos(state.photos, id).flatMap((photo) => listRecordTree(state, 'photo', photo.id)),
    ...getNotes(state.notes, id).flatMap((note) => listRecordTree(state, 'note', note.id)),
  ];
}

/** Removes the record from this phone, with its notes, photos and drafts. */
export function removeRecordTree(transaction: Transaction, type: RecordType, id: string): void {
  for (const record of listRecordTree(transaction.state, type, id)) {
    transaction.remove(RECORD_TABLE_NAMES[record.type], record.id);
    transaction.remove('drafts', record.id);
  }
  for (const draft of selectDrafts(transaction.state, 'note')) {
    if (draft.fields.parent_id === id) transaction.remove('drafts', draft.id);
  }
}

/**
 * Also queues `DELETE`s, as the server may hold records whose acknowledgement was lost. Each child
 * gets its own: the server cannot trace a photo to a result while the note between is missing.
 */
export function deleteRecord(transaction: Transaction, type: RecordType, id: string): void {
  removeRecordTree(transaction, type, id);
  for (const deletion of listRecordTree(transaction.state, type, id)) {
    transaction.put('deletions', deletion.id, deletion);
  }
}

function deleteEntry(transaction: Transaction, type: RecordType, id: string): void {
  const record = getRecord(transaction.state, type, id);
  if (record) {
    assertUnsynced(record);
    deleteRecord(transaction, type, id);
  } else {
    transaction.remove('drafts', id);
  }
}

function isLastRequiredNote(state: RootState, note: Note): boolean {
  const result = findResult(state, note.parent_id);
  if (!result || getNotes(state.notes, result.id).length > 1) return false;
  const { task } = getTaskContext(state, { runId: result.run_id, taskId: result.task_id });
  return isNoteRequired(task, result);
}

export function deleteNote(id: string): Command {
  return createCommand((transaction) => {
    const note = transaction.state.notes[id];
    if (note && isLastRequiredNote(transaction.state, note)) {
      const message = 'This result needs a note. Edit this one, or add another first.';
      throw new CommandError('note_required', message);
    }
    deleteEntry(transaction, 'note', id);
  });
}

export function deleteLog(id: string): Command {
  return createCommand((transaction) => deleteEntry(transaction, 'log', id));
}

export function deleteWorkOrder(id: string): Command {
  return createCommand((transaction) => deleteEntry(transaction, 'work_order', id));
}

export function dismissMissingPhoto(id: string): Command {
  return createCommand((transaction) => transaction.remove('missingPhotos', id));
}
