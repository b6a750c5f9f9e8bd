import { randomUUID } from 'node:crypto';

import type { Queryable } from '@gaugewalk/server/database/database';
import { assets, users } from '@gaugewalk/server/database/schema/index';
import { publishProcedure, type TaskContent } from '@gaugewalk/server/features/procedures/publish';

import { SUPERVISOR } from '../support';

export const LONG_CONTENT_NODE = {
  procedureTitle: 'Annual survey',
  nodeTitle: 'Standby feed pump and its suction strainer, lower basement',
  tagCode: 'P-12',
};
export const LONG_CHOICE = 'Cracked, with product weeping from the lower flange onto the plinth';

const PROMPT_SUFFIX =
  ' on the north side of the standby pump, after the bypass has been closed for five minutes and the control room has confirmed steady flow';
const INSTRUCTIONS =
  'Keep clear of the shaft. Ask the control room to change over to the duty pump, close the suction and discharge valves, hang a danger tag on each, and stay until the shift supervisor has seen the pump and signed the permit.';

function buildTask(prompt: string, overrides: Partial<TaskContent>): TaskContent {
  return {
    id: randomUUID(),
    prompt: `${prompt}${PROMPT_SUFFIX}`,
    input_type: 'number',
    unit: null,
    min: null,
    max: null,
    choices: null,
    required: true,
    out_of_limit_instructions: INSTRUCTIONS,
    abnormal_values: [],
    visibility_condition: null,
    ...overrides,
  };
}

/** Publishes one node that has a task of each input type, all with long text. */
export function publishLongContentProcedure(database: Queryable): Promise<void> {
  const tasks = [
    buildTask('Read the totalizer', { unit: 'standard m³/h', min: -1250.75, max: 9850000.5 }),
    buildTask('Check that the guard is secure', {
      input_type: 'boolean',
      abnormal_values: ['false'],
    }),
    buildTask('Inspect the casing', {
      input_type: 'choice',
      choices: ['Sound', 'Surface rust', 'Pitted', 'Paint blistered', LONG_CHOICE],
      abnormal_values: [LONG_CHOICE],
    }),
    buildTask('Scan the nameplate', { input_type: 'scan' }),
    buildTask('Describe the noise', { input_type: 'text' }),
  ];
  return publishSingleNodeProcedure(database, LONG_CONTENT_NODE, tasks);
}

export async function publishSingleNodeProcedure(
  database: Queryable,
  { procedureTitle, nodeTitle, tagCode }: typeof LONG_CONTENT_NODE,
  tasks: TaskContent[],
): Promise<void> {
  const author = (await database.select().from(users)).find(
    (user) => user.email === SUPERVISOR.email,
  );
  const asset = (await database.select().from(assets)).find(({ tag_code }) => tag_code === tagCode);
  if (!author || !asset) throw new Error(`The demo supervisor or the asset ${tagCode} is missing.`);

  const node = {
    id: randomUUID(),
    asset_id: asset.id,
    tag_code: asset.tag_code,
    title: nodeTitle,
    tasks,
  };
  const content = {
    id: randomUUID(),
    code: 'PR-990',
    title: procedureTitle,
    description: '',
    schedule: null,
    retired: false,
    nodes: [node],
  };
  await publishProcedure(database, author, content, new Date());
}
