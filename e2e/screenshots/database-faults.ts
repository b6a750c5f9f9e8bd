import type { Phone } from '../support';

// The browser build of expo-sqlite sends each statement to a worker, where these faults intercept it.

interface WorkerMessage {
  type: string;
  data: { source?: string; bindParams?: Record<string, unknown> };
}

/** Makes each later write fail. */
export async function simulateFullDisk(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message: WorkerMessage) {
      if (message.type === 'run') throw new Error('Simulated failure: database or disk is full');
      postMessage.call(this, message);
    };
  });
}

/** Until the next restart, each statement that contains `sql` fails or never returns. */
export async function interceptStatements(
  phone: Phone,
  sql: string,
  fault: 'fail' | 'hang',
): Promise<void> {
  await phone.page.evaluate(
    (options) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message: WorkerMessage) {
        if (!message.data.source?.includes(options.sql)) postMessage.call(this, message);
        else if (options.fault === 'fail') throw new Error('Simulated failure: disk I/O error');
      };
    },
    { sql, fault },
  );
}

/** Stores each later procedure of this `version` as invalid JSON, which the next launch finds. */
export async function corruptProcedureWrites(phone: Phone, version: number): Promise<void> {
  await phone.page.evaluate((corruptVersion) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message: WorkerMessage) {
      const parameters = message.data.bindParams;
      if (parameters?.[0] === 'procedures') {
        const records: Record<string, { version: number }> = JSON.parse(String(parameters[1]));
        const entries = Object.entries(records).map(([key, record]) => [
          key,
          record.version === corruptVersion ? '{' : record,
        ]);
        parameters[1] = JSON.stringify(Object.fromEntries(entries));
      }
      postMessage.call(this, message);
    };
  }, version);
}
