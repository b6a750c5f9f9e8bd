import { type DevServer, startDevServer } from '../../dev/server/start-dev-server';
import { createTestDatabase } from '@gaugewalk/server/test/test-database';
import { test as baseTest, expect, type Page } from '@playwright/test';
import pg from 'pg';

import { SUPERVISOR } from './accounts';
import { BrowserMonitor } from './browser-monitor';
import { Phone } from './phone';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const CONSOLE_VIEWPORT = { width: 1360, height: 860 };

interface Fixtures {
  /** With `test.use({ hasDemoSite: false })` the database is migrated and has no site. */
  hasDemoSite: boolean;
  databaseUrl: string;
  server: DevServer;
  /** Runs a statement in this test's database and returns its rows. */
  runSql<Row extends pg.QueryResultRow>(statement: string, parameters?: unknown[]): Promise<Row[]>;
  browserMonitor: BrowserMonitor;
  /** Launches the app on another phone, with storage of its own. */
  createPhone(): Promise<Phone>;
  /** A fresh install, open at Sign-in. */
  phone: Phone;
  /** The console, signed in as the supervisor. The built-in `page` is signed out. */
  consolePage: Page;
}

function getPreviewUrl(): string {
  if (!process.env.PREVIEW_URL) throw new Error('The global setup has not set PREVIEW_URL.');
  return process.env.PREVIEW_URL;
}

export const test = baseTest.extend<Fixtures>({
  hasDemoSite: [true, { option: true }],
  viewport: CONSOLE_VIEWPORT,

  async databaseUrl({ hasDemoSite }, provide) {
    const templateName = hasDemoSite ? process.env.E2E_TEMPLATE_DATABASE : undefined;
    const database = await createTestDatabase({ templateName });
    await provide(database.url);
    await database.drop();
  },

  async server({ databaseUrl }, provide) {
    const server = await startDevServer({
      databaseUrl,
      port: 0,
      loadDemoData: false,
      consoleDirectory: process.env.E2E_CONSOLE_DIRECTORY,
    });
    await provide(server);
    await server.close();
  },

  async baseURL({ server }, provide) {
    await provide(server.url);
  },

  async runSql({ databaseUrl }, provide) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await provide(
      async (statement, parameters) => (await client.query(statement, parameters)).rows,
    );
    await client.end();
  },

  async browserMonitor({ server }, provide) {
    const monitor = new BrowserMonitor([server.url, getPreviewUrl()]);
    await provide(monitor);
    expect(monitor.getUnexpectedProblems(), 'unexpected problems in the browser').toEqual([]);
  },

  async context({ context, browserMonitor }, provide) {
    await browserMonitor.watchContext(context);
    await provide(context);
    await context.close();
  },

  async createPhone({ browser, browserMonitor, server }, provide) {
    const phones: Phone[] = [];
    await provide(async () => {
      const context = await browser.newContext({ viewport: PHONE_VIEWPORT });
      await browserMonitor.watchContext(context);
      // When PREVIEW_URL is a running Metro, an edit must not reload the app under test.
      await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
      const phone = new Phone(await context.newPage(), getPreviewUrl(), server.url);
      phones.push(phone);
      await phone.open();
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
  },

  async phone({ createPhone }, provide) {
    await provide(await createPhone());
  },

  async consolePage({ page }, provide) {
    const { email, password } = SUPERVISOR;
    const response = await page.request.post('/console/api/session', { data: { email, password } });
    await expect(response).toBeOK();
    await page.goto('/console/');
    await provide(page);
  },
});
