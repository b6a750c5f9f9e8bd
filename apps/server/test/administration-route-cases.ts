import { eq } from 'drizzle-orm';

import { assets, users } from '../src/database/schema';
import { createAsset } from '../src/features/assets/queries';
import type { RouteCase } from './console-route-cases';
import { TEST_TIME } from './fake-clock';
import { createJpeg, seedUser, TEST_PASSWORD } from './seed';

const ASSET_INPUT = { tag_code: 'T-1', name: 'Tank', type: '', location: '', attributes: {} };

function buildUserProfile() {
  return { display_name: 'New', email: `${crypto.randomUUID()}@example.com`, role: 'operator' };
}

export const ADMINISTRATION_ROUTE_CASES: Record<string, RouteCase> = {
  'GET /photos/:id': {
    prepare: async ({ operator }) => {
      const photo = { id: crypto.randomUUID(), parent_type: 'log', parent_id: crypto.randomUUID() };
      await operator.uploadPhoto(photo, await createJpeg());
      return { params: { id: photo.id } };
    },
  },
  'GET /assets': {},
  'POST /assets': { prepare: () => ({ payload: ASSET_INPUT }) },
  'GET /assets/:id': { prepare: ({ asset }) => ({ params: { id: asset.id } }) },
  'PUT /assets/:id': {
    prepare: async ({ supervisor }, { database }) => ({
      params: { id: (await createAsset(database, supervisor, ASSET_INPUT)).id },
      payload: { ...ASSET_INPUT, name: 'Day tank', previous: ASSET_INPUT },
    }),
  },
  'POST /assets/:id/retire': {
    prepare: async ({ supervisor }, { database }) => ({
      params: { id: (await createAsset(database, supervisor, ASSET_INPUT)).id },
    }),
  },
  'POST /assets/:id/restore': {
    prepare: async ({ asset }, { database }) => {
      await database.update(assets).set({ retired: true }).where(eq(assets.id, asset.id));
      return { params: { id: asset.id } };
    },
  },
  'GET /labels': {
    prepare: ({ procedure }) => ({ query: { procedure_id: procedure.id } }),
    otherSiteStatus: 404,
  },
  'GET /users': {},
  'POST /users': {
    prepare: () => ({ payload: { ...buildUserProfile(), password: TEST_PASSWORD } }),
  },
  'PUT /users/:id': {
    prepare: ({ operator }) => ({ params: { id: operator.id }, payload: buildUserProfile() }),
  },
  'PUT /users/:id/password': {
    prepare: ({ operator }) => ({
      params: { id: operator.id },
      payload: { password: TEST_PASSWORD },
    }),
  },
  'POST /users/:id/deactivate': { prepare: ({ operator }) => ({ params: { id: operator.id } }) },
  'POST /users/:id/reactivate': {
    prepare: async ({ site }, testServer) => {
      const { id } = await seedUser(testServer, site.id);
      await testServer.database
        .update(users)
        .set({ deactivated_at: TEST_TIME })
        .where(eq(users.id, id));
      return { params: { id } };
    },
  },
  'PUT /site': { prepare: () => ({ payload: { name: 'Renamed', time_zone: 'Asia/Tokyo' } }) },
  'PUT /password': {
    prepare: () => ({ payload: { current_password: TEST_PASSWORD, new_password: TEST_PASSWORD } }),
  },
  'GET /audit-log': {},
};
