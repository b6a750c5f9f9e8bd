import type { ReviewStatus } from '../schemas/downloads';
import type { InputType } from '../schemas/procedure';
import type { LogCategory, Priority, UnlockMethod } from '../schemas/uploads';

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  urgent: 'Urgent',
};

export const PRIORITY_DESCRIPTIONS: Record<Priority, string> = {
  low: 'can wait for planned work',
  medium: 'needs attention this week',
  high: 'needs attention this shift',
  urgent: 'unsafe or stopping the plant',
};

export const REVIEW_STATUS_LABELS: Record<ReviewStatus, string> = {
  new: 'New',
  accepted: 'Accepted',
  rejected: 'Rejected',
  done: 'Done',
};

export const LOG_CATEGORY_LABELS: Record<LogCategory, string> = {
  shift: 'Shift',
  observation: 'Observation',
  safety: 'Safety',
  other: 'Other',
};

export const INPUT_TYPE_LABELS: Record<InputType, string> = {
  number: 'Number',
  text: 'Text',
  choice: 'Pick-list',
  boolean: 'Yes/no',
  scan: 'Scan',
};

export const UNLOCK_METHOD_LABELS: Record<UnlockMethod, string> = {
  camera: 'Camera',
  peripheral: 'Handheld scanner',
  manual: 'Typed by hand',
};
