import type { Phone } from './phone';

/** Starts a run from Procedures and stays on Procedure detail. */
export async function startRun(phone: Phone, procedureTitle: string): Promise<void> {
  await phone.getField('Search procedures').fill(procedureTitle);
  await phone.tap(new RegExp(`^${procedureTitle}`));
  await phone.tap('Start run');
  await phone.getButton('Summary').waitFor();
}

/** Starts a run from Procedures and unlocks one node with the camera, which opens Task entry. */
export async function openNode(
  phone: Phone,
  node: { procedureTitle: string; nodeTitle: string; tagCode: string },
): Promise<void> {
  await startRun(phone, node.procedureTitle);
  await phone.tap(new RegExp(`^${node.nodeTitle}`));
  await phone.scanWithCamera(node.tagCode);
  await phone.page.waitForURL(/\/nodes\//);
}

/** Types a reading on Task entry's keypad. */
export async function typeReading(phone: Phone, reading: string): Promise<void> {
  for (const key of reading) await phone.tap(key === '.' ? 'Decimal point' : key);
}

/** Reads the run's id from the URL of Scan, Task entry or Run summary. */
export function getRunId(phone: Phone): string | undefined {
  return /\/runs\/([^/]+)/.exec(phone.page.url())?.[1];
}

/** Leaves Procedure detail, downloads the latest procedures, and opens it again. */
export async function downloadAndReopen(phone: Phone, procedureTitle: string): Promise<void> {
  await phone.tap('Back');
  await phone.tap('Download latest');
  await phone.tap(new RegExp(`^${procedureTitle}`));
}

export async function downloadProcedures(phone: Phone): Promise<void> {
  await phone.tap('Download latest');
  await phone.getText(/procedures? downloaded$|^Procedures are up to date$/).waitFor();
}
