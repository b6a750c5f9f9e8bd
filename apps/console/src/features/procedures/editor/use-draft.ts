import { type Asset, indexById, type Procedure } from '@gaugewalk/domain';
import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import { diffDrafts, type Change } from '@gaugewalk/domain/console/procedure-diff';
import type { ProcedureDraft } from '@gaugewalk/domain/console/procedure-draft';
import { mergeDrafts } from '@gaugewalk/domain/console/procedure-merge';
import {
  procedureStateSchema,
  savedDraftSchema,
  type ProcedureState,
} from '@gaugewalk/domain/console/procedures';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';

import { hasErrorCode, requestJson } from '../../../api/client';
import { useSessionState } from '../../../session/session-context';

const AUTOSAVE_DELAY_MS = 700;
const RETRY_DELAY_MS = 4000;

type Resolution = 'merge' | 'local' | 'remote';

export interface DraftConflict {
  authorName: string | undefined;
  remoteChanges: Change[];
  localChanges: Change[];
  resolve: (resolution: Resolution) => void;
}

export interface Draft {
  id: string;
  content: ProcedureDraft;
  setContent: Dispatch<SetStateAction<ProcedureDraft>>;
  assets: Asset[];
  addAssets: (assets: Asset[]) => void;
  published: Procedure | null;
  /** The revision that the server last confirmed. */
  revision: string;
  hasDraft: boolean;
  isCodeTaken: boolean;
  hasUnsavedChanges: boolean;
  saveError: Error | null;
  conflict: DraftConflict | null;
  /** Rebases onto the server's current state, or opens a conflict if someone changed the draft. */
  refresh: () => Promise<void>;
  /** Moves the content to a new procedure, after someone deleted this one. Returns its id. */
  recreate: () => Promise<string>;
}

export function fetchProcedureState(id: string): Promise<ProcedureState> {
  return requestJson(procedureStateSchema, 'GET', `/procedures/${id}`);
}

/** Holds the content being edited and saves it, one request at a time. */
export function useDraft(initialState: ProcedureState): Draft {
  const [saved, setSaved] = useState(initialState);
  const [content, setContent] = useState(initialState.content);
  const [assets, setAssets] = useState(initialState.assets);
  const [remote, setRemote] = useState<ProcedureState | null>(null);
  const [saveError, setSaveError] = useState<Error | null>(null);
  const { isExpired } = useSessionState();
  const { id } = saved;
  const hasUnsavedChanges = content !== saved.content;

  function addAssets(newAssets: Asset[]): void {
    setAssets((current) => [...indexById([...current, ...newAssets]).values()]);
  }

  function rebaseOnto(state: ProcedureState, resolution: Resolution): void {
    setContent((local) => {
      if (resolution === 'local') return local;
      if (resolution === 'remote' || local === saved.content) return state.content;
      return mergeDrafts(saved.content, local, state.content);
    });
    setSaved(state);
    setRemote(null);
  }

  async function refresh(): Promise<void> {
    const state = await fetchProcedureState(id);
    addAssets(state.assets);
    // Retiring a procedure or retagging an asset changes the revision but not the content.
    const isUnchanged =
      diffDrafts({ content: saved.content, assets: state.assets }, state).length === 0;
    if (isUnchanged) rebaseOnto(state, 'merge');
    else setRemote(state);
  }

  async function recreate(): Promise<string> {
    const created = await requestJson(idParamsSchema, 'POST', '/procedures', {
      code: content.code,
      title: content.title,
    });
    setSaved(await fetchProcedureState(created.id));
    setSaveError(null);
    return created.id;
  }

  async function saveContent(sentContent: ProcedureDraft): Promise<void> {
    const body = { revision: saved.revision, content: sentContent };
    try {
      const response = await requestJson(savedDraftSchema, 'PUT', `/procedures/${id}/draft`, body);
      setSaved({ ...saved, ...response, content: sentContent });
    } catch (error) {
      if (!hasErrorCode(error, 'draft_conflict')) throw error;
      await refresh();
    }
  }

  const saveMutation = useMutation({
    mutationFn: saveContent,
    onSettled: (_data, error) => setSaveError(error),
    meta: { skipInvalidation: true },
  });

  // A request without a response may have been stored, so it is repeated before any newer one.
  const startSave = useEffectEvent(() =>
    saveMutation.mutate(
      (hasErrorCode(saveError, 'unreachable') && saveMutation.variables) || content,
    ),
  );
  // While `isExpired`, the session cookie may belong to another user.
  const shouldSave = hasUnsavedChanges && !saveMutation.isPending && remote === null && !isExpired;
  useEffect(() => {
    if (!shouldSave) return;
    const timeoutId = setTimeout(startSave, saveError ? RETRY_DELAY_MS : AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [shouldSave, content, saveError, saved]);

  const base = { content: saved.content, assets };
  return {
    id,
    content,
    setContent,
    assets,
    addAssets,
    published: saved.published,
    revision: saved.revision,
    hasDraft: saved.has_draft,
    isCodeTaken: saved.is_code_taken && saved.content.code === content.code,
    hasUnsavedChanges,
    saveError,
    conflict: remote && {
      authorName: remote.last_edit?.author_name,
      remoteChanges: diffDrafts(base, remote),
      localChanges: diffDrafts(base, { content, assets }),
      resolve: (resolution) => rebaseOnto(remote, resolution),
    },
    refresh,
    recreate,
  };
}
