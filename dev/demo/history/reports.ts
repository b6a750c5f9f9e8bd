import type { LogCategory, PhotoParentType } from '@gaugewalk/domain';

import { createAssetId } from '../catalogue/assets';
import { createDemoId } from '../demo-id';
import {
  buildUploadColumns,
  formatTimestamp,
  getOperatorOnShift,
  HOUR_MS,
  type HistoryContext,
  type HistoryRows,
  type PhotoSubject,
} from './context';
import type { RequestDefinition } from './incidents';

const REVIEW_DELAY_MS = 3 * HOUR_MS;

/** Requests that were raised outside a round. */
const STANDALONE_REQUESTS: (RequestDefinition & { hoursAgo: number; tagCode: string })[] = [
  {
    hoursAgo: 5.2,
    tagCode: 'B-1',
    title: 'Steam leak at the crown valve',
    description: 'Visible plume from the gland. The platform is taped off.',
    priority: 'urgent',
    review: { status: 'accepted', comment: 'Fitter called out. Keep the platform closed.' },
  },
  {
    hoursAgo: 27.4,
    tagCode: 'AHU-1',
    title: 'Belt squeals on start',
    description: 'Stops after about ten seconds. The belt looks glazed.',
    priority: 'low',
  },
  {
    hoursAgo: 52.7,
    tagCode: 'VLV-7',
    title: 'Bypass valve passes when closed',
    description: 'The line downstream stays warm with the valve shut.',
    priority: 'medium',
    photoSubjects: ['high_gauge'],
    review: { status: 'accepted', comment: 'Planned for the next outage.' },
  },
  {
    hoursAgo: 171.3,
    tagCode: 'TK-1',
    title: 'Repaint the tank ladder',
    description: 'Surface rust on the lower rungs.',
    priority: 'low',
    review: { status: 'rejected', comment: 'Already part of the painting contract.' },
  },
  {
    hoursAgo: 410.6,
    tagCode: 'G-1',
    title: 'Coolant heater not working',
    description: 'The block is cold to the touch on standby.',
    priority: 'medium',
    review: { status: 'done', comment: 'Heater element replaced.' },
  },
];

type LogRow = [
  hoursAgo: number,
  category: LogCategory,
  text: string,
  tagCode?: string,
  photoSubject?: PhotoSubject,
];

const LOG_ROWS: LogRow[] = [
  [
    1.3,
    'shift',
    'Both feed pumps on line. The bearing on pump 12 is running warmer each round, so keep an eye on it.',
    'P-12',
  ],
  [
    5.4,
    'safety',
    'Steam leak at the crown valve. The top platform is taped off until the fitter has been.',
    'B-1',
  ],
  [
    8.7,
    'observation',
    'Small puddle under the filter outlet flange. Mopped up and marked.',
    'SF-1',
    'dripping_flange',
  ],
  [10.9, 'shift', 'Boiler 1 carried the load all shift. Boiler 2 is on warm standby.'],
  [23.2, 'shift', 'Caustic delivery of 8 m³ completed without a spill.', 'TK-2'],
  [31.6, 'other', 'The spare scanner battery is on charge in the control room.'],
  [47.1, 'shift', 'Quiet shift. Softener regenerated on schedule.', 'WS-1'],
  [
    98.5,
    'safety',
    'Pallets were blocking the eyewash station. Moved them and told the stores.',
    'EW-1',
  ],
  [150.8, 'observation', 'More foam than usual in the basin after biocide dosing.', 'CB-1'],
  [290.4, 'other', 'Insurance inspector witnessed the safety valve test.', 'B-1'],
];

export function addStandaloneReports(context: HistoryContext, rows: HistoryRows): void {
  const nowMs = context.now.getTime();
  for (const { hoursAgo, tagCode, ...request } of STANDALONE_REQUESTS) {
    addRequest(
      context,
      rows,
      request,
      { asset_id: createAssetId(tagCode) },
      nowMs - hoursAgo * HOUR_MS,
    );
  }
  for (const [hoursAgo, category, text, tagCode, photoSubject] of LOG_ROWS) {
    const createdMs = nowMs - hoursAgo * HOUR_MS;
    const photoSubjects = photoSubject ? [photoSubject] : [];
    const log = {
      id: createDemoId('log', text),
      ...buildUploadColumns(getOperatorOnShift(context, createdMs), createdMs),
      category,
      text,
      asset_id: tagCode ? createAssetId(tagCode) : null,
      created_at: formatTimestamp(createdMs),
      photo_count: photoSubjects.length,
    };
    rows.logs.push(log);
    addPhotos(rows, 'log', log, photoSubjects);
  }
}

export function addRequest(
  context: HistoryContext,
  rows: HistoryRows,
  { review, photoSubjects = [], ...content }: RequestDefinition,
  origin: { asset_id: string; task_id?: string; result_id?: string },
  createdMs: number,
): void {
  const workOrder = {
    id: createDemoId('work_order', content.title),
    ...buildUploadColumns(getOperatorOnShift(context, createdMs), createdMs),
    ...content,
    ...origin,
    created_at: formatTimestamp(createdMs),
    photo_count: photoSubjects.length,
    ...(review && {
      review_status: review.status,
      review_comment: review.comment,
      reviewed_at: formatTimestamp(createdMs + REVIEW_DELAY_MS),
      reviewed_by: context.supervisor.id,
    }),
  };
  rows.workOrders.push(workOrder);
  addPhotos(rows, 'work_order', workOrder, photoSubjects);
}

export function addPhotos(
  rows: HistoryRows,
  parentType: PhotoParentType,
  { id, site_id, user_id, received_at }: { id: string } & ReturnType<typeof buildUploadColumns>,
  subjects: PhotoSubject[],
): void {
  for (const subject of subjects) {
    rows.photos.push({
      id: createDemoId('photo', id, subject),
      site_id,
      user_id,
      received_at,
      parent_type: parentType,
      parent_id: id,
      subject,
    });
  }
}
