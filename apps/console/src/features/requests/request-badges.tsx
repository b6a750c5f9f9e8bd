import {
  PRIORITY_LABELS,
  REVIEW_STATUS_LABELS,
  type Priority,
  type ReviewStatus,
} from '@gaugewalk/domain';
import {
  mdiAlertOctagonOutline,
  mdiCheck,
  mdiChevronDoubleUp,
  mdiChevronDown,
  mdiClose,
  mdiEqual,
  mdiProgressWrench,
} from '@mdi/js';
import type { ReactNode } from 'react';

import { Badge } from '../../components/badge';
import type { Tone } from '../../components/tone';

interface BadgeStyle {
  tone: Tone;
  icon?: string;
}

const PRIORITY_STYLES: Record<Priority, BadgeStyle> = {
  urgent: { tone: 'danger', icon: mdiAlertOctagonOutline },
  high: { tone: 'warning', icon: mdiChevronDoubleUp },
  medium: { tone: 'neutral', icon: mdiEqual },
  low: { tone: 'neutral', icon: mdiChevronDown },
};

export const STATUS_STYLES: Record<ReviewStatus, BadgeStyle> = {
  new: { tone: 'primary' },
  accepted: { tone: 'neutral', icon: mdiProgressWrench },
  rejected: { tone: 'neutral', icon: mdiClose },
  done: { tone: 'success', icon: mdiCheck },
};

export function PriorityBadge({ priority }: { priority: Priority }): ReactNode {
  return <Badge {...PRIORITY_STYLES[priority]}>{PRIORITY_LABELS[priority]}</Badge>;
}

export function ReviewStatusBadge({ status }: { status: ReviewStatus }): ReactNode {
  return <Badge {...STATUS_STYLES[status]}>{REVIEW_STATUS_LABELS[status]}</Badge>;
}
