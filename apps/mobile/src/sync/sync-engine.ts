import type {
  PhotoSize,
  PhotoSource,
  RecordType,
  ServerConnection,
  SyncApi,
} from '../api/sync-api';
import type { Services, Unsubscribe } from '../device/services';
import { selectNodeProgress } from '../state/selectors/runs';
import type { SyncOutcome, SyncTrigger } from '../state/sync-status';
import { createTaskQueue } from '../storage/task-queue';
import { createHolds, needsImmediateUpload } from './holds';
import { runPass, type PassPlan } from './pass';
import type { SyncDependencies } from './pass-context';
import { startScheduler } from './scheduler';

/** What screens can ask of sync. None of the promises rejects. */
export interface SyncControls {
  /** Uploads everything, held or not, then downloads. */
  syncNow(): Promise<SyncOutcome>;
  downloadLatest(): Promise<SyncOutcome>;
  retryItem(type: RecordType, id: string): Promise<SyncOutcome>;
  /** Keeps the node's results out of automatic passes until the returned function is called. */
  holdNode(runId: string, nodeId: string): Unsubscribe;
  holdRecord(recordId: string): Unsubscribe;
  /** Resolves when no pass is running or waiting. */
  waitUntilIdle(): Promise<void>;
}

export interface SyncEngine {
  controls: SyncControls;
  getRemotePhotoSource(id: string, size: PhotoSize): PhotoSource;
  /** Aborts the running pass, and starts an automatic one on the new connection. */
  connect(connection: ServerConnection): void;
  /** Aborts the running pass, and resolves when it has ended. */
  stop(): Promise<void>;
}

interface Client {
  api: SyncApi;
  abortController: AbortController;
  hasToken: boolean;
}

export function startSyncEngine(
  dependencies: SyncDependencies,
  services: Pick<Services, 'appLifecycle' | 'clock' | 'connectivity' | 'createSyncApi'>,
  initialConnection: ServerConnection,
): SyncEngine {
  const { store } = dependencies;
  const holds = createHolds();
  const enqueue = createTaskQueue();
  const waitingPasses = new Map<string, Promise<SyncOutcome>>();
  const unfinishedPasses = new Set<Promise<SyncOutcome>>();
  let client = createClient(initialConnection);

  function createClient(connection: ServerConnection): Client {
    const abortController = new AbortController();
    const api = services.createSyncApi({ ...connection, signal: abortController.signal });
    return { api, abortController, hasToken: connection.token !== null };
  }

  /** Requests with the same `key` that arrive before the pass starts share that pass. */
  function enqueuePass(
    trigger: SyncTrigger,
    plan: Omit<PassPlan, 'hasToken'>,
    key: string = trigger,
  ): Promise<SyncOutcome> {
    const waitingPass = waitingPasses.get(key);
    if (waitingPass) return waitingPass;

    const pass: Promise<SyncOutcome> = enqueue(async () => {
      waitingPasses.delete(key);
      const { api, abortController, hasToken } = client;
      const counts = { uploadedCount: 0, failedCount: 0, updatedProcedureCount: 0 };
      const context = {
        ...dependencies,
        api,
        signal: abortController.signal,
        trigger,
        counts,
        isAnotherPassWaiting: () => waitingPasses.size > 0,
      };
      const outcome = await runPass(context, { ...plan, hasToken });
      scheduler.scheduleNextPass(outcome);
      unfinishedPasses.delete(pass);
      return outcome;
    });
    waitingPasses.set(key, pass);
    unfinishedPasses.add(pass);
    return pass;
  }

  function startAutomaticPass(): void {
    if (client.abortController.signal.aborted) return;
    void enqueuePass('automatic', {
      uploadFilter: (state, _type, id) => !holds.isHeld(state, id, services.clock.now()),
      downloads: true,
    });
  }

  function holdNode(runId: string, nodeId: string): Unsubscribe {
    const releaseHold = holds.holdNode(runId, nodeId);
    return () => {
      releaseHold();
      const isFinished = selectNodeProgress(store.getState(), runId, nodeId)?.blockingCount === 0;
      if (isFinished) startAutomaticPass();
    };
  }

  /** The pass that a save requests can run while the editor still holds the record. */
  function holdRecord(recordId: string): Unsubscribe {
    const releaseHold = holds.holdRecord(recordId);
    return () => {
      releaseHold();
      if (needsImmediateUpload(store.getState(), recordId)) startAutomaticPass();
    };
  }

  async function waitUntilIdle(): Promise<void> {
    while (unfinishedPasses.size > 0) await Promise.all(unfinishedPasses);
  }

  const scheduler = startScheduler(store, services, startAutomaticPass);
  startAutomaticPass();

  return {
    controls: {
      syncNow: () => enqueuePass('sync_now', { uploadFilter: () => true, downloads: true }),
      downloadLatest: () => enqueuePass('download_latest', { uploadFilter: null, downloads: true }),
      retryItem: (type, id) =>
        enqueuePass(
          'retry',
          {
            uploadFilter: (_state, recordType, recordId) => recordType === type && recordId === id,
            downloads: false,
          },
          id,
        ),
      holdNode,
      holdRecord,
      waitUntilIdle,
    },
    getRemotePhotoSource: (id, size) => client.api.getPhotoSource(id, size),
    connect(connection) {
      client.abortController.abort();
      client = createClient(connection);
      startAutomaticPass();
    },
    stop() {
      scheduler.stop();
      client.abortController.abort();
      return waitUntilIdle();
    },
  };
}
