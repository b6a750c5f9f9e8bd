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
  saveDraft,
  selectDraft,
  updateDraft,
} from '../../state';

/**
 * Saving or deleting removes a value from the state before the write is durable, and a failed write
 * restores it. Returns the last defined `value`, so that the screen stays mounted in between.
 */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

export function useDraft<Type extends DraftType>(type: Type, id: string): Draft<Type> | undefined {
  return useLastDefined(useAppSelector((state) => selectDraft(state, type, id)));
}

interface DraftEditorOptions {
  /** False discards the draft on leaving, without a question. */
  hasChanges: boolean;
  /** True keeps the changes as a draft on leaving, instead of asking. */
  keepsDraft?: boolean;
}

export interface DraftEditor<Type extends DraftType> {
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

/** The life cycle of an editor screen. While it is open, automatic sync holds back its record. */
export function useDraftEditor<Type extends DraftType>(
  { id }: Draft<Type>,
  { hasChanges, keepsDraft = false }: DraftEditorOptions,
): DraftEditor<Type> {
  const { store, sync } = useAccount();
  const navigation = useNavigation();
  const save = useCommand();
  const [writeError, setWriteError] = useState<CommandError | null>(null);
  const [editedFieldNames, setEditedFieldNames] = useState<string[]>([]);
  const guard = useLeaveGuard(hasChanges && (!keepsDraft || writeError !== null));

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
