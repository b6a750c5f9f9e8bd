import type { Procedure } from '@gaugewalk/domain';
import { buildResult } from '@gaugewalk/server/test/builders';
import { type APIRequestContext, expect } from '@playwright/test';

import { OPERATOR } from './accounts';

type ResultUpload = ReturnType<typeof buildResult>;

interface OperatorClient {
  procedure: Procedure;
  upload<Upload extends { id: string }>(collection: string, data: Upload): Promise<Upload>;
  /** Uploads a result of the procedure's first task. */
  uploadReading(overrides: Partial<ResultUpload>): Promise<ResultUpload>;
}

/** Signs in to the sync API as the operator, for tests that need records but no phone. */
export async function connectOperator(
  request: APIRequestContext,
  procedureCode: string,
): Promise<OperatorClient> {
  const { email, password } = OPERATOR;
  const { token } = await (await request.post('/auth/login', { data: { email, password } })).json();
  const headers = { authorization: `Bearer ${token}` };
  const { items } = await (await request.get('/procedures', { headers })).json();
  const procedure = (items as Procedure[]).find(({ code }) => code === procedureCode);
  const task = procedure?.nodes[0]?.tasks[0];
  if (!procedure || !task) throw new Error(`No procedure with code ${procedureCode} has a task.`);

  const upload: OperatorClient['upload'] = async (collection, data) => {
    await expect(await request.put(`/${collection}/${data.id}`, { data, headers })).toBeOK();
    return data;
  };
  return {
    procedure,
    upload,
    uploadReading: (overrides) =>
      upload(
        'results',
        buildResult(task, {
          procedure_version: procedure.version,
          recorded_at: new Date().toISOString(),
          ...overrides,
        }),
      ),
  };
}
