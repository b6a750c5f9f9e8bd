import {
  formatResultValue,
  formatWorkOrderNumber,
  LOG_CATEGORY_LABELS,
  PRIORITY_LABELS,
  REVIEW_STATUS_LABELS,
} from '@gaugewalk/domain';
import type { ReviewLog } from '@gaugewalk/domain/console/logs';
import type { PhotoSet, ReviewNote } from '@gaugewalk/domain/console/review';

import type { WorkOrderRow } from '../console-work-orders/queries';
import type { CsvColumns } from './csv';
import type { ExportedResult } from './result-rows';

function parseOptionalDate(timestamp: string | null): Date | null {
  return timestamp === null ? null : new Date(timestamp);
}

function joinNotes({ notes }: { notes: ReviewNote[] }): string {
  return notes.flatMap((note) => note.text || []).join('\n');
}

function countPhotos(photoSets: PhotoSet[]): number {
  return photoSets.flatMap((photoSet) => photoSet.photo_ids).length;
}

function getValueCell(result: ExportedResult): string | number | null {
  if (result.skipped) return null;
  return result.input_type === 'number' ? Number(result.value) : formatResultValue(result, result);
}

function getResultStatus(result: ExportedResult): string {
  if (result.corrected) return 'Corrected';
  if (result.not_applicable) return 'Not applicable';
  if (result.skipped) return 'Skipped';
  return result.out_of_limit ? 'Out of limit' : 'OK';
}

export const RESULT_COLUMNS: CsvColumns<ExportedResult> = {
  Recorded: (result) => new Date(result.recorded_at),
  'Procedure code': (result) => result.procedure_code,
  Procedure: (result) => result.procedure_title,
  Version: (result) => result.procedure_version,
  'Asset tag': (result) => result.asset_tag_code,
  Asset: (result) => result.asset_name,
  Node: (result) => result.node_title,
  Task: (result) => result.prompt,
  Value: getValueCell,
  Unit: (result) => result.unit,
  Minimum: (result) => result.min,
  Maximum: (result) => result.max,
  Status: getResultStatus,
  Correction: (result) => result.corrected_result_id !== null,
  Operator: (result) => result.display_name,
  Notes: joinNotes,
  Photos: (result) => countPhotos(result.notes),
  Acknowledged: (result) => parseOptionalDate(result.acknowledged_at),
  'Acknowledged by': (result) => result.acknowledger_name,
  Comment: (result) => result.acknowledgement_comment,
  Received: (result) => new Date(result.received_at),
  'Phone clock wrong': (result) => result.clock_wrong,
  'Run reference': (result) => result.run_id,
};

export const WORK_ORDER_COLUMNS: CsvColumns<WorkOrderRow> = {
  Number: (workOrder) => formatWorkOrderNumber(workOrder.work_order_number),
  Raised: (workOrder) => new Date(workOrder.created_at),
  Priority: (workOrder) => PRIORITY_LABELS[workOrder.priority],
  Status: (workOrder) => REVIEW_STATUS_LABELS[workOrder.review_status],
  'Asset tag': (workOrder) => workOrder.asset.tag_code,
  Asset: (workOrder) => workOrder.asset.name,
  Title: (workOrder) => workOrder.title,
  Description: (workOrder) => workOrder.description,
  Operator: (workOrder) => workOrder.display_name,
  'Follow-up notes': joinNotes,
  Photos: (workOrder) => countPhotos([workOrder, ...workOrder.notes]),
  Reviewed: (workOrder) => parseOptionalDate(workOrder.reviewed_at),
  'Reviewed by': (workOrder) => workOrder.reviewer_name,
  Comment: (workOrder) => workOrder.review_comment,
  'Phone clock wrong': (workOrder) => workOrder.clock_wrong,
};

export const LOG_COLUMNS: CsvColumns<ReviewLog> = {
  Written: (log) => new Date(log.created_at),
  Category: (log) => LOG_CATEGORY_LABELS[log.category],
  Text: (log) => log.text,
  'Asset tag': (log) => log.asset?.tag_code ?? null,
  Asset: (log) => log.asset?.name ?? null,
  Operator: (log) => log.display_name,
  Corrects: (log) => log.original_text,
  'Corrected to': (log) => log.correction_text,
  Notes: joinNotes,
  Photos: (log) => countPhotos([log, ...log.notes]),
  'Phone clock wrong': (log) => log.clock_wrong,
};
