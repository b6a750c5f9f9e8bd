import { randomUUID } from 'node:crypto';

import type { Asset, Procedure, Role, User } from '@gaugewalk/domain';
import type { LightMyRequestResponse } from 'fastify';
import sharp from 'sharp';

import { runTransaction } from '../src/database/database';
import { createAsset } from '../src/features/assets/queries';
import {
  type ProcedureContent,
  publishProcedure,
  type TaskContent,
} from '../src/features/procedures/publish';
import { createSession } from '../src/features/sessions/queries';
import { createSite, type SiteSettings } from '../src/features/sites/queries';
import { createUser } from '../src/features/users/queries';
import { buildNode, buildProcedureContent, buildTask } from './builders';
import type { TestServer } from './test-server';

export const TEST_PASSWORD = 'test-only-passphrase';

type Response = Promise<LightMyRequestResponse>;

/** A signed-in user, with a client for the sync API. */
export interface TestUser extends User {
  token: string;
  get(url: string): Response;
  put(url: string, payload: object, headers?: Record<string, string>): Response;
  delete(url: string): Response;
  /** `PUT /{collection}/{record.id}` */
  upload(collection: string, record: { id: string }): Response;
  uploadPhoto(
    photo: { id: string; parent_type: string; parent_id: string },
    content: Buffer,
  ): Response;
}

export interface TestSite {
  site: SiteSettings;
  supervisor: TestUser;
  operator: TestUser;
  asset: Asset;
  /** Version 1, with one node that holds `task`. */
  procedure: Procedure;
  task: TaskContent;
  publish(content: ProcedureContent): Promise<Procedure>;
}

export function createJpeg(width = 800, height = 600): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

export function buildPhotoForm(
  parent: { parent_type: string; parent_id: string },
  content: Buffer,
): FormData {
  const form = new FormData();
  form.append('parent_type', parent.parent_type);
  form.append('parent_id', parent.parent_id);
  form.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export async function seedUser(
  { server, database, clock }: TestServer,
  siteId: string,
  role: Role = 'operator',
): Promise<TestUser> {
  const user = await createUser(
    database,
    { id: null, site_id: siteId },
    {
      email: `${role}-${randomUUID()}@example.com`,
      display_name: `Test ${role}`,
      role,
      password: TEST_PASSWORD,
    },
  );
  const { token } = await createSession(database, user, clock.now());
  const headers = { authorization: `Bearer ${token}` };
  const put: TestUser['put'] = (url, payload, extraHeaders) =>
    server.inject({ method: 'PUT', url, payload, headers: { ...headers, ...extraHeaders } });

  return {
    ...user,
    token,
    put,
    get: (url) => server.inject({ url, headers }),
    delete: (url) => server.inject({ method: 'DELETE', url, headers }),
    upload: (collection, record) => put(`/${collection}/${record.id}`, record),
    uploadPhoto: (photo, content) => put(`/photos/${photo.id}`, buildPhotoForm(photo, content)),
  };
}

export async function seedSite(testServer: TestServer): Promise<TestSite> {
  const { database, clock } = testServer;
  const site = await createSite(database, { name: 'Test plant', time_zone: 'Europe/Berlin' });
  const supervisor = await seedUser(testServer, site.id, 'supervisor');
  const operator = await seedUser(testServer, site.id);
  const asset = await createAsset(database, supervisor, {
    tag_code: 'P-12',
    name: 'Feed pump',
    type: 'Pump',
    location: 'Pump house',
  });
  const publish: TestSite['publish'] = (content) =>
    runTransaction(database, (transaction) =>
      publishProcedure(transaction, supervisor, content, clock.now()),
    );
  const task = buildTask();
  const procedure = await publish(buildProcedureContent([buildNode(asset, [task])]));
  return { site, supervisor, operator, asset, procedure, task, publish };
}
