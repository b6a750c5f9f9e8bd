import type { RecordType } from '../../src/api/sync-api';
import { selectUnsyncedCount, type RootState } from '../../src/state';
import { listRecords, RECORD_TYPES } from '../../src/state/tables';
import { OPERATOR } from '../builders';
import type { FakeFault } from '../fake-sync-server';
import { createSignedInApp, killAndRelaunch, signInAs } from '../signed-in-app';
import { performAction, PROCEDURE, type Simulation } from './actions';
import { createRandom } from '../random';

const STEP_COUNT = 60;
const FAULTS: readonly FakeFault[] = [
  'drop_request',
  'drop_response',
  'drop_response',
  'timeout',
  'proxy_page',
  'server_error',
  'unauthorized',
];

const PHONE_ONLY_FIELDS = ['sync_state', 'retry_count', 'sync_error', 'synced_at'];
const PHONE_ONLY_PHOTO_FIELDS = ['width', 'height', 'order', 'remote_key'];

type RecordsById = Record<string, object>;

interface ScheduleResult {
  phoneRecords: RecordsById;
  serverRecords: RecordsById;
  /** What the operator last saved for each record, tracked outside the store. */
  savedTexts: Record<string, string>;
  serverTexts: Record<string, unknown>;
  unsyncedCount: number;
  orphanFileCount: number;
}

/** Runs random actions under random faults, then stops the faults and syncs once. */
export async function runSchedule(seed: number): Promise<ScheduleResult> {
  const random = createRandom(seed);
  const simulation: Simulation = {
    app: await createSignedInApp({ procedures: [PROCEDURE] }),
    random,
    savedTexts: new Map(),
  };
  const { services } = simulation.app;
  const { server } = services;

  const pickFault = (): FakeFault | undefined =>
    random.isTrue(0.2) ? random.pick(FAULTS) : undefined;

  // Each request stays in flight until a step releases it, so actions interleave with passes.
  const requestsInFlight: (() => void)[] = [];
  const delayRequest = async (): Promise<FakeFault | undefined> => {
    await new Promise<void>((resolve) => requestsInFlight.push(resolve));
    return pickFault();
  };
  server.intercept = delayRequest;

  /** Launch and sign-in wait for their pass, so nothing delays it. Only signing in must succeed. */
  async function reopenApp(reopen: () => Promise<Simulation['app']>): Promise<void> {
    services.databaseFiles.cancelWriteFailure();
    server.intercept = ({ token }) => (token === null ? undefined : pickFault());
    simulation.app = await reopen();
    server.intercept = delayRequest;
  }

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const roll = random.getFraction();
    if (roll < 0.03) await reopenApp(() => killAndRelaunch(simulation.app));
    else if (roll < 0.04) server.expireSessions();
    else if (roll < 0.06) await reopenApp(() => signInAs(simulation.app, OPERATOR));
    else if (roll < 0.09) services.databaseFiles.failNextWrite();
    else if (roll < 0.12) services.clock.advance(6 * 60 * 1000);
    else if (roll < 0.24) void simulation.app.account.sync.syncNow();
    else await performAction(simulation);

    for (let count = random.getInteger(5); count > 0; count -= 1) {
      await flushMicrotasks();
      requestsInFlight.shift()?.();
    }
    await flushMicrotasks();
  }

  server.intercept = () => undefined;
  services.databaseFiles.cancelWriteFailure();
  const app = await signInAs(await killAndRelaunch(simulation.app), OPERATOR);
  await app.account.sync.syncNow();
  await app.session.close();

  const state = app.getState();
  const serverRecords = RECORD_TYPES.flatMap((type) => server.getRecords(type));
  const draftPhotoIds = Object.values(state.drafts).flatMap(({ photos }) =>
    photos.map(({ id }) => id),
  );
  const photoIds = new Set([...Object.keys(state.photos), ...draftPhotoIds]);
  const result = {
    phoneRecords: Object.fromEntries(
      RECORD_TYPES.flatMap((type) => listUploadedFields(state, type)),
    ),
    serverRecords: Object.fromEntries(serverRecords.map((record) => [record.id, record])),
    savedTexts: Object.fromEntries(simulation.savedTexts),
    serverTexts: Object.fromEntries(
      serverRecords
        .map((record) => [record.id, record.value ?? record.title ?? record.text])
        .filter(([, text]) => text !== undefined),
    ),
    unsyncedCount: selectUnsyncedCount(state) + Object.keys(state.deletions).length,
    orphanFileCount: services.photoFiles.listFiles().length - photoIds.size,
  };
  for (const fileName of services.databaseFiles.listFileNames()) {
    await services.databaseFiles.delete(fileName);
  }
  return result;
}

function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

function listUploadedFields(state: RootState, type: RecordType): [string, object][] {
  const omittedFields = [...PHONE_ONLY_FIELDS, ...PHONE_ONLY_PHOTO_FIELDS];
  return listRecords(state, type).map((record) => {
    const fields = Object.entries(record).filter(([name]) => !omittedFields.includes(name));
    return [record.id, { ...Object.fromEntries(fields), user_id: OPERATOR.id }];
  });
}
