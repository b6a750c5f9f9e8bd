import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  goBack,
  type LeaveGuard,
  useAccount,
  useAppSelector,
  useCommand,
  useLeaveGuard,
} from '../../shell';
import {
  type CommandError,
  discardDraft,
  type Draft,
  type DraftFieldsByType,
  type DraftType,
  getRecord,
  saveDraft,
  selectDraft,
  updateDraft,
} from '../../state';
import { useLastDefined } from './use-last-defined';

export function useDraft<Type extends DraftType>(type: Type, id: string): Draft<Type> | undefined {
  return useLastDefined(useAppSelector((state) => selectDraft(state, type, id)));
}

interface DraftEditorOptions {
  /** The draft's free text. A new draft without text or photos is discarded on leaving. */
  text: string;
  /** True keeps a new draft on leaving, instead of asking. */
  keepsNewDraft?: boolean;
}

export interface DraftEditor<Type extends DraftType> {
  /** True when the draft changes a saved record. */
  isEdit: boolean;
  /** False discards the draft on leaving, without a question. */
  hasChanges: boolean;
  fieldErrors: CommandError['fieldErrors'];
  /** A failure that belongs to no field, such as a full disk. */
  errorMessage: string | null;
  isSaving: boolean;
  guard: LeaveGuard;
  updateFields(fields: Partial<DraftFieldsByType[Type]>): void;
  saveAndLeave(): void;
  discardAndLeave(): void;
  /** Leaves without the question, for example after the record has been deleted. */
  leaveEditor(): void;
}

/** Updates, saves and discards a draft. Automatic sync skips its record while this is mounted. */
export function useDraftEditor<Type extends DraftType>(
  { id, type, photos, is_dirty }: Draft<Type>,
  { text, keepsNewDraft = false }: DraftEditorOptions,
): DraftEditor<Type> {
  const { store, sync } = useAccount();
  const navigation = useNavigation();
  const save = useCommand();
  const [writeError, setWriteError] = useState<CommandError | null>(null);
  const [editedFieldNames, setEditedFieldNames] = useState<string[]>([]);
  // Read once, because saving a new draft creates the record while the editor is still mounted.
  const [isEdit] = useState(() => getRecord(store.getState(), type, id) !== undefined);
  const hasChanges = is_dirty && (isEdit || text.trim() !== '' || photos.length > 0);
  const isDraftKept = keepsNewDraft && !isEdit && writeError === null;
  const guard = useLeaveGuard(hasChanges && !isDraftKept);

  useEffect(() => sync.holdRecord(id), [sync, id]);

  const discardUnchangedDraft = useEffectEvent(() => {
    if (!hasChanges) void store.dispatch(discardDraft(id));
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => discardUnchangedDraft()),
    [navigation],
  );

  function leaveEditor(): void {
    guard.allowLeave();
    goBack();
  }

  async function updateFields(fields: Partial<DraftFieldsByType[Type]>): Promise<void> {
    setEditedFieldNames((names) => [...new Set([...names, ...Object.keys(fields)])]);
    const result = await store.dispatch(updateDraft(id, fields));
    setWriteError(result.isOk ? null : result.error);
  }

  const saveFailure = save.error?.code === 'invalid' ? null : save.error;
  return {
    isEdit,
    hasChanges,
    fieldErrors: Object.fromEntries(
      Object.entries(save.error?.fieldErrors ?? {}).filter(
        ([name]) => !editedFieldNames.includes(name),
      ),
    ),
    errorMessage: (saveFailure ?? writeError)?.message ?? null,
    isSaving: save.isRunning,
    guard,
    leaveEditor,
    updateFields: (fields) => void updateFields(fields),
    saveAndLeave() {
      guard.cancelLeave();
      setEditedFieldNames([]);
      void save.run(() => store.dispatch(saveDraft(id)), leaveEditor);
    },
    discardAndLeave() {
      // If the write fails, the draft stays and is offered again, so leaving need not wait.
      void store.dispatch(discardDraft(id));
      guard.confirmLeave();
    },
  };
}
